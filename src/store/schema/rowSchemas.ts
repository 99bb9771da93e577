import { z } from 'zod';
import type { Recording } from '../../domain/recording/types';
import type { Head } from '../persistence/rows';
import { SCHEMA_VERSION } from '../types';
import { lineSchema } from './lineSchema';
import { countSchema, idSchema } from './primitives';
import { settingsSchema } from './settingsSchema';
import { simRunSchema } from './simRunSchema';
import { cycleSchema, runningStepSchema, studySchema } from './studySchema';

export const headSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  generation: countSchema,
  retainedKeys: z.array(z.string()),
}) satisfies z.ZodType<Head>;

const recordingSchema = z.object({
  studyId: idSchema,
  anchor: z.object({
    monotonicMs: z.number(),
    wallMs: z.number(),
    timelineMs: z.number(),
  }),
  firstCycleIndex: countSchema,
  runningStep: runningStepSchema.nullable(),
  isInterruptionLocked: z.boolean(),
  undoPoint: z
    .object({
      atMs: countSchema,
      runningStep: runningStepSchema.nullable(),
      cycleCount: countSchema,
      lastCycle: cycleSchema.nullable(),
    })
    .nullable(),
  backgroundPeriod: z
    .object({ startMs: countSchema, durationMs: countSchema })
    .nullable(),
}) satisfies z.ZodType<Recording>;

const uncheckedListSchema = z.custom<unknown[]>(Array.isArray);

/** Checking every time would make the launch many times slower, so only a restore does that. */
const studyRowSchema = studySchema.extend({
  steps: uncheckedListSchema,
  cycles: z.custom(
    cycles =>
      Array.isArray(cycles) &&
      cycles.every(cycle => Array.isArray(cycle?.times)),
  ),
  interruptions: uncheckedListSchema,
});

/** The schema of each kind of row, by the section name in its key. */
export const ROW_SCHEMAS: Record<string, z.ZodType> = {
  studies: studyRowSchema,
  lines: lineSchema,
  simRuns: simRunSchema,
  settings: settingsSchema,
  recording: recordingSchema,
};
