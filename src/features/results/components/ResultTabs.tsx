import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../shared/components/buttons/Touchable';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { createThemedStyles } from '../../../shared/theme/ThemeContext';
import { TOUCH_TARGET_SIZE } from '../../../shared/theme/tokens';
import {
  RESULT_TABS,
  type ResultTab,
} from '../viewmodels/useStudyResultsViewModel';

interface ResultTabsProps {
  selectedTab: ResultTab;
  interruptionCount: number;
  onSelect(tab: ResultTab): void;
}

export function ResultTabs({
  selectedTab,
  interruptionCount,
  onSelect,
}: ResultTabsProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View role="tablist" style={styles.tabs}>
      {RESULT_TABS.map(tab => {
        const isSelected = tab === selectedTab;
        const name = t(`results.tabs.${tab}`);
        const label =
          tab === 'interruptions' && interruptionCount > 0
            ? `${name} ${interruptionCount}`
            : name;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            label={label}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <DetailText
              weight="semiBold"
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
            >
              {label}
            </DetailText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
