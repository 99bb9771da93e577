import { getPendingSteps } from '../study/study';
import type { Study } from '../study/types';
import {
  countFreeTimes,
  findCycleLimit,
  getOpenCycle,
  saveOpenCycle,
} from './openCycle';
import { canEndStep, createRunningStep, storeTime } from './timing';
import type { Timing, TimingEvent } from './types';

/** Ends the running step, if any, and starts the step `stepId`. */
export function switchStep(
  timing: Timing,
  event: TimingEvent,
  stepId: string,
): Timing {
  const { runningStep } = timing;
  if (!runningStep) {
    return findCycleLimit(timing.study)
      ? timing
      : {
          ...timing,
          runningStep: createRunningStep(event.createId(), stepId, event.atMs),
        };
  }
  if (!canEndStep(timing.study, runningStep, event.atMs)) {
    return timing;
  }
  const { cycleId } = runningStep;
  const study = storeTime(timing.study, runningStep, event);
  const isRepeated = getOpenCycle(study, cycleId).times.some(
    time => time.stepId === stepId,
  );
  if (isRepeated && countFreeTimes(study, cycleId) < 1) {
    return timing;
  }
  return { study, runningStep: createRunningStep(cycleId, stepId, event.atMs) };
}

/** Completes the open cycle and marks its pending steps as skipped. */
export function completeCycle(study: Study, cycleId: string): Study {
  const cycle = getOpenCycle(study, cycleId);
  const pendingIds = getPendingSteps(study.steps, cycle).map(step => step.id);
  return saveOpenCycle(study, {
    ...cycle,
    complete: true,
    skippedStepIds: pendingIds.length > 0 ? pendingIds : undefined,
  });
}

/** Ends the running step and its cycle. No step runs until the next `switchStep`. */
export function endCycle(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  if (!runningStep || !canEndStep(study, runningStep, event.atMs)) {
    return timing;
  }
  return {
    study: completeCycle(
      storeTime(study, runningStep, event),
      runningStep.cycleId,
    ),
    runningStep: null,
  };
}
