import { z } from 'zod';
import { indexById } from '../../../domain/collections';
import { LIMITS, type LimitName } from '../../../domain/limits';
import { runSubtask, type Task } from '../../../domain/task';
import { lineSchema } from '../../../store/schema/lineSchema';
import { timestampSchema } from '../../../store/schema/primitives';
import { settingsSchema } from '../../../store/schema/settingsSchema';
import { simRunSchema } from '../../../store/schema/simRunSchema';
import { SCHEMA_VERSION, type UserData } from '../../../store/types';
import { BACKUP_FORMAT, BackupError } from './backupFormat';
import {
  checkLine,
  checkReferences,
  checkStudy,
  checkUniqueIds,
} from './checkIntegrity';
import { compactStudySchema } from './compactStudy';

export interface Backup {
  createdAt: string;
  data: UserData;
}

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.number(),
});

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema,
  studies: z.array(z.unknown()),
  lines: z.array(z.unknown()),
  simRuns: z.array(z.unknown()),
});

function isLimitName(text: string): text is LimitName {
  return text in LIMITS;
}

function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: (string | number)[],
): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new BackupError(
    isLimitName(issue.message)
      ? { kind: 'overLimit', limitName: issue.message }
      : { kind: 'invalidValue', location: [...path, ...issue.path].join('.') },
  );
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new BackupError({ kind: 'empty' });
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({
      kind: text.includes(BACKUP_FORMAT) ? 'invalidJson' : 'notBackup',
    });
  }
}

function* parseCollection<Value extends { id: string }>(
  name: string,
  values: unknown[],
  schema: z.ZodType<Value>,
  checkDocument?: (value: Value, location: string) => void,
): Task<Record<string, Value>> {
  const documents: Value[] = [];
  for (const [index, value] of values.entries()) {
    const parsedValue = parseValue(schema, value, [name, index]);
    checkDocument?.(parsedValue, `${name}.${index}`);
    // Immer skips a frozen document. Otherwise the restore would walk all of them at once.
    documents.push(Object.freeze(parsedValue));
    yield index / values.length;
  }
  checkUniqueIds(documents, name);
  return indexById(documents);
}

/** Checks the schema, limits, ids and references of a backup. Throws a `BackupError` for the first problem. */
export function* parseBackup(text: string): Task<Backup> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError({ kind: 'notBackup' });
  }
  if (header.data.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError({ kind: 'newerVersion' });
  }
  const { createdAt, settings, studies, lines, simRuns } = parseValue(
    envelopeSchema,
    json,
    [],
  );
  const data = {
    settings,
    studies: yield* runSubtask(
      parseCollection('studies', studies, compactStudySchema, checkStudy),
      0,
      0.9,
    ),
    lines: yield* runSubtask(
      parseCollection('lines', lines, lineSchema, checkLine),
      0.9,
      0.95,
    ),
    simRuns: yield* runSubtask(
      parseCollection('simRuns', simRuns, simRunSchema),
      0.95,
      1,
    ),
  };
  checkReferences(data);
  return { createdAt, data };
}
