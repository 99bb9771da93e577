import type { ReactElement } from 'react';
import { getLatestRevision } from '../../../domain/study/revisions';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { DeleteStudyDialog } from '../../../shared/components/dialogs/DeleteStudyDialog';
import { MenuDialog } from '../../../shared/components/dialogs/MenuDialog';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { getMeasureLabel } from '../../../shared/i18n/studyTexts';
import type {
  StudiesDialogRequest,
  StudiesViewModel,
} from '../viewmodels/useStudiesViewModel';

interface StudiesDialogProps {
  request: StudiesDialogRequest;
  viewModel: StudiesViewModel;
}

export function StudiesDialog({
  request: { kind, revisions },
  viewModel,
}: StudiesDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const study = getLatestRevision(revisions);
  if (kind === 'delete') {
    return (
      <DeleteStudyDialog
        title={t('study.deleteTitle')}
        subtitle={study.name}
        studyIds={revisions.map(revision => revision.id)}
        lines={viewModel.lines}
        onDelete={viewModel.deleteStudy}
        onClose={viewModel.closeDialog}
      />
    );
  }
  return (
    <MenuDialog title={study.name} onClose={viewModel.closeDialog}>
      <ActionRow
        icon="play"
        title={getMeasureLabel(study, localizer)}
        onPress={() => viewModel.measureStudy(study)}
      />
      <ActionRow
        icon="edit-2"
        title={t('study.edit')}
        onPress={() => viewModel.editStudy(study)}
      />
      <ActionRow
        icon="trash-2"
        tone="danger"
        title={t('study.delete')}
        onPress={() => viewModel.openDialog({ kind: 'delete', revisions })}
      />
    </MenuDialog>
  );
}
