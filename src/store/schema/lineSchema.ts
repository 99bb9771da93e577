import { z } from 'zod';
import { RANGES } from '../../domain/limits';
import type { Line } from '../../domain/line/types';
import { METHODS } from '../../domain/statistics/methods';
import { MS_PER_HOUR } from '../../domain/time/units';
import {
  countSchema,
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';

const baseStopSchema = z.object({
  id: idSchema,
  name: nameSchema,
  durationMs: createIntegerSchema(RANGES.stopDurationMs),
});

const plannedStopSchema = z.discriminatedUnion('trigger', [
  baseStopSchema.extend({
    trigger: z.literal('time'),
    interval: createNumberSchema(RANGES.stopIntervalMs, MS_PER_HOUR),
  }),
  baseStopSchema.extend({
    trigger: z.literal('parts'),
    interval: createIntegerSchema(RANGES.stopIntervalParts),
  }),
]);

const baseStationSchema = z.object({
  id: idSchema,
  order: countSchema,
  name: nameSchema,
});

const processStationSchema = baseStationSchema.extend({
  parallel: createIntegerSchema(RANGES.parallel),
  plannedStops: createListSchema(plannedStopSchema, 'plannedStopCount'),
});

const stationSchema = z.discriminatedUnion('kind', [
  processStationSchema.extend({
    kind: z.literal('study'),
    studyId: idSchema.nullable(),
  }),
  processStationSchema.extend({
    kind: z.literal('machine'),
    fixedCycleMs: createIntegerSchema(RANGES.processMs),
  }),
  baseStationSchema.extend({
    kind: z.literal('buffer'),
    capacity: createIntegerSchema(RANGES.capacity),
    handlingInMs: createIntegerSchema(RANGES.transferMs),
    handlingOutMs: createIntegerSchema(RANGES.transferMs),
  }),
  baseStationSchema.extend({
    kind: z.literal('conveyor'),
    places: createIntegerSchema(RANGES.places),
    transportMs: createIntegerSchema(RANGES.transferMs),
  }),
]);

const workItemKeySchema = z.string().regex(/^[\w-]{10}\/[\w-]{10}$/);

export const checksumSchema = z.string().regex(/^[0-9a-z]{1,10}$/);

const proposalSchema = z.object({
  moves: z.record(workItemKeySchema, idSchema),
  lockedKeys: z.array(workItemKeySchema),
  method: z.enum(METHODS),
  savedAt: timestampSchema,
  lineChecksum: checksumSchema,
});

export const lineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  stations: createListSchema(stationSchema, 'stationCount'),
  demand: z
    .object({
      partsPerShift: createIntegerSchema(RANGES.partsPerShift),
      availableMs: createIntegerSchema(RANGES.availableMs),
    })
    .optional(),
  proposal: proposalSchema.optional(),
  sampleStudyIds: createListSchema(idSchema, 'stationCount').optional(),
}) satisfies z.ZodType<Line>;
