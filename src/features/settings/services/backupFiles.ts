import { createFileName, writeExportFile } from '../../../platform/exportFiles';
import {
  runTask,
  scaleProgress,
  type TaskOptions,
} from '../../../platform/scheduler';
import type { Files } from '../../../platform/types';
import { encodeBackup } from './encodeBackup';
import { parseBackup, type Backup } from './parseBackup';
import { readBackupText } from './readBackupText';

/** Returns the path of the written file. */
export async function writeBackupFile(
  files: Files,
  { data, createdAt }: Backup,
  title: string,
  options: TaskOptions = {},
): Promise<string> {
  const bytes = await encodeBackup(
    data,
    createdAt,
    scaleProgress(options, 0, 0.85),
  );
  return writeExportFile(
    files,
    createFileName(title, createdAt, 'json.gz'),
    bytes,
    scaleProgress(options, 0.85, 1),
  );
}

export async function readBackupFile(
  files: Files,
  path: string,
  options: TaskOptions = {},
): Promise<Backup> {
  const text = await readBackupText(
    files,
    path,
    scaleProgress(options, 0, 0.6),
  );
  return runTask(parseBackup(text), scaleProgress(options, 0.6, 1));
}
