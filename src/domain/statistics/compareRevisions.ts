import type { StudyAnalysis } from './studyAnalysis';

export interface TimeComparison {
  beforeMs: number | null;
  afterMs: number | null;
  differenceMs: number | null;
  differencePercent: number | null;
}

export interface StepComparison extends TimeComparison {
  stepId: string;
  name: string;
  change: 'kept' | 'added' | 'removed';
}

export interface RevisionComparison {
  steps: StepComparison[];
  total: TimeComparison;
}

function compareTimes(
  beforeMs: number | null,
  afterMs: number | null,
): TimeComparison {
  if (beforeMs === null || afterMs === null) {
    return { beforeMs, afterMs, differenceMs: null, differencePercent: null };
  }
  const differenceMs = afterMs - beforeMs;
  return {
    beforeMs,
    afterMs,
    differenceMs,
    differencePercent: beforeMs === 0 ? null : (differenceMs / beforeMs) * 100,
  };
}

/** Returns the step's share of the real cycle time: 0 if it is absent, null if it is unmeasured. */
function getWeightedMs(analysis: StudyAnalysis, stepId: string): number | null {
  if (analysis.unmeasuredSteps.some(step => step.id === stepId)) {
    return null;
  }
  return analysis.steps.find(({ step }) => step.id === stepId)?.weightedMs ?? 0;
}

/** Matches steps by id. The step differences add up to the total difference. */
export function compareRevisions(
  before: StudyAnalysis,
  after: StudyAnalysis,
): RevisionComparison {
  const beforeIds = new Set(before.steps.map(({ step }) => step.id));
  const afterIds = new Set(after.steps.map(({ step }) => step.id));
  const removedSteps = before.steps.filter(
    ({ step }) => !afterIds.has(step.id),
  );

  function getChange(stepId: string): StepComparison['change'] {
    if (!beforeIds.has(stepId)) {
      return 'added';
    }
    return afterIds.has(stepId) ? 'kept' : 'removed';
  }

  return {
    steps: [...after.steps, ...removedSteps].map(({ step }) => ({
      stepId: step.id,
      name: step.name,
      change: getChange(step.id),
      ...compareTimes(
        getWeightedMs(before, step.id),
        getWeightedMs(after, step.id),
      ),
    })),
    total: compareTimes(
      before.times?.realCycleMs ?? null,
      after.times?.realCycleMs ?? null,
    ),
  };
}
