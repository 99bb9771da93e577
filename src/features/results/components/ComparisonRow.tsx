import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StepComparison } from '../../../domain/statistics/compareRevisions';
import type { TimeUnit } from '../../../domain/time/units';
import { Badge } from '../../../shared/components/display/Badge';
import {
  DetailText,
  ThemedText,
} from '../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import { SERIES_COLORS } from '../../../shared/theme/chartColors';
import { layout } from '../../../shared/theme/layout';
import { radii, spacing } from '../../../shared/theme/tokens';
import { describeDifference } from '../services/describeDifference';

/** The share of the row's width that the longest bar takes, in percent. */
const MAX_BAR_PERCENT = 68;

interface ComparisonRowProps {
  comparison: StepComparison;
  axisMaxMs: number;
  unit: TimeUnit;
}

export function ComparisonRow({
  comparison,
  axisMaxMs,
  unit,
}: ComparisonRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { name, change } = comparison;
  const difference = describeDifference(comparison, unit, localizer);
  const changeLabel =
    change === 'kept' ? difference.percent : t(`comparison.${change}`);
  const bars = [
    {
      color: SERIES_COLORS.reference,
      durationMs: change === 'added' ? null : comparison.beforeMs,
    },
    {
      color: SERIES_COLORS.actual,
      durationMs: change === 'removed' ? null : comparison.afterMs,
    },
  ];
  const values = bars.map(bar => formatTime(bar.durationMs, unit));

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(
        name,
        values.join(' → '),
        difference.time,
        changeLabel,
      )}
      style={styles.row}
    >
      <View style={layout.wrappingRow}>
        <ThemedText style={layout.shrink}>{name}</ThemedText>
        <View style={layout.rowEnd}>
          <ThemedText isFigure weight="semiBold" color={difference.tone}>
            {difference.time}
          </ThemedText>
          <Badge tone={difference.tone} label={changeLabel} />
        </View>
      </View>
      {bars.map(({ color, durationMs }, index) => (
        <View key={color} style={layout.row}>
          {!!durationMs && (
            <View
              style={[
                styles.bar,
                {
                  width: `${(durationMs / axisMaxMs) * MAX_BAR_PERCENT}%`,
                  backgroundColor: color,
                },
              ]}
            />
          )}
          <DetailText isFigure size="caption">
            {values[index]}
          </DetailText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  bar: { height: 10, borderRadius: radii.pill },
});
