import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailText } from '../components/display/ThemedText';
import { spacing } from '../theme/tokens';
import type { LegendEntry } from './stationChartLayout';

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, isDashed }) => (
        <View key={label} style={styles.entry}>
          {isDashed && (
            <View style={[styles.dash, { backgroundColor: color }]} />
          )}
          <View
            style={[
              isDashed ? styles.dash : styles.swatch,
              { backgroundColor: color },
            ]}
          />
          <DetailText size="caption">{label}</DetailText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  dash: { width: 6, height: 2 },
});
