import { z } from 'zod';
import type { Step, Study, TimeEntry } from '../../../domain/study/types';
import { createListSchema } from '../../../store/schema/primitives';
import {
  cycleSchema,
  studySchema,
  timeEntrySchema,
} from '../../../store/schema/studySchema';

// A backup omits the fields of a time that equal their defaults. That leaves
// about half of the text to compress, which is the slowest part of a backup.
const compactTimeSchema = timeEntrySchema.partial({
  stepId: true,
  startMs: true,
  deleted: true,
});

type CompactTime = z.infer<typeof compactTimeSchema>;
type CompactStudy = z.input<typeof compactStudySchema>;

function getDefaultStepId(
  steps: Step[],
  timeCount: number,
  timeIndex: number,
): string | null {
  return timeCount === steps.length ? steps[timeIndex].id : null;
}

function getDefaultStartMs(previousTime: TimeEntry | undefined): number {
  return previousTime ? previousTime.startMs + previousTime.durationMs : 0;
}

function omitDefault<Value>(
  value: Value,
  defaultValue: Value,
): Value | undefined {
  return value === defaultValue ? undefined : value;
}

function compactTimes(times: TimeEntry[], steps: Step[]): CompactTime[] {
  return times.map((time, index) => ({
    ...time,
    stepId: omitDefault(
      time.stepId,
      getDefaultStepId(steps, times.length, index),
    ),
    startMs: omitDefault(time.startMs, getDefaultStartMs(times[index - 1])),
    deleted: omitDefault(time.deleted, false),
  }));
}

function expandTimes(times: CompactTime[], steps: Step[]): TimeEntry[] {
  const expandedTimes: TimeEntry[] = [];
  times.forEach((time, index) => {
    const {
      stepId = getDefaultStepId(steps, times.length, index),
      startMs = getDefaultStartMs(expandedTimes[index - 1]),
      deleted = false,
    } = time;
    expandedTimes.push({ ...time, stepId, startMs, deleted });
  });
  return expandedTimes;
}

export function compactStudy(study: Study): CompactStudy {
  return {
    ...study,
    cycles: study.cycles.map(cycle => ({
      ...cycle,
      times: compactTimes(cycle.times, study.steps),
    })),
  };
}

/** Parses the result of `compactStudy` to the original study. */
export const compactStudySchema = studySchema
  .extend({
    cycles: createListSchema(
      cycleSchema.extend({ times: z.array(compactTimeSchema) }),
      'cycleCount',
    ),
  })
  .transform((study): Study => ({
    ...study,
    cycles: study.cycles.map(cycle => ({
      ...cycle,
      times: expandTimes(cycle.times, study.steps),
    })),
  }));
