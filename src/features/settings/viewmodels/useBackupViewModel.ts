import { getIsoTimestamp } from '../../../platform/clock';
import { usePlatform } from '../../../platform/PlatformContext';
import type { TaskOptions } from '../../../platform/scheduler';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useProgressJob } from '../../../shared/hooks/useProgressJob';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { settingsChanged } from '../../../store/slices/settingsSlice';
import { replaceData } from '../../../store/thunks/dataThunks';
import { readBackupFile, writeBackupFile } from '../services/backupFiles';
import {
  BACKUP_MIME_TYPE,
  BackupError,
  type BackupProblem,
} from '../services/backupFormat';
import type { Backup } from '../services/parseBackup';

export type BackupDialogRequest =
  | { kind: 'writing' | 'reading' | 'restoring' | 'restored' }
  | { kind: 'confirm'; backup: Backup }
  | { kind: 'error'; title: string; message: string };

export interface BackupViewModel extends DialogState<BackupDialogRequest> {
  progress: number;
  createBackup(): void;
  chooseBackup(): void;
  restoreBackup(backup: Backup): void;
  cancelJob(): void;
}

export function useBackupViewModel(): BackupViewModel {
  const { t, describeLimit } = useLocalizer();
  const { clock, files, filePicker, shareSheet } = usePlatform();
  const dispatch = useAppDispatch();
  const appStore = useAppStore();
  const dialogState = useDialog<BackupDialogRequest>();
  const { openDialog, closeDialog } = dialogState;
  const { progress, startJob, cancelJob } = useProgressJob();

  function describeProblem(problem: BackupProblem): string {
    return problem.kind === 'overLimit'
      ? describeLimit(problem.limitName)
      : t(`backup.problems.${problem.kind}`, { replace: problem });
  }

  function showBackupError(error: unknown): void {
    const message =
      error instanceof BackupError
        ? describeProblem(error.problem)
        : t('export.writeFailed');
    openDialog({ kind: 'error', title: t('backup.createFailed'), message });
  }

  function showRestoreError(cause: string): void {
    openDialog({
      kind: 'error',
      title: t('backup.restoreFailed'),
      message: `${cause} ${t('backup.nothingChanged')}`,
    });
  }

  async function writeAndShare(options: TaskOptions): Promise<void> {
    openDialog({ kind: 'writing' });
    const createdAt = getIsoTimestamp(clock);
    const path = await writeBackupFile(
      files,
      { data: appStore.getState(), createdAt },
      t('backup.fileTitle'),
      options,
    );
    const { isCancelled } = await shareSheet.shareFile(path, BACKUP_MIME_TYPE);
    closeDialog();
    if (!isCancelled) {
      dispatch(settingsChanged({ lastBackupAt: createdAt }));
    }
  }

  async function pickAndRead(options: TaskOptions): Promise<void> {
    const path = await filePicker.pickFile();
    if (path === null) {
      return;
    }
    openDialog({ kind: 'reading' });
    try {
      openDialog({
        kind: 'confirm',
        backup: await readBackupFile(files, path, options),
      });
    } finally {
      await Promise.allSettled([files.removePath(path)]);
    }
  }

  return {
    ...dialogState,
    progress: progress ?? 1,
    createBackup: () => startJob(writeAndShare, showBackupError),
    chooseBackup: () =>
      startJob(pickAndRead, error =>
        showRestoreError(
          error instanceof BackupError
            ? describeProblem(error.problem)
            : t('backup.readFailed'),
        ),
      ),
    restoreBackup: async ({ data }) => {
      openDialog({ kind: 'restoring' });
      if (await dispatch(replaceData(data))) {
        openDialog({ kind: 'restored' });
      } else {
        showRestoreError(t('backup.storeFailed'));
      }
    },
    cancelJob: () => {
      cancelJob();
      closeDialog();
    },
  };
}
