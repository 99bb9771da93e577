import { LIMITS, type LimitName } from '../../../domain/limits';

export const BACKUP_FORMAT = 'taktmark-backup';
export const BACKUP_MIME_TYPE = 'application/gzip';
const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1_000_000;

export type BackupProblem =
  | {
      kind:
        | 'empty'
        | 'truncated'
        | 'damaged'
        | 'invalidJson'
        | 'notUtf8'
        | 'notBackup'
        | 'newerVersion';
    }
  | { kind: 'overLimit'; limitName: LimitName }
  /** `location` is a path in the JSON document, such as `studies.3.name`. */
  | {
      kind: 'invalidValue' | 'duplicateId' | 'brokenReference';
      location: string;
    };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup was refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError({ kind: 'overLimit', limitName: 'backupMegabytes' });
  }
}
