import { calculateLineChecksum } from '../../../src/domain/line/lineChecksum';
import { assessStep } from '../../../src/domain/study/study';
import {
  buildBuffer,
  buildLineAnalysis,
  buildMachine,
  buildStudy,
  buildStudyStation,
} from '../../support/builders';

const DEMAND = { partsPerShift: 500, availableMs: 430 * 60_000 };

function analyzeStudyLine(study, demand) {
  return buildLineAnalysis([buildStudyStation(study)], {
    studies: [study],
    demand,
  });
}

test('stations within 0.5 ms of the slowest are all bottlenecks', () => {
  const stations = [
    buildMachine(30_000),
    buildMachine(90_001, { parallel: 3 }),
    buildMachine(29_999),
  ];

  expect(buildLineAnalysis(stations).bottlenecks).toEqual(stations.slice(0, 2));
});

test('a buffer with slow handling is the bottleneck', () => {
  const buffer = buildBuffer(1, {
    handlingInMs: 20_000,
    handlingOutMs: 20_000,
  });

  expect(buildLineAnalysis([buildMachine(30_000), buffer])).toMatchObject({
    bottlenecks: [buffer],
    lineCycleMs: 40_000,
  });
});

test('a line without a process station has no analysis', () => {
  expect(buildLineAnalysis([buildBuffer(5)])).toBeNull();
});

describe('a 240-minute oven cycle for 100 parts', () => {
  const oven = buildStudy({ cyclesMs: [[240 * 60_000]], partsPerCycle: 100 });

  test('enters the line at 144 s', () => {
    expect(analyzeStudyLine(oven).lineCycleMs).toBe(144_000);
  });

  test('adds the whole cycle to the lead time', () => {
    expect(analyzeStudyLine(oven).leadTimeMs).toBe(240 * 60_000);
  });
});

test('430 minutes and 500 parts give a takt of 51.6 s', () => {
  expect(
    buildLineAnalysis([buildMachine(30_000)], { demand: DEMAND }).takt.taktMs,
  ).toBe(51_600);
});

test.each([
  [103_200, 2],
  [103_201, 3],
])(
  '%d ms of manual work need %d operators at a takt of 51.6 s',
  (processMs, expected) => {
    expect(
      analyzeStudyLine(buildStudy({ cyclesMs: [[processMs]] }), DEMAND).takt
        .minOperatorCount,
    ).toBe(expected);
  },
);

describe('a known-time machine', () => {
  const { takt } = buildLineAnalysis([buildMachine(120_000)], {
    demand: DEMAND,
  });

  test('has its own required count', () => {
    expect(takt).toMatchObject({ machineCounts: [{ requiredCount: 3 }] });
  });

  test('needs no operator', () => {
    expect(takt).toMatchObject({ minOperatorCount: 0 });
  });
});

test('a step without a category is not value-adding', () => {
  const study = buildStudy({ cyclesMs: [[10_000, 30_000]] });

  expect(
    analyzeStudyLine(
      assessStep(study, study.steps[0].id, { category: 'valueAdding' }),
    ).valueAddingPercent,
  ).toBe(25);
});

describe('line checksum', () => {
  const machine = buildMachine(30_000);
  const getChecksum = station =>
    calculateLineChecksum(buildLineAnalysis([station]).elements);

  test('changes with a time', () => {
    expect(getChecksum({ ...machine, fixedCycleMs: 30_001 })).not.toBe(
      getChecksum(machine),
    );
  });

  test('does not change with a name', () => {
    expect(getChecksum({ ...machine, name: 'Mill' })).toBe(
      getChecksum(machine),
    );
  });
});
