import type { ReactElement } from 'react';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { ConfirmDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { ListDialog } from '../../../shared/components/dialogs/ListDialog';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import { describeRun } from '../../../shared/i18n/simulationTexts';
import type {
  SimulationDialogRequest,
  SimulationViewModel,
} from '../viewmodels/useSimulationViewModel';
import { FailureDialog } from './FailureDialog';

interface SimulationDialogProps {
  request: SimulationDialogRequest;
  viewModel: SimulationViewModel;
}

export function SimulationDialog({
  request,
  viewModel,
}: SimulationDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const { draft, runs, openDialog, closeDialog } = viewModel;
  switch (request.kind) {
    case 'failure':
      return (
        <FailureDialog
          failure={draft.failures[request.failureIndex]}
          stations={viewModel.stations}
          periodH={draft.periodH}
          onSave={failure =>
            viewModel.setFailure(request.failureIndex, failure)
          }
          onClose={closeDialog}
        />
      );
    case 'deleteRun':
      return (
        <ConfirmDialog
          title={t('simulation.deleteRunTitle')}
          subtitle={formatDateTime(request.run.createdAt)}
          message={describeRun(request.run, localizer)}
          confirmLabel={t('common.delete')}
          onConfirm={() => viewModel.deleteRun(request.run)}
          onClose={() => openDialog({ kind: 'runs' })}
        />
      );
    case 'runs':
      return (
        <ListDialog
          title={t('simulation.savedRuns')}
          items={runs}
          getKey={run => run.id}
          renderRow={run => (
            <ActionRow
              title={t('line.partCount', { count: run.result.partsProduced })}
              subtitle={`${describeRun(run, localizer)}\n${joinDetails(formatDateTime(run.createdAt), !viewModel.isRunCurrent(run) && t('simulation.outdated'))}`}
              onPress={() => viewModel.openRun(run)}
              secondaryAction={
                <IconButton
                  isPlain
                  icon="trash-2"
                  label={t('simulation.deleteRun', {
                    date: formatDateTime(run.createdAt),
                  })}
                  onPress={() => openDialog({ kind: 'deleteRun', run })}
                />
              }
            />
          )}
          onClose={closeDialog}
        >
          {runs.length === 0 && (
            <DetailText>{t('simulation.noRuns')}</DetailText>
          )}
        </ListDialog>
      );
  }
}
