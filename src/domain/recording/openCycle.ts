import { LIMITS, type LimitName } from '../limits';
import { countTimes, getPendingSteps } from '../study/study';
import type { Cycle, Study } from '../study/types';
import type { Timing } from './types';

/** Returns the last cycle if it has `cycleId`, otherwise an empty cycle that follows it. */
export function getOpenCycle(study: Study, cycleId: string): Cycle {
  const lastCycle = study.cycles.at(-1);
  return lastCycle?.id === cycleId
    ? lastCycle
    : {
        id: cycleId,
        index: study.cycles.length,
        complete: false,
        deleted: false,
        times: [],
      };
}

export function saveOpenCycle(study: Study, cycle: Cycle): Study {
  return { ...study, cycles: [...study.cycles.slice(0, cycle.index), cycle] };
}

/** Returns the one-based number of the running cycle, or of the next one if no step runs. */
export function getCycleNumber({ study, runningStep }: Timing): number {
  return (
    (runningStep
      ? getOpenCycle(study, runningStep.cycleId).index
      : study.cycles.length) + 1
  );
}

/** Returns the limit that one more whole cycle would exceed. */
export function findCycleLimit(study: Study): LimitName | null {
  if (study.cycles.length >= LIMITS.cycleCount) {
    return 'cycleCount';
  }
  const timesPerCycle = Math.max(1, study.steps.length);
  return countTimes(study) + timesPerCycle > LIMITS.timeCount
    ? 'timeCount'
    : null;
}

/** Returns how many repeated steps the open cycle can take and still be completed. */
export function countFreeTimes(study: Study, cycleId: string): number {
  const pendingCount = getPendingSteps(
    study.steps,
    getOpenCycle(study, cycleId),
  ).length;
  return LIMITS.timeCount - countTimes(study) - pendingCount;
}

export function canAddInterruption(study: Study): boolean {
  return study.interruptions.length < LIMITS.interruptionCount;
}

/** Returns the limit that refuses, or is about to refuse, one of the recorder's buttons. */
export function findReachedLimit({
  study,
  runningStep,
}: Timing): LimitName | null {
  if (!runningStep) {
    return findCycleLimit(study);
  }
  // The running step can itself be a repeat, which takes one more time.
  if (
    study.mode === 'stepTimer' &&
    countFreeTimes(study, runningStep.cycleId) <= 1
  ) {
    return 'timeCount';
  }
  return canAddInterruption(study) ? null : 'interruptionCount';
}

/** Assigns the interruptions since the start of the running step to its cycle. */
export function reassignInterruptions(timing: Timing): Timing {
  const { study, runningStep } = timing;
  const lastInterruption = study.interruptions.at(-1);
  if (
    !runningStep ||
    !lastInterruption ||
    lastInterruption.startMs < runningStep.startMs
  ) {
    return timing;
  }
  const { cycleId, startMs } = runningStep;
  const interruptions = study.interruptions.map(interruption =>
    interruption.startMs >= startMs
      ? { ...interruption, cycleId }
      : interruption,
  );
  return {
    runningStep,
    study: {
      ...saveOpenCycle(study, getOpenCycle(study, cycleId)),
      interruptions,
    },
  };
}
