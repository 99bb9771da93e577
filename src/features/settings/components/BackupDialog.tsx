import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { InfoDialog } from '../../../shared/components/dialogs/MenuDialog';
import { ProgressDialog } from '../../../shared/components/dialogs/ProgressDialog';
import { ValueList } from '../../../shared/components/display/ValueList';
import { Notice } from '../../../shared/components/feedback/Notice';
import { Card } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { Localizer } from '../../../shared/i18n/localizer';
import type { LabeledValue } from '../../../shared/i18n/studyTexts';
import type { UserData } from '../../../store/types';
import type {
  BackupDialogRequest,
  BackupViewModel,
} from '../viewmodels/useBackupViewModel';

function listContents(
  { studies, lines, simRuns }: UserData,
  { t, formatNumber }: Localizer,
): LabeledValue[] {
  const revisions = Object.values(studies);
  return [
    {
      label: t('studies.title'),
      value: formatNumber(
        revisions.filter(study => study.parentStudyId === null).length,
      ),
    },
    {
      label: t('backup.times'),
      value: formatNumber(
        sum(revisions, study => sum(study.cycles, cycle => cycle.times.length)),
      ),
    },
    { label: t('lines.title'), value: formatNumber(Object.keys(lines).length) },
    {
      label: t('simulation.savedRuns'),
      value: formatNumber(Object.keys(simRuns).length),
    },
  ];
}

export function BackupDialog({
  request,
  viewModel,
}: {
  request: BackupDialogRequest;
  viewModel: BackupViewModel;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const { progress, cancelJob, closeDialog } = viewModel;
  switch (request.kind) {
    case 'writing':
    case 'reading':
      return (
        <ProgressDialog
          title={t(`backup.${request.kind}`)}
          progress={progress}
          onCancel={cancelJob}
        />
      );
    case 'restoring':
      return <ProgressDialog title={t('backup.restoring')} progress={null} />;
    case 'confirm':
      return (
        <ConfirmDialog
          title={t('backup.confirmTitle')}
          subtitle={t('backup.createdAt', {
            date: formatDateTime(request.backup.createdAt),
          })}
          message={t('backup.confirmMessage')}
          confirmLabel={t('backup.replaceAll')}
          onConfirm={() => viewModel.restoreBackup(request.backup)}
          onClose={closeDialog}
        >
          <Card>
            <ValueList rows={listContents(request.backup.data, localizer)} />
          </Card>
        </ConfirmDialog>
      );
    case 'restored':
      return (
        <InfoDialog title={t('backup.restoredTitle')} onClose={closeDialog}>
          <Notice tone="success" message={t('backup.restoredMessage')} />
        </InfoDialog>
      );
    case 'error':
      return (
        <InfoDialog title={request.title} onClose={closeDialog}>
          <Notice tone="danger" message={request.message} />
        </InfoDialog>
      );
  }
}
