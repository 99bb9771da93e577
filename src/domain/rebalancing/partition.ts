/** One of the consecutive ranges into which a sequence of items is cut. */
export interface PartitionRange {
  /** Inclusive bounds of the range's exclusive end index. */
  minEndIndex: number;
  maxEndIndex: number;
  canBeEmpty: boolean;
  /** Orders start indexes: a later one with an equal or lower rank never costs more. */
  getRank(previousCost: number, startIndex: number): number;
  /** Returns the cost of all ranges up to this one, or Infinity if this range is not allowed. */
  getCost(previousCost: number, startIndex: number, endIndex: number): number;
}

interface RangeSolution {
  /** The lowest cost, and the start index that gives it, by end index. */
  costs: Float64Array;
  startIndexes: Int32Array;
}

/** Finds the best start for each end of `range` in linear time, with a monotonic queue. */
function solveRange(
  range: PartitionRange,
  previousCosts: Float64Array,
): RangeSolution {
  const costs = new Float64Array(previousCosts.length).fill(Infinity);
  const startIndexes = new Int32Array(previousCosts.length);
  // From `head` on, the candidates ascend in both start index and rank.
  const queue: { startIndex: number; previousCost: number; rank: number }[] =
    [];
  let head = 0;

  function getCandidateCost(queueIndex: number, endIndex: number): number {
    const { previousCost, startIndex } = queue[queueIndex];
    return range.getCost(previousCost, startIndex, endIndex);
  }

  for (let endIndex = 1; endIndex <= range.maxEndIndex; endIndex += 1) {
    const startIndex = endIndex - 1;
    const previousCost = previousCosts[startIndex];
    if (previousCost < Infinity) {
      const rank = range.getRank(previousCost, startIndex);
      while (queue.length > head && queue[queue.length - 1].rank >= rank) {
        queue.pop();
      }
      queue.push({ startIndex, previousCost, rank });
    }
    if (endIndex < range.minEndIndex || queue.length === 0) {
      continue;
    }
    while (
      head + 1 < queue.length &&
      getCandidateCost(head + 1, endIndex) <= getCandidateCost(head, endIndex)
    ) {
      head += 1;
    }
    costs[endIndex] = getCandidateCost(head, endIndex);
    startIndexes[endIndex] = queue[head].startIndex;
  }
  for (
    let index = range.minEndIndex;
    range.canBeEmpty && index <= range.maxEndIndex;
    index += 1
  ) {
    if (previousCosts[index] < costs[index]) {
      costs[index] = previousCosts[index];
      startIndexes[index] = index;
    }
  }
  return { costs, startIndexes };
}

interface Partition {
  cost: number;
  /** Range `i` holds the items from `cutIndexes[i]` up to, but excluding, `cutIndexes[i + 1]`. */
  cutIndexes: number[];
}

/** Cuts `itemCount` items into consecutive ranges at the lowest cost, by dynamic programming. */
export function solvePartition(
  ranges: PartitionRange[],
  itemCount: number,
): Partition {
  let costs: Float64Array = new Float64Array(itemCount + 1).fill(Infinity);
  costs[0] = 0;
  const solutions: RangeSolution[] = [];
  for (const range of ranges) {
    const solution = solveRange(range, costs);
    solutions.push(solution);
    costs = solution.costs;
  }
  const cutIndexes = [itemCount];
  for (const { startIndexes } of solutions.reverse()) {
    cutIndexes.unshift(startIndexes[cutIndexes[0]]);
  }
  return { cost: costs[itemCount], cutIndexes };
}
