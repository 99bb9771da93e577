import { calculateNetMs } from '../study/interruptions';
import { getPendingSteps } from '../study/study';
import type { RunningStep, Study, TimeEntry, TimeFlag } from '../study/types';
import {
  canAddInterruption,
  findCycleLimit,
  getOpenCycle,
  reassignInterruptions,
  saveOpenCycle,
} from './openCycle';
import type { Timing, TimingEvent } from './types';

export function createRunningStep(
  cycleId: string,
  stepId: string | null,
  startMs: number,
): RunningStep {
  return {
    cycleId,
    stepId,
    startMs,
    isStartMissed: false,
    interruptionStartMs: null,
  };
}

export function isInterrupted(runningStep: RunningStep | null): boolean {
  return runningStep !== null && runningStep.interruptionStartMs !== null;
}

/** Returns the net time of the running step at `atMs`. It is constant during an interruption. */
export function calculateElapsedMs(
  study: Study,
  runningStep: RunningStep,
  atMs: number,
): number {
  const endMs = Math.min(atMs, runningStep.interruptionStartMs ?? atMs);
  return Math.max(
    0,
    calculateNetMs(study.interruptions, runningStep.startMs, endMs),
  );
}

/** Returns the last time at which a step or an interruption started or ended. */
export function getLastBoundaryMs(
  study: Study,
  runningStep: RunningStep,
): number {
  const interruption = study.interruptions.at(-1);
  return Math.max(
    runningStep.interruptionStartMs ?? runningStep.startMs,
    interruption ? interruption.startMs + interruption.durationMs : 0,
  );
}

/** Returns whether the running step can end at `atMs`, with a net time above zero. */
export function canEndStep(
  study: Study,
  runningStep: RunningStep,
  atMs: number,
): boolean {
  return (
    !isInterrupted(runningStep) &&
    atMs >= getLastBoundaryMs(study, runningStep) &&
    calculateElapsedMs(study, runningStep, atMs) > 0
  );
}

/** Stores the time of the running step. A time with a `flag` is stored as deleted. */
export function storeTime(
  study: Study,
  runningStep: RunningStep,
  event: TimingEvent,
  flag?: TimeFlag,
): Study {
  const time: TimeEntry = {
    id: event.createId(),
    stepId: runningStep.stepId,
    startMs: runningStep.startMs,
    durationMs: calculateElapsedMs(study, runningStep, event.atMs),
    deleted: flag !== undefined,
    flag,
    endMs: study.mode === 'video' ? event.atMs : undefined,
  };
  const cycle = getOpenCycle(study, runningStep.cycleId);
  return saveOpenCycle(study, { ...cycle, times: [...cycle.times, time] });
}

/** Starts the first step of a new cycle, or a lap. */
function startCycle(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  if (runningStep || findCycleLimit(study)) {
    return timing;
  }
  return {
    study,
    runningStep: createRunningStep(
      event.createId(),
      study.steps.at(0)?.id ?? null,
      event.atMs,
    ),
  };
}

/** Starts the first pending step after `stepId`, or completes the cycle and starts the next. */
export function startPendingStep(
  study: Study,
  { cycleId, stepId }: Pick<RunningStep, 'cycleId' | 'stepId'>,
  event: TimingEvent,
): Timing {
  const laterSteps = study.steps.slice(
    study.steps.findIndex(step => step.id === stepId) + 1,
  );
  const cycle = getOpenCycle(study, cycleId);
  const pendingStep = getPendingSteps(laterSteps, cycle).at(0);
  if (pendingStep) {
    return {
      study,
      runningStep: createRunningStep(cycleId, pendingStep.id, event.atMs),
    };
  }
  return startCycle(
    {
      study: saveOpenCycle(study, { ...cycle, complete: true }),
      runningStep: null,
    },
    event,
  );
}

/** Ends the running step and starts the next in sequence. Starts a cycle if no step runs. */
export function advanceStep(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  if (!runningStep) {
    return startCycle(timing, event);
  }
  if (!canEndStep(study, runningStep, event.atMs)) {
    return timing;
  }
  const flag = runningStep.isStartMissed ? 'missed' : undefined;
  return startPendingStep(
    storeTime(study, runningStep, event, flag),
    runningStep,
    event,
  );
}

function setStartMissed(
  { study, runningStep }: Timing,
  isStartMissed: boolean,
): Timing {
  return {
    study,
    runningStep: runningStep && { ...runningStep, isStartMissed },
  };
}

/** Advances one step. The true boundary is unknown, so both adjacent times are stored as deleted. */
export function advanceAfterMissedTap(
  timing: Timing,
  event: TimingEvent,
): Timing {
  const { study, runningStep } = timing;
  if (!runningStep || !canEndStep(study, runningStep, event.atMs)) {
    return timing;
  }
  return setStartMissed(advanceStep(setStartMissed(timing, true), event), true);
}

/** Skipping is refused if it would complete a cycle without any time. */
export function canSkipStep({ study, runningStep }: Timing): boolean {
  if (!runningStep || isInterrupted(runningStep)) {
    return false;
  }
  const cycle = getOpenCycle(study, runningStep.cycleId);
  return (
    cycle.times.length > 0 || getPendingSteps(study.steps, cycle).length > 1
  );
}

/** Marks the running step as skipped. Its elapsed time passes to the next step. */
export function skipStep(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  if (!runningStep?.stepId || !canSkipStep(timing)) {
    return timing;
  }
  const cycle = getOpenCycle(study, runningStep.cycleId);
  const skippedStepIds = [...(cycle.skippedStepIds ?? []), runningStep.stepId];
  const nextTiming = startPendingStep(
    saveOpenCycle(study, { ...cycle, skippedStepIds }),
    runningStep,
    {
      ...event,
      atMs: runningStep.startMs,
    },
  );
  return reassignInterruptions(
    setStartMissed(nextTiming, runningStep.isStartMissed),
  );
}

export function startInterruption(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  if (
    !runningStep ||
    isInterrupted(runningStep) ||
    !canAddInterruption(study) ||
    event.atMs < getLastBoundaryMs(study, runningStep)
  ) {
    return timing;
  }
  return {
    study,
    runningStep: { ...runningStep, interruptionStartMs: event.atMs },
  };
}

/** Ends the interruption and stores it, unless its duration is zero. */
export function endInterruption(timing: Timing, event: TimingEvent): Timing {
  const { study, runningStep } = timing;
  if (!runningStep || runningStep.interruptionStartMs === null) {
    return timing;
  }
  const { cycleId, interruptionStartMs: startMs } = runningStep;
  const durationMs = event.atMs - startMs;
  const interruptions =
    durationMs > 0
      ? [
          ...study.interruptions,
          { id: event.createId(), cycleId, startMs, durationMs, note: '' },
        ]
      : study.interruptions;
  return reassignInterruptions({
    study: { ...study, interruptions },
    runningStep: { ...runningStep, interruptionStartMs: null },
  });
}

/** Removes the end of the running step's last interruption, which then continues. */
export function reopenInterruption(timing: Timing): Timing {
  const { study, runningStep } = timing;
  const interruption = study.interruptions.at(-1);
  if (
    !runningStep ||
    isInterrupted(runningStep) ||
    !interruption ||
    interruption.startMs < runningStep.startMs
  ) {
    return timing;
  }
  return {
    study: { ...study, interruptions: study.interruptions.slice(0, -1) },
    runningStep: { ...runningStep, interruptionStartMs: interruption.startMs },
  };
}
