import type { ReactElement } from 'react';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { MenuDialog } from '../../../../shared/components/dialogs/MenuDialog';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { getMeasureLabel } from '../../../../shared/i18n/studyTexts';
import type { StudyResultsViewModel } from '../../viewmodels/useStudyResultsViewModel';

export function StudyMenu({
  viewModel,
}: {
  viewModel: StudyResultsViewModel;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { study, revisions, openDialog } = viewModel;
  const hasRevisions = revisions.length > 1;
  return (
    <MenuDialog title={study.name} onClose={viewModel.closeDialog}>
      <ActionRow
        icon="play"
        title={getMeasureLabel(study, localizer)}
        onPress={viewModel.measureStudy}
      />
      <ActionRow
        icon="edit-2"
        title={t('study.edit')}
        onPress={viewModel.editStudy}
      />
      <ActionRow
        icon="award"
        title={t('study.standardTime')}
        onPress={viewModel.showStandardTime}
      />
      <ActionRow
        icon="target"
        title={t('study.targetAccuracy')}
        onPress={() => openDialog({ kind: 'accuracy' })}
      />
      <ActionRow
        icon="user"
        title={t('results.reportDetails')}
        onPress={() => openDialog({ kind: 'reportDetails' })}
      />
      {hasRevisions && (
        <ActionRow
          icon="git-branch"
          title={t('results.revisions')}
          onPress={() => openDialog({ kind: 'revisions' })}
        />
      )}
      <ActionRow
        icon="trash-2"
        tone="danger"
        title={t(hasRevisions ? 'results.deleteRevision' : 'study.delete')}
        onPress={() => openDialog({ kind: 'delete', study })}
      />
    </MenuDialog>
  );
}
