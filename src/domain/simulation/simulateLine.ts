import type { LineAnalysis } from '../line/lineAnalysis';
import { runInSequence, type Task } from '../task';
import { runEngine } from './engine';
import { buildLineModel, removeFailures, removeStorage } from './model';
import type {
  Failure,
  NoSavingReason,
  SimulationResult,
  SimulationScenario,
} from './types';

function explainNoSaving(
  analysis: LineAnalysis,
  failures: Failure[],
  hasStorage: boolean,
  partsLost: number,
): NoSavingReason {
  if (failures.length === 0) {
    return 'noFailure';
  }
  if (!hasStorage) {
    return 'noStorage';
  }
  if (partsLost === 0) {
    return 'noLoss';
  }
  const isOnlyBottleneckFailing = failures.every(failure =>
    analysis.bottlenecks.some(station => station.id === failure.stationId),
  );
  return isOnlyBottleneckFailing ? 'bottleneckFailed' : 'noCatchUp';
}

/** Runs the line as it is, without its failures and without its storage, and compares the three. */
export function* simulateLine(
  analysis: LineAnalysis,
  scenario: SimulationScenario,
): Task<SimulationResult> {
  const model = buildLineModel(analysis.elements, scenario);
  const modelWithoutStorage = removeStorage(model);
  const variants = [model, removeFailures(model), modelWithoutStorage];

  const distinctVariants = [...new Set(variants)];
  const results = yield* runInSequence(distinctVariants.map(runEngine));
  const [actual, withoutFailures, withoutStorage] = variants.map(
    variant => results[distinctVariants.indexOf(variant)],
  );

  const partsLost = Math.max(
    0,
    withoutFailures.partsProduced - actual.partsProduced,
  );
  const partsSaved = Math.max(
    0,
    actual.partsProduced - withoutStorage.partsProduced,
  );
  const hasStorage = modelWithoutStorage !== model;
  return {
    partsProduced: actual.partsProduced,
    partsLost,
    partsSaved,
    noSavingReason:
      partsSaved > 0
        ? null
        : explainNoSaving(analysis, scenario.failures, hasStorage, partsLost),
    stations: analysis.loads.map(({ station }, index) => ({
      stationId: station.id,
      name: station.name,
      parallel: station.parallel,
      ...actual.stateTimes[index],
    })),
    output: actual.output,
    outputWithoutFailures: withoutFailures.output,
  };
}
