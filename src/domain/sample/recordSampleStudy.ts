import type { IdFactory } from '../collections';
import type { Cycle, Interruption, Study } from '../study/types';
import {
  getSampleStep,
  type SampleStepKey,
  type SampleStudy,
  type SampleTexts,
} from './sampleStudies';

/** Returns a fixed but irregular duration around the step's mean. */
function calculateDurationMs(
  sample: SampleStudy,
  cycleIndex: number,
  stepKey: SampleStepKey,
): number {
  const { outlier, variation, revision, timeFactor = 1 } = sample;
  if (outlier?.cycleIndex === cycleIndex && outlier.stepKey === stepKey) {
    return outlier.durationMs;
  }
  const { meanMs } = getSampleStep(stepKey);
  const deviation =
    variation * Math.sin(meanMs + (cycleIndex + revision) ** 2 * 2.4);
  return Math.round(meanMs * timeFactor * (1 + deviation));
}

/** Fills `study`, whose steps are those of `sample`, with the cycles and interruptions of `sample`. */
export function recordSampleStudy(
  study: Study,
  sample: SampleStudy,
  texts: SampleTexts,
  createId: IdFactory,
): Study {
  const cycles: Cycle[] = [];
  const interruptions: Interruption[] = [];
  let startMs = Date.parse(study.createdAt);

  for (let index = 0; index < sample.cycleCount; index += 1) {
    const cycle: Cycle = {
      id: createId(),
      index,
      complete: true,
      deleted: false,
      times: [],
    };
    for (const [stepIndex, stepKey] of sample.stepKeys.entries()) {
      const stepId = study.steps[stepIndex].id;
      if (
        sample.periodicStep?.stepKey === stepKey &&
        (index + 1) % sample.periodicStep.cycleInterval !== 0
      ) {
        cycle.skippedStepIds = [stepId];
        continue;
      }
      const durationMs = calculateDurationMs(sample, index, stepKey);
      const interruption = sample.interruptions.find(
        cell => cell.cycleIndex === index && cell.stepKey === stepKey,
      );
      cycle.times.push({
        id: createId(),
        stepId,
        startMs,
        durationMs,
        deleted: false,
      });
      if (interruption) {
        interruptions.push({
          id: createId(),
          cycleId: cycle.id,
          startMs: startMs + Math.round(durationMs / 2),
          durationMs: interruption.durationMs,
          note: texts[interruption.noteKey],
        });
      }
      startMs += durationMs + (interruption?.durationMs ?? 0);
    }
    cycles.push(cycle);
  }
  return {
    ...study,
    cycles,
    interruptions,
    measuredAt: new Date(startMs).toISOString(),
  };
}
