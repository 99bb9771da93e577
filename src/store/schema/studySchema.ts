import { z } from 'zod';
import { RANGES } from '../../domain/limits';
import {
  ALLOWANCE_KINDS,
  STEP_CATEGORIES,
  STUDY_MODES,
  TIME_FLAGS,
  type Study,
} from '../../domain/study/types';
import { VIDEO_URI_PATTERN } from '../../platform/videoFiles';
import {
  countSchema,
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';

const assessmentSchema = z.object({
  ratingPercent: createNumberSchema(RANGES.ratingPercent).optional(),
  frequencyCycles: createNumberSchema(RANGES.frequencyCycles).optional(),
  category: z.enum(STEP_CATEGORIES).optional(),
});

const stepSchema = assessmentSchema.extend({
  id: idSchema,
  order: countSchema,
  name: createTextSchema('stepNameLength').min(1),
});

export const timeEntrySchema = z.object({
  id: idSchema,
  stepId: idSchema.nullable(),
  startMs: countSchema,
  durationMs: countSchema,
  deleted: z.boolean(),
  measuredMs: countSchema.optional(),
  flag: z.enum(TIME_FLAGS).optional(),
  endMs: countSchema.optional(),
});

export const cycleSchema = z.object({
  id: idSchema,
  index: countSchema,
  complete: z.boolean(),
  deleted: z.boolean(),
  times: z.array(timeEntrySchema),
  skippedStepIds: z.array(idSchema).optional(),
});

const interruptionSchema = z.object({
  id: idSchema,
  cycleId: idSchema.nullable(),
  startMs: countSchema,
  durationMs: countSchema,
  note: createTextSchema('noteLength'),
});

export const runningStepSchema = z.object({
  cycleId: idSchema,
  stepId: idSchema.nullable(),
  startMs: countSchema,
  isStartMissed: z.boolean(),
  interruptionStartMs: countSchema.nullable(),
});

export const studySchema = z.object({
  id: idSchema,
  name: nameSchema,
  mode: z.enum(STUDY_MODES),
  station: createTextSchema('nameLength'),
  createdAt: timestampSchema,
  measuredAt: timestampSchema.nullable(),
  parentStudyId: idSchema.nullable(),
  revision: z.int().positive(),
  videoUri: z.string().regex(VIDEO_URI_PATTERN).nullable(),
  steps: createListSchema(stepSchema, 'stepCount'),
  cycles: createListSchema(cycleSchema, 'cycleCount'),
  interruptions: createListSchema(interruptionSchema, 'interruptionCount'),
  videoProgress: z
    .object({
      positionMs: countSchema,
      runningStep: runningStepSchema.nullable(),
    })
    .optional(),
  lapAssessment: assessmentSchema.optional(),
  partsPerCycle: createIntegerSchema(RANGES.partsPerCycle).optional(),
  allowancePercents: z
    .partialRecord(
      z.enum(ALLOWANCE_KINDS),
      createNumberSchema(RANGES.allowancePercent).optional(),
    )
    .optional(),
  targetAccuracyPercent: createNumberSchema(
    RANGES.targetAccuracyPercent,
  ).optional(),
  observer: createTextSchema('nameLength').optional(),
  notes: createTextSchema('noteLength').optional(),
}) satisfies z.ZodType<Study>;
