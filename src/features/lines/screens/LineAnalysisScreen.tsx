import type { ReactElement } from 'react';
import { isProcessStation } from '../../../domain/line/editLine';
import { UNIT_LABELS } from '../../../domain/time/units';
import { StationChart } from '../../../shared/charts/StationChart';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { FigureGrid } from '../../../shared/components/display/FigureGrid';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { LineProblems } from '../../../shared/components/feedback/LineProblems';
import {
  DisplayOptionBar,
  UnitDialog,
} from '../../../shared/components/inputs/DisplayOptionFields';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { Card, RowGroup } from '../../../shared/components/layout/Card';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { GradientHeader } from '../../../shared/components/layout/ScreenHeader';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import {
  describeDemand,
  listKeyFigures,
  listOverloads,
  listPlanningFigures,
} from '../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { RouteProps } from '../../../shared/navigation/routes';
import { BottleneckCard } from '../components/analysis/BottleneckCard';
import { DemandDialog } from '../components/analysis/DemandDialog';
import { PlanningCard } from '../components/analysis/PlanningCard';
import { StationDetailsDialog } from '../components/analysis/StationDetailsDialog';
import { useLineAnalysisViewModel } from '../viewmodels/useLineAnalysisViewModel';

export function LineAnalysisScreen({
  route,
}: RouteProps<'LineAnalysis'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isCompact } = useScreenMetrics();
  const viewModel = useLineAnalysisViewModel(route.params.lineId);
  const { line, elements, analysis, options, dialog, openDialog, closeDialog } =
    viewModel;
  const { unit, method } = options;
  if (!analysis) {
    return (
      <LineProblems
        title={t('line.analysis')}
        line={line}
        elements={elements}
      />
    );
  }
  const [bottleneck] = analysis.bottlenecks;
  const figures = (
    <FigureGrid figures={listKeyFigures(analysis, unit, localizer)} />
  );

  function renderDialog(): ReactElement | undefined {
    switch (dialog?.kind) {
      case 'unit':
        return (
          <UnitDialog
            options={options}
            onChange={viewModel.setOptions}
            onClose={closeDialog}
          />
        );
      case 'demand':
        return (
          <DemandDialog
            demand={line.demand}
            unit={unit}
            onSave={viewModel.saveDemand}
            onClose={closeDialog}
          />
        );
      case 'station': {
        const load = analysis?.loads.find(
          ({ station }) => station.id === dialog.stationId,
        );
        return (
          load && (
            <StationDetailsDialog
              load={load}
              unit={unit}
              onEdit={() => viewModel.editStation(load.station)}
              onClose={closeDialog}
            />
          )
        );
      }
    }
  }

  return (
    <Screen
      header={
        <GradientHeader
          title={t('line.analysis')}
          subtitle={joinDetails(t(`study.methods.${method}`), line.name)}
          action={
            <IconButton
              icon="share"
              label={t('export.title')}
              onPress={viewModel.exportLine}
            />
          }
          figures={!isCompact && figures}
        />
      }
      footer={
        <ActionBar>
          <Button
            isGrowing
            variant="secondary"
            icon="play"
            label={t('lines.simulate')}
            onPress={viewModel.showSimulation}
          />
          <Button
            isGrowing
            icon="sliders"
            label={t('rebalancing.title')}
            onPress={viewModel.showRebalancing}
          />
        </ActionBar>
      }
      dialog={renderDialog()}
    >
      <ScrollContent>
        {isCompact && <Card>{figures}</Card>}
        <BottleneckCard
          analysis={analysis}
          unit={unit}
          onPress={() =>
            isProcessStation(bottleneck)
              ? viewModel.showStation(bottleneck.id)
              : viewModel.editStation(bottleneck)
          }
        />
        <Card>
          <SectionHeading
            icon="bar-chart-2"
            title={t('line.stationTimes')}
            accessory={
              <DetailText>
                {t('common.inUnit', { unit: UNIT_LABELS[unit] })}
              </DetailText>
            }
          />
          <StationChart
            analysis={analysis}
            unit={unit}
            onPressStation={viewModel.showStation}
          />
        </Card>
        <DisplayOptionBar
          options={options}
          onChange={viewModel.setOptions}
          onPressUnit={() => openDialog({ kind: 'unit' })}
        />
        <RowGroup>
          <ActionRow
            icon="target"
            title={t(line.demand ? 'lines.editTakt' : 'lines.setTakt')}
            subtitle={
              line.demand
                ? describeDemand(line.demand, localizer)
                : t('lines.setTaktHint')
            }
            onPress={() => openDialog({ kind: 'demand' })}
          />
        </RowGroup>
        <PlanningCard
          icon="alert-triangle"
          title={t('line.overTakt')}
          rows={listOverloads(analysis, unit, localizer)}
        />
        <PlanningCard
          icon="users"
          title={t('line.planning')}
          rows={listPlanningFigures(analysis, unit, localizer)}
        />
        <DetailText>{t('line.figureLimits')}</DetailText>
      </ScrollContent>
    </Screen>
  );
}
