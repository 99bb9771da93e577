import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STUDY_MODES, type StudyMode } from '../../../domain/study/types';
import { Touchable } from '../../../shared/components/buttons/Touchable';
import { Icon, MODE_ICONS } from '../../../shared/components/display/Icon';
import {
  DetailText,
  ThemedText,
} from '../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import { createThemedStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';

interface ModePickerProps {
  selectedMode: StudyMode;
  onSelect(mode: StudyMode): void;
}

export function ModePicker({
  selectedMode,
  onSelect,
}: ModePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={t('study.mode')} style={styles.grid}>
      {STUDY_MODES.map(mode => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'accent' : 'text';
        const description = t(`studyEditor.modeDescriptions.${mode}`);
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            label={t(`study.modes.${mode}`)}
            accessibilityHint={description}
            onPress={() => onSelect(mode)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={layout.row}>
              <Icon name={MODE_ICONS[mode]} size={16} color={color} />
              <ThemedText
                weight="semiBold"
                color={color}

                style={layout.fill}
              >
                {t(`study.modes.${mode}`)}
              </ThemedText>
            </View>
            <DetailText size="caption">{description}</DetailText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
