import type { IdFactory } from '../collections';
import { countTimes } from '../study/study';
import type { RunningStep, Study } from '../study/types';
import { getOpenCycle, reassignInterruptions } from './openCycle';
import {
  createRunningStep,
  endInterruption,
  getLastBoundaryMs,
  isInterrupted,
  reopenInterruption,
  startInterruption,
  startPendingStep,
} from './timing';
import type { Timing, TimingEvent, TimingOperation } from './types';

export function getVideoTiming(study: Study): Timing {
  return { study, runningStep: study.videoProgress?.runningStep ?? null };
}

function saveVideoTiming(
  { study, runningStep }: Timing,
  positionMs: number,
): Study {
  return { ...study, videoProgress: { positionMs, runningStep } };
}

export function setVideoPosition(study: Study, positionMs: number): Study {
  return saveVideoTiming(getVideoTiming(study), positionMs);
}

/** Applies `operation` at the frame `event.atMs`. Returns `study` itself when it is refused. */
export function markVideo(
  study: Study,
  operation: TimingOperation,
  event: TimingEvent,
): Study {
  const timing = getVideoTiming(study);
  const nextTiming = operation(timing, event);
  return nextTiming === timing
    ? study
    : saveVideoTiming(nextTiming, event.atMs);
}

/** Starts an interruption, or ends the running one at a later frame. */
export function toggleInterruption(timing: Timing, event: TimingEvent): Timing {
  const startMs = timing.runningStep?.interruptionStartMs ?? null;
  if (startMs === null) {
    return startInterruption(timing, event);
  }
  return event.atMs > startMs ? endInterruption(timing, event) : timing;
}

/** Removes the last time, whose step then runs again. Without a time, it removes the start mark. */
function reopenLastTime(study: Study): Timing {
  const cycle = study.cycles.filter(({ times }) => times.length > 0).at(-1);
  if (!cycle) {
    return {
      study: { ...study, cycles: [], interruptions: [] },
      runningStep: null,
    };
  }
  const time = cycle.times[cycle.times.length - 1];
  const reopenedCycle = {
    ...cycle,
    complete: false,
    times: cycle.times.slice(0, -1),
  };
  return reassignInterruptions({
    study: {
      ...study,
      cycles: [...study.cycles.slice(0, cycle.index), reopenedCycle],
    },
    runningStep: createRunningStep(cycle.id, time.stepId, time.startMs),
  });
}

function removeLastMark(timing: Timing): Timing {
  const { study, runningStep } = timing;
  if (runningStep && isInterrupted(runningStep)) {
    return {
      study,
      runningStep: { ...runningStep, interruptionStartMs: null },
    };
  }
  const reopenedTiming = reopenInterruption(timing);
  return reopenedTiming === timing ? reopenLastTime(study) : reopenedTiming;
}

function removeEmptyCycle(study: Study, runningStep: RunningStep): Study {
  const cycle = getOpenCycle(study, runningStep.cycleId);
  const isEmpty =
    cycle.times.length === 0 &&
    study.interruptions.every(({ cycleId }) => cycleId !== cycle.id);
  return isEmpty
    ? { ...study, cycles: study.cycles.slice(0, cycle.index) }
    : study;
}

/** Returns the timestamp of the latest mark, or null if there is none. */
export function getLastMarkMs(study: Study): number | null {
  const { runningStep } = getVideoTiming(study);
  return runningStep
    ? getLastBoundaryMs(study, runningStep)
    : (study.cycles.at(-1)?.times.at(-1)?.endMs ?? null);
}

/** Removes the latest mark of any kind and sets the position to its frame. */
export function undoVideoMark(study: Study): Study {
  const markMs = getLastMarkMs(study);
  if (markMs === null) {
    return study;
  }
  const { study: nextStudy, runningStep } = removeLastMark(
    getVideoTiming(study),
  );
  // After a step was removed, the last time can end before the running step starts.
  const removedTime = study.cycles
    .flatMap(cycle => cycle.times)
    .at(countTimes(nextStudy));
  return saveVideoTiming(
    {
      study: runningStep ? removeEmptyCycle(nextStudy, runningStep) : nextStudy,
      runningStep,
    },
    removedTime?.endMs ?? markMs,
  );
}

/** If an edit has removed the running step, continues with the step after the last marked one. */
export function realignRunningStep(study: Study, createId: IdFactory): Study {
  if (!study.videoProgress?.runningStep) {
    return study;
  }
  const { cycleId, stepId, startMs, interruptionStartMs } =
    study.videoProgress.runningStep;
  const lastMarkedStepId =
    getOpenCycle(study, cycleId).times.at(-1)?.stepId ?? null;
  if (
    lastMarkedStepId !== null &&
    study.steps.some(step => step.id === stepId)
  ) {
    return study;
  }
  const timing = reassignInterruptions(
    startPendingStep(
      study,
      { cycleId, stepId: lastMarkedStepId },
      { atMs: startMs, createId },
    ),
  );
  return saveVideoTiming(
    {
      study: timing.study,
      runningStep: timing.runningStep && {
        ...timing.runningStep,
        interruptionStartMs,
      },
    },
    study.videoProgress.positionMs,
  );
}
