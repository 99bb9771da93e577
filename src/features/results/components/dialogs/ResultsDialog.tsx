import type { ReactElement } from 'react';
import {
  setCycleDeleted,
  setInterruptionNote,
} from '../../../../domain/study/editTimes';
import type { Study } from '../../../../domain/study/types';
import { DeleteStudyDialog } from '../../../../shared/components/dialogs/DeleteStudyDialog';
import { UnitDialog } from '../../../../shared/components/inputs/DisplayOptionFields';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { describeStudy } from '../../../../shared/i18n/studyTexts';
import type { ResultsDialogRequest } from '../../types/resultsDialog';
import type { StudyResultsViewModel } from '../../viewmodels/useStudyResultsViewModel';
import { AccuracyDialog } from './AccuracyDialog';
import { CycleDialog } from './CycleDialog';
import { NoteDialog } from './NoteDialog';
import { ReportDetailsDialog } from './ReportDetailsDialog';
import { RevisionsDialog } from './RevisionsDialog';
import { StudyMenu } from './StudyMenu';
import { TimeDialog } from './TimeDialog';

interface ResultsDialogProps {
  request: ResultsDialogRequest;
  viewModel: StudyResultsViewModel;
}

export function ResultsDialog({
  request,
  viewModel,
}: ResultsDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { study, revisions, changeStudy, closeDialog } = viewModel;

  function saveFields(fields: Partial<Study>): void {
    changeStudy(current => ({ ...current, ...fields }));
  }

  switch (request.kind) {
    case 'menu':
      return <StudyMenu viewModel={viewModel} />;
    case 'unit':
      return (
        <UnitDialog
          options={viewModel.options}
          onChange={viewModel.setOptions}
          onClose={closeDialog}
        />
      );
    case 'accuracy':
      return (
        <AccuracyDialog
          analysis={viewModel.analysis}
          accuracy={viewModel.accuracy}
          onSave={saveFields}
          onClose={closeDialog}
        />
      );
    case 'reportDetails':
      return (
        <ReportDetailsDialog
          study={study}
          onSave={saveFields}
          onClose={closeDialog}
        />
      );
    case 'cell':
      return <TimeDialog selection={request} viewModel={viewModel} />;
    case 'cycle':
      return (
        <CycleDialog
          cycle={request.cycle}
          onSetDeleted={deleted =>
            changeStudy(current =>
              setCycleDeleted(current, request.cycle.id, deleted),
            )
          }
          onClose={closeDialog}
        />
      );
    case 'note':
      return (
        <NoteDialog
          note={request.interruption.note}
          onSave={note =>
            changeStudy(current =>
              setInterruptionNote(current, request.interruption.id, note),
            )
          }
          onClose={closeDialog}
        />
      );
    case 'revisions':
      return (
        <RevisionsDialog
          revisions={revisions}
          selectedId={study.id}
          onSelect={revision => viewModel.openRevision(revision.id)}
          onDelete={revision =>
            viewModel.openDialog({ kind: 'delete', study: revision })
          }
          onClose={closeDialog}
        />
      );
    case 'delete':
      return (
        <DeleteStudyDialog
          title={localizer.t(
            revisions.length > 1
              ? 'results.deleteRevisionTitle'
              : 'study.deleteTitle',
          )}
          subtitle={joinDetails(
            request.study.name,
            describeStudy(request.study, localizer),
          )}
          studyIds={[request.study.id]}
          lines={viewModel.lines}
          onDelete={viewModel.deleteRevisions}
          onClose={closeDialog}
        />
      );
  }
}
