import { getPendingSteps } from '../study/study';
import type { RunningStep, Study, TimeFlag } from '../study/types';
import { getOpenCycle } from './openCycle';
import { completeCycle } from './stepTimer';
import { calculateElapsedMs, endInterruption, storeTime } from './timing';
import type { Timing, TimingEvent } from './types';

function storeLastTime(
  study: Study,
  runningStep: RunningStep,
  event: TimingEvent,
  flag?: TimeFlag,
): Study {
  // The final pause of a stopwatch is the end of its lap, not an interruption of it.
  const resumedStudy =
    study.mode === 'simple'
      ? study
      : endInterruption({ study, runningStep }, event).study;
  return calculateElapsedMs(study, runningStep, event.atMs) > 0
    ? storeTime(resumedStudy, runningStep, event, flag)
    : resumedStudy;
}

/** Stores the running step as unfinished and leaves its cycle incomplete. */
export function abortCycle(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  return runningStep
    ? {
        study: storeLastTime(
          study,
          runningStep,
          event,
          runningStep.isStartMissed ? 'missed' : 'unfinished',
        ),
        runningStep: null,
      }
    : timing;
}

/**
 * Ends the running step at the end of a recording. It counts in a step timer
 * study and as the only lap of a simple study; otherwise it is unfinished.
 */
export function stopTiming(timing: Timing, event: TimingEvent): Timing {
  const { runningStep } = timing;
  if (!runningStep) {
    return timing;
  }
  const { mode } = timing.study;
  const { cycleId } = runningStep;
  const isOnlyCycle = timing.study.cycles.every(
    cycle => cycle.deleted || cycle.id === cycleId,
  );
  const isCounted = mode === 'stepTimer' || (mode === 'simple' && isOnlyCycle);
  if (!isCounted) {
    return abortCycle(timing, event);
  }
  const study = storeLastTime(timing.study, runningStep, event);
  const cycle = getOpenCycle(study, cycleId);
  const isComplete =
    cycle.times.length > 0 &&
    (isOnlyCycle || getPendingSteps(study.steps, cycle).length === 0);
  return {
    study: isComplete ? completeCycle(study, cycleId) : study,
    runningStep: null,
  };
}
