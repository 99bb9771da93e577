import { z } from 'zod';
import { RANGES } from '../../domain/limits';
import {
  NO_SAVING_REASONS,
  OUTPUT_INTERVAL_COUNT,
  type SimRun,
} from '../../domain/simulation/types';
import { METHODS } from '../../domain/statistics/methods';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/units';
import { checksumSchema } from './lineSchema';
import {
  countSchema,
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';

const failureSchema = z.object({
  stationId: idSchema,
  startH: createNumberSchema(RANGES.failureStartMs, MS_PER_HOUR),
  durationMin: createNumberSchema(RANGES.failureDurationMs, MS_PER_MINUTE),
});

const stationResultSchema = z.object({
  stationId: idSchema,
  name: nameSchema,
  parallel: createIntegerSchema(RANGES.parallel),
  workingMs: countSchema,
  blockedMs: countSchema,
  idleMs: countSchema,
  plannedStopMs: countSchema,
  failedMs: countSchema,
});

const outputSchema = z.array(countSchema).length(OUTPUT_INTERVAL_COUNT + 1);

export const simRunSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  createdAt: timestampSchema,
  periodH: createNumberSchema(RANGES.periodMs, MS_PER_HOUR),
  failures: createListSchema(failureSchema, 'failureCount'),
  method: z.enum(METHODS),
  usesProposal: z.boolean(),
  lineChecksum: checksumSchema,
  result: z.object({
    partsProduced: countSchema,
    partsLost: countSchema,
    partsSaved: countSchema,
    noSavingReason: z.enum(NO_SAVING_REASONS).nullable(),
    stations: createListSchema(stationResultSchema, 'stationCount'),
    output: outputSchema,
    outputWithoutFailures: outputSchema,
  }),
}) satisfies z.ZodType<SimRun>;
