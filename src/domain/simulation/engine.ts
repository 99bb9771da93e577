import { cumsum } from 'd3-array';
import type { Task } from '../task';
import type { LineModel } from './model';
import { SimulatedElement } from './SimulatedElement';
import { OUTPUT_INTERVAL_COUNT, type StateTimes } from './types';

/** The number of part transfers between two progress reports. */
const TRANSFERS_PER_YIELD = 1_000;

interface EngineResult {
  partsProduced: number;
  output: number[];
  /** One entry for each process station, in line order. */
  stateTimes: StateTimes[];
}

/** Returns the first time from `readyMs` on at which `source` has not failed and `target` is not down. */
function findTransferMs(
  source: SimulatedElement,
  target: SimulatedElement,
  readyMs: number,
): number {
  let transferMs = readyMs;
  let previousMs: number;
  do {
    previousMs = target.entryClock.skipDowntime(transferMs);
    transferMs = source.failureClock.skipDowntime(previousMs);
  } while (transferMs !== previousMs);
  return transferMs;
}

/**
 * Moves one part, which enters the line at `entryMs`, as far as it gets within
 * the period. Returns a time after `periodMs` if it does not leave the line.
 */
function movePart(
  elements: SimulatedElement[],
  entryMs: number,
  periodMs: number,
): number {
  let source = elements[0];
  let sourceSlot = source.nextSlot;
  let finishMs = source.acceptPart(entryMs);
  for (let index = 1; index < elements.length; index += 1) {
    const target = elements[index];
    const targetSlot = target.nextSlot;
    const freeAtMs = targetSlot.exitMs;
    // A conditional is measurably faster than Math.max in an interpreter.
    let transferMs = finishMs > freeAtMs ? finishMs : freeAtMs;
    if (source.hasDowntime || target.hasDowntime) {
      transferMs = findTransferMs(source, target, transferMs);
    }
    sourceSlot.exitMs = transferMs;
    if (transferMs > periodMs) {
      return transferMs;
    }
    finishMs = target.acceptPart(transferMs);
    source = target;
    sourceSlot = targetSlot;
  }
  sourceSlot.exitMs = source.failureClock.skipDowntime(finishMs);
  return sourceSlot.exitMs;
}

/**
 * Runs a discrete-event simulation of `model`. Parts keep their order, so the
 * events of a part depend only on earlier parts and no event queue is needed.
 */
export function* runEngine(model: LineModel): Task<EngineResult> {
  const { periodMs } = model;
  const elements = model.elements.map(element => new SimulatedElement(element));
  const [firstElement] = elements;
  const partsPerYield = Math.ceil(TRANSFERS_PER_YIELD / elements.length);
  const intervalCounts = new Array<number>(OUTPUT_INTERVAL_COUNT + 1).fill(0);

  for (let partNumber = 1; ; partNumber += 1) {
    const entryMs = firstElement.entryClock.skipDowntime(
      firstElement.nextSlot.exitMs,
    );
    if (entryMs > periodMs) {
      break;
    }
    const exitMs = movePart(elements, entryMs, periodMs);
    if (exitMs <= periodMs) {
      intervalCounts[Math.ceil((exitMs * OUTPUT_INTERVAL_COUNT) / periodMs)] +=
        1;
    }
    if (partNumber % partsPerYield === 0) {
      yield entryMs / periodMs;
    }
  }

  const stateTimes: StateTimes[] = [];
  for (const [index, element] of elements.entries()) {
    if (model.elements[index].kind === 'process') {
      stateTimes.push(element.calculateStateTimes(periodMs));
      yield 1;
    }
  }
  const output = Array.from(cumsum(intervalCounts));
  return { partsProduced: output[OUTPUT_INTERVAL_COUNT], output, stateTimes };
}
