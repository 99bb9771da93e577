import { sum } from 'd3-array';
import { assignOrder, updateById } from '../collections';
import type {
  Cycle,
  Step,
  StepAssessment,
  Study,
  StudyMode,
  TimeEntry,
} from './types';

/** The id of the single implicit step of a simple study. */
const LAP_STEP_ID = 'lap';

interface NewStudy {
  id: string;
  name: string;
  mode: StudyMode;
  station: string;
  createdAt: string;
  steps: Omit<Step, 'order'>[];
}

export function createStudy(fields: NewStudy): Study {
  return {
    ...fields,
    steps: fields.mode === 'simple' ? [] : assignOrder(fields.steps),
    measuredAt: null,
    parentStudyId: null,
    revision: 1,
    videoUri: null,
    cycles: [],
    interruptions: [],
  };
}

/** Returns the steps that times belong to. A simple study has one, named after the study. */
export function getMeasuredSteps(study: Study): Step[] {
  return study.mode === 'simple'
    ? [{ id: LAP_STEP_ID, order: 0, name: study.name, ...study.lapAssessment }]
    : study.steps;
}

export function getMeasuredStepId(time: TimeEntry): string {
  return time.stepId ?? LAP_STEP_ID;
}

export function assessStep(
  study: Study,
  stepId: string,
  assessment: StepAssessment,
): Study {
  return study.mode === 'simple'
    ? { ...study, lapAssessment: { ...study.lapAssessment, ...assessment } }
    : {
        ...study,
        steps: updateById(study.steps, stepId, step => ({
          ...step,
          ...assessment,
        })),
      };
}

export function countCompleteCycles(study: Study): number {
  return study.cycles.filter(cycle => cycle.complete && !cycle.deleted).length;
}

/** Counts what `LIMITS.timeCount` limits: times and skipped steps. */
export function countTimes(study: Pick<Study, 'cycles'>): number {
  return sum(
    study.cycles,
    cycle => cycle.times.length + (cycle.skippedStepIds?.length ?? 0),
  );
}

/** Returns the steps that are neither timed nor skipped in `cycle`. */
export function getPendingSteps(steps: Step[], cycle: Cycle): Step[] {
  const recordedIds = new Set([
    ...cycle.times.map(time => time.stepId),
    ...(cycle.skippedStepIds ?? []),
  ]);
  return steps.filter(step => !recordedIds.has(step.id));
}
