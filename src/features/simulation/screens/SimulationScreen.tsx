import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { Line } from '../../../domain/line/types';
import { Legend } from '../../../shared/charts/Legend';
import { listStateLegend } from '../../../shared/charts/outputChartLayout';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { ProgressDialog } from '../../../shared/components/dialogs/ProgressDialog';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { LineProblems } from '../../../shared/components/feedback/LineProblems';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { CardList } from '../../../shared/components/layout/CardList';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type {
  RouteParams,
  RouteProps,
} from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme/tokens';
import { useAnalyzedLine } from '../../../store/hooks';
import { OutputChart } from '../components/OutputChart';
import { RunSummary } from '../components/RunSummary';
import { ScenarioForm } from '../components/ScenarioForm';
import { SimulationDialog } from '../components/SimulationDialog';
import { StationStateRow } from '../components/StationStateRow';
import { useSimulationViewModel } from '../viewmodels/useSimulationViewModel';

interface SimulatorProps {
  line: Line;
  analysis: LineAnalysis;
  params: RouteParams['Simulation'];
}

function Simulator({ line, analysis, params }: SimulatorProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const viewModel = useSimulationViewModel(line, analysis, params);
  const { shownRun, progress, dialog } = viewModel;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('simulation.title')}
          subtitle={line.name}
          action={
            <IconButton
              icon="list"
              label={t('simulation.savedRuns')}
              onPress={() => viewModel.openDialog({ kind: 'runs' })}
            />
          }
        />
      }
      footer={
        <ActionBar error={viewModel.runError}>
          <Button
            isGrowing
            icon="play"
            label={t('simulation.run')}
            onPress={viewModel.startRun}
          />
        </ActionBar>
      }
      dialog={
        progress !== null ? (
          <ProgressDialog
            title={t('simulation.running')}
            progress={progress}
            onCancel={viewModel.cancelRun}
          />
        ) : (
          dialog && <SimulationDialog request={dialog} viewModel={viewModel} />
        )
      }
    >
      <CardList
        items={shownRun?.result.stations ?? []}
        getKey={station => station.stationId}
        header={
          <>
            <ScenarioForm viewModel={viewModel} />
            {shownRun && (
              <RunSummary
                run={shownRun}
                isCurrent={viewModel.isRunCurrent(shownRun)}
              />
            )}
          </>
        }
        renderRow={(station, index) => (
          <>
            {index === 0 && (
              <View style={styles.cardHeading}>
                <SectionHeading
                  icon="activity"
                  title={t('simulation.utilization')}
                />
                <Legend entries={listStateLegend(localizer)} />
              </View>
            )}
            <StationStateRow station={station} />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="activity"
            title={t('simulation.emptyTitle')}
            message={t('simulation.emptyMessage')}
          />
        }
        footer={shownRun && <OutputChart run={shownRun} />}
      />
    </Screen>
  );
}

export function SimulationScreen({
  route: { params },
}: RouteProps<'Simulation'>): ReactElement {
  const { t } = useLocalizer();
  const { line, elements, analysis } = useAnalyzedLine(
    params.lineId,
    params.options.method,
  );
  return analysis ? (
    <Simulator line={line} analysis={analysis} params={params} />
  ) : (
    <LineProblems
      title={t('simulation.title')}
      line={line}
      elements={elements}
    />
  );
}

const styles = StyleSheet.create({
  cardHeading: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
