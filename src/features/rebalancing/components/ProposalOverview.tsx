import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { TimeUnit } from '../../../domain/time/units';
import { StationChart } from '../../../shared/charts/StationChart';
import {
  FigureGrid,
  type GridFigure,
} from '../../../shared/components/display/FigureGrid';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { Notice } from '../../../shared/components/feedback/Notice';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { Card } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { listKeyFigures } from '../../../shared/i18n/lineTexts';
import type { Localizer } from '../../../shared/i18n/localizer';
import {
  CHART_VIEWS,
  type RebalancingViewModel,
} from '../viewmodels/useRebalancingViewModel';

function listComparedFigures(
  before: LineAnalysis,
  after: LineAnalysis,
  unit: TimeUnit,
  localizer: Localizer,
): GridFigure[] {
  const { t } = localizer;
  const beforeFigures = listKeyFigures(before, unit, localizer);
  const afterFigures = listKeyFigures(after, unit, localizer);
  const isFaster = after.lineCycleMs < before.lineCycleMs;
  const columns = [
    { label: t('rebalancing.cycleTime'), isBetter: isFaster },
    { label: t('line.output'), isBetter: isFaster, unit: '/h' },
    {
      label: t('rebalancing.balance'),
      isBetter: after.balancePercent > before.balancePercent,
    },
  ];
  return columns.map(({ isBetter, ...column }, index): GridFigure => {
    const figure = {
      ...afterFigures[index],
      ...column,
      detail: t('rebalancing.was', { value: beforeFigures[index].value }),
    };
    return figure.value === beforeFigures[index].value
      ? figure
      : { ...figure, color: isBetter ? 'success' : 'danger' };
  });
}

export function ProposalOverview({
  viewModel,
  unit,
}: {
  viewModel: RebalancingViewModel;
  unit: TimeUnit;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { before, after, chartView, noGain, status } = viewModel;
  return (
    <>
      <Card>
        <FigureGrid
          size="heading"
          figures={listComparedFigures(before, after, unit, localizer)}
        />
      </Card>
      {noGain && (
        <Notice
          title={t('rebalancing.noGainTitle')}
          message={t(`rebalancing.noGain.${noGain.reason}`, {
            name: noGain.station.name,
          })}
        />
      )}
      {(status === 'outdated' || status === 'otherMethod') && (
        <Notice tone="warning" message={t(`rebalancing.${status}`)} />
      )}
      {status === 'saved' && (
        <Notice tone="success" message={t('rebalancing.saved')} />
      )}
      <Card>
        <SectionHeading
          icon="bar-chart-2"
          title={t('line.stationTimes')}
          accessory={
            <SegmentedControl
              isLabelHidden
              label={t('line.stationTimes')}
              values={CHART_VIEWS}
              selectedValue={chartView}
              getLabel={view => t(`rebalancing.${view}`)}
              onSelect={viewModel.setChartView}
              style={styles.viewSwitch}
            />
          }
        />
        <StationChart
          analysis={chartView === 'now' ? before : after}
          unit={unit}
          minAxisMs={max(
            [...before.loads, ...after.loads],
            load => load.effectiveMs,
          )}
          onPressStation={viewModel.showStation}
        />
        <DetailText>{t('rebalancing.hint')}</DetailText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { minWidth: 136, flexGrow: 1 },
});
