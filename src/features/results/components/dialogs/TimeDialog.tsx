import type { ReactElement } from 'react';
import { z } from 'zod';
import { RANGES } from '../../../../domain/limits';
import { editTime, setTimeDeleted } from '../../../../domain/study/editTimes';
import type { TimeEntry } from '../../../../domain/study/types';
import { formatDurationInput } from '../../../../domain/time/formatDuration';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { MenuDialog } from '../../../../shared/components/dialogs/MenuDialog';
import { RowGroup } from '../../../../shared/components/layout/Card';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import { createDurationField } from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { listTimeStatuses } from '../../../../shared/i18n/studyTexts';
import type { CellSelection } from '../../types/resultsDialog';
import type { StudyResultsViewModel } from '../../viewmodels/useStudyResultsViewModel';

interface TimeDialogProps {
  selection: CellSelection;
  viewModel: StudyResultsViewModel;
}

function TimeForm({
  selection: { cycle, step },
  time,
  viewModel,
}: TimeDialogProps & { time: TimeEntry }): ReactElement {
  const localizer = useLocalizer();
  const { t, language, formatTimeWithUnit } = localizer;
  const {
    options: { unit },
    changeStudy,
    closeDialog,
  } = viewModel;
  const reference = { cycleId: cycle.id, timeId: time.id };
  const { measuredMs } = time;
  const form = useValidatedForm(
    z.object({
      durationMs: createDurationField(RANGES.editedTimeMs, unit, localizer),
    }),
    {
      durationMs: formatDurationInput(time.durationMs, unit, language),
    },
  );

  function saveDuration(durationMs: number): void {
    closeDialog();
    changeStudy(study => editTime(study, reference, durationMs));
  }

  return (
    <FormDialog
      form={form}
      title={step.name}
      subtitle={joinDetails(
        t('study.cycleNumber', { number: cycle.index + 1 }),
        ...listTimeStatuses(time, cycle, false, localizer),
      )}
      onSubmit={({ durationMs }) => {
        if (durationMs !== time.durationMs) {
          // A typed correction counts, also if the time was deleted.
          changeStudy(study =>
            setTimeDeleted(
              editTime(study, reference, durationMs),
              reference,
              false,
            ),
          );
        }
      }}
      onClose={closeDialog}
    >
      <ControlledField
        form={form}
        name="durationMs"
        timeUnit={unit}
        label={t('study.time')}
        selectTextOnFocus
      />
      <RowGroup>
        {measuredMs !== undefined && (
          <ActionRow
            icon="corner-up-left"
            title={t('results.useMeasured')}
            subtitle={formatTimeWithUnit(measuredMs, unit)}
            onPress={() => saveDuration(measuredMs)}
          />
        )}
        {time.endMs !== undefined && (
          <ActionRow
            icon="film"
            title={t('results.showFrame')}
            onPress={() => viewModel.showFrame(time.id)}
          />
        )}
        <ActionRow
          icon={time.deleted ? 'rotate-ccw' : 'trash-2'}
          tone={time.deleted ? 'accent' : 'danger'}
          title={t(time.deleted ? 'results.restoreTime' : 'results.deleteTime')}
          onPress={() => {
            closeDialog();
            changeStudy(study =>
              setTimeDeleted(study, reference, !time.deleted),
            );
          }}
        />
      </RowGroup>
    </FormDialog>
  );
}

/** Edits the time of a cell, after a choice if the cell holds several. */
export function TimeDialog({
  selection,
  viewModel,
}: TimeDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTimeWithUnit } = localizer;
  const { cycle, step, times } = selection;
  if (times.length === 1) {
    return (
      <TimeForm selection={selection} time={times[0]} viewModel={viewModel} />
    );
  }
  return (
    <MenuDialog
      title={step.name}
      subtitle={t('study.cycleNumber', { number: cycle.index + 1 })}
      onClose={viewModel.closeDialog}
    >
      {times.map(time => (
        <ActionRow
          key={time.id}
          title={formatTimeWithUnit(time.durationMs, viewModel.options.unit)}
          subtitle={joinDetails(
            ...listTimeStatuses(time, cycle, false, localizer),
          )}
          onPress={() =>
            viewModel.openDialog({ kind: 'cell', cycle, step, times: [time] })
          }
        />
      ))}
    </MenuDialog>
  );
}
