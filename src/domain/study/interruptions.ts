import { indexById } from '../collections';
import type { Interruption, Step, Study } from './types';

export interface LocatedInterruption extends Interruption {
  cycleNumber: number | null;
  step: Step | null;
}

/** Adds to each interruption the cycle and the step in which it occurred. */
export function locateInterruptions(study: Study): LocatedInterruption[] {
  const cyclesById = indexById(study.cycles);
  const runningStep = study.videoProgress?.runningStep;
  return study.interruptions.map(interruption => {
    const cycle =
      interruption.cycleId === null
        ? undefined
        : cyclesById[interruption.cycleId];
    const stepId = [
      ...(cycle?.times ?? []),
      ...(runningStep ? [runningStep] : []),
    ]
      .filter(time => time.startMs <= interruption.startMs)
      .at(-1)?.stepId;
    return {
      ...interruption,
      cycleNumber: cycle ? cycle.index + 1 : null,
      step: study.steps.find(step => step.id === stepId) ?? null,
    };
  });
}

/** Returns the time from `startMs` to `endMs` without the interruptions that overlap it. */
export function calculateNetMs(
  interruptions: Interruption[],
  startMs: number,
  endMs: number,
): number {
  let netMs = endMs - startMs;
  for (const interruption of interruptions) {
    const overlapStartMs = Math.max(startMs, interruption.startMs);
    const overlapEndMs = Math.min(
      endMs,
      interruption.startMs + interruption.durationMs,
    );
    netMs -= Math.max(0, overlapEndMs - overlapStartMs);
  }
  return netMs;
}
