import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Legend } from '../../../shared/charts/Legend';
import { listStateLegend } from '../../../shared/charts/outputChartLayout';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { DiscardDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { ProgressDialog } from '../../../shared/components/dialogs/ProgressDialog';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { LineProblems } from '../../../shared/components/feedback/LineProblems';
import { Notice } from '../../../shared/components/feedback/Notice';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { CardList } from '../../../shared/components/layout/CardList';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { listLineProblems } from '../../../shared/i18n/lineTexts';
import type { RouteProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme/tokens';
import { OutputChart } from '../components/OutputChart';
import { RunSummary } from '../components/RunSummary';
import { ScenarioForm } from '../components/ScenarioForm';
import { SimulationDialog } from '../components/SimulationDialog';
import { StationStateRow } from '../components/StationStateRow';
import { useSimulationViewModel } from '../viewmodels/useSimulationViewModel';

export function SimulationScreen({
  route,
}: RouteProps<'Simulation'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const viewModel = useSimulationViewModel(route.params);
  const { line, elements, analysis, shownRun, progress, leaveGuard, dialog } =
    viewModel;
  if (!analysis && viewModel.runs.length === 0 && !leaveGuard.isConfirming) {
    return (
      <LineProblems
        title={t('simulation.title')}
        line={line}
        elements={elements}
      />
    );
  }

  function renderDialog(): ReactElement | null {
    if (progress !== null) {
      return (
        <ProgressDialog
          title={t('simulation.running')}
          progress={progress}
          onCancel={viewModel.cancelRun}
        />
      );
    }
    return leaveGuard.isConfirming ? (
      <DiscardDialog leaveGuard={leaveGuard} />
    ) : (
      dialog && <SimulationDialog request={dialog} viewModel={viewModel} />
    );
  }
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
            isDisabled={!analysis}
            onPress={viewModel.startRun}
          />
        </ActionBar>
      }
      dialog={renderDialog()}
    >
      <CardList
        items={shownRun?.result.stations ?? []}
        getKey={station => station.stationId}
        header={
          <>
            {analysis ? (
              <ScenarioForm viewModel={viewModel} />
            ) : (
              <Notice
                tone="danger"
                message={listLineProblems(elements, localizer).join('\n')}
              />
            )}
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

const styles = StyleSheet.create({
  cardHeading: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
