import { sum } from 'd3-array';
import { assignOrder, indexById } from '../collections';
import type { StepDraft } from './stepText';
import type { Study } from './types';

export function countStepTimes(study: Study, stepId: string): number {
  return sum(
    study.cycles,
    cycle => cycle.times.filter(time => time.stepId === stepId).length,
  );
}

/** Replaces the steps. A step that keeps its id keeps its times; the times of the others are removed. */
export function replaceSteps(study: Study, drafts: StepDraft[]): Study {
  const previousSteps = indexById(study.steps);
  const keptIds = new Set(drafts.map(draft => draft.id));
  return {
    ...study,
    steps: assignOrder(
      drafts.map(draft => ({ ...previousSteps[draft.id], ...draft })),
    ),
    cycles: study.cycles.map(cycle => {
      const times = cycle.times.filter(
        time => time.stepId === null || keptIds.has(time.stepId),
      );
      return {
        ...cycle,
        complete: cycle.complete && times.length > 0,
        times,
        skippedStepIds: cycle.skippedStepIds?.filter(stepId =>
          keptIds.has(stepId),
        ),
      };
    }),
  };
}
