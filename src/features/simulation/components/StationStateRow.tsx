import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateStateShares } from '../../../domain/simulation/stateShares';
import type { StationResult } from '../../../domain/simulation/types';
import { ValueList } from '../../../shared/components/display/ValueList';
import { ExpandableRow } from '../../../shared/components/layout/ExpandableRow';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { describeParallelStation } from '../../../shared/i18n/lineTexts';
import { STATE_COLORS } from '../../../shared/theme/chartColors';

export const StationStateRow = memo(function StationStateRowContent({
  station,
}: {
  station: StationResult;
}): ReactElement {
  const { t, formatPercent, formatPeriod } = useLocalizer();
  const shares = calculateStateShares(station);
  const [workingShare] = shares;
  return (
    <ExpandableRow
      title={describeParallelStation(station)}
      value={formatPercent(workingShare.percent, 1)}
      bar={
        <View style={styles.bar}>
          {shares
            .filter(share => share.percent > 0)
            .map(({ state, percent }) => (
              <View
                key={state}
                style={[
                  styles.segment,
                  { flexGrow: percent, backgroundColor: STATE_COLORS[state] },
                ]}
              />
            ))}
        </View>
      }
    >
      <ValueList
        rows={shares.map(({ state, percent, durationMs }) => ({
          label: t(`simulation.states.${state}`),
          detail: formatPeriod(durationMs),
          value: formatPercent(percent, 1),
        }))}
      />
    </ExpandableRow>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 12, borderRadius: 3 },
});
