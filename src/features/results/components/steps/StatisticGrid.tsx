import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  STATISTIC_NAMES,
  type Summary,
} from '../../../../domain/statistics/methods';
import type { TimeUnit } from '../../../../domain/time/units';
import {
  DetailText,
  ThemedText,
} from '../../../../shared/components/display/ThemedText';
import { useScreenMetrics } from '../../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { createThemedStyles } from '../../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../../shared/theme/tokens';

const MAX_SHORT_VALUE_LENGTH = 10;

export function StatisticGrid({
  summary,
  unit,
}: {
  summary: Summary | null | undefined;
  unit: TimeUnit;
}): ReactElement {
  const styles = useStyles();
  const { t, formatTime } = useLocalizer();
  const { fontScale } = useScreenMetrics();
  const hasLongValues =
    fontScale > 1 ||
    formatTime(summary?.sum, unit).length > MAX_SHORT_VALUE_LENGTH;
  return (
    <View style={styles.grid}>
      {STATISTIC_NAMES.map(name => {
        const label = t(`study.statistics.${name}`);
        const value = formatTime(summary?.[name], unit);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.tile, hasLongValues && styles.wideTile]}
          >
            <DetailText size="caption">{label}</DetailText>
            <ThemedText isFigure size="small" weight="semiBold">
              {value}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  wideTile: { flexBasis: '45%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '31%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.field,
  },
}));
