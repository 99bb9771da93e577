import { calculateAccuracy } from '../../../src/domain/statistics/accuracy';
import { describeValues } from '../../../src/domain/statistics/methods';
import { replaceSteps } from '../../../src/domain/study/editSteps';
import { assessStep } from '../../../src/domain/study/study';
import {
  buildStudy,
  buildStudyAnalysis,
  SKIPPED,
} from '../../support/builders';

function analyzeCycles(cyclesMs, method) {
  return buildStudyAnalysis(buildStudy({ cyclesMs }), method);
}

describe('real cycle time', () => {
  test('a value on a fence is no outlier', () => {
    expect(describeValues([10, 11, 12, 13, 16]).outliers).toEqual([]);
  });

  test('IQR uses the mean for fewer than four values', () => {
    expect(
      analyzeCycles([[1_000], [2_000], [60_000]], 'iqr').steps[0],
    ).toMatchObject({ valueMs: 21_000, isMeanFallback: true });
  });

  test('a 30 s step in one cycle of ten adds 3 s', () => {
    const cyclesMs = [[10_000, 30_000], ...Array(9).fill([10_000, SKIPPED])];

    expect(analyzeCycles(cyclesMs).times.realCycleMs).toBe(13_000);
  });

  test('a deleted time does not lower the frequency of its step', () => {
    const cyclesMs = [
      [10_000, 30_000],
      [10_000, null],
      ...Array(8).fill([10_000, SKIPPED]),
    ];

    expect(analyzeCycles(cyclesMs).times.realCycleMs).toBe(16_000);
  });

  test('a step that was always skipped needs a time once it has a typed frequency', () => {
    const study = buildStudy({ cyclesMs: [[10_000, SKIPPED]] });

    expect(
      buildStudyAnalysis(
        assessStep(study, study.steps[1].id, { frequencyCycles: 20 }),
      ).times,
    ).toBeNull();
  });

  test('a step that was always skipped adds nothing', () => {
    expect(analyzeCycles([[10_000, SKIPPED]]).times.realCycleMs).toBe(10_000);
  });

  test('a step with only deleted times leaves it undefined', () => {
    expect(
      analyzeCycles([
        [10_000, null],
        [10_000, SKIPPED],
      ]),
    ).toMatchObject({ times: null, unmeasuredSteps: [{ name: 'B' }] });
  });

  test('a finished step of an incomplete cycle counts', () => {
    expect(analyzeCycles([[10_000, 5_000], [20_000]]).steps[0].valueMs).toBe(
      15_000,
    );
  });
});

describe('cycle statistics', () => {
  test.each([
    ['an incomplete cycle', [1_000]],
    ['a cycle with a deleted time', [1_000, null]],
  ])('%s gives no minimum', (_, cycleMs) => {
    expect(
      analyzeCycles([[10_000, 5_000], cycleMs]).table.cycleSummary.min,
    ).toBe(15_000);
  });

  test('a cycle from before a step was added has no total', () => {
    const study = buildStudy({ cyclesMs: [[10_000]] });

    const { table } = buildStudyAnalysis(
      replaceSteps(study, [...study.steps, { id: 'added', name: 'B' }]),
    );

    expect(table.rows[0].totalMs).toBeNull();
  });
});

describe('standard time', () => {
  test('27, 19, 20, 21 and 13 s rated 120 % with 20 % allowance give 20, 24 and 28.8 s', () => {
    const study = buildStudy({
      cyclesMs: [[27_000], [19_000], [20_000], [21_000], [13_000]],
      allowancePercents: { delay: 5, personal: 7, rest: 8 },
    });

    const { times } = buildStudyAnalysis(
      assessStep(study, study.steps[0].id, { ratingPercent: 120 }),
    );

    expect(times).toMatchObject({
      realCycleMs: 20_000,
      basicMs: 24_000,
      standardMs: 28_800,
    });
  });

  test('a typed frequency replaces the observed one', () => {
    const study = buildStudy({
      cyclesMs: [
        [10_000, 40_000],
        [10_000, SKIPPED],
      ],
    });

    const { times } = buildStudyAnalysis(
      assessStep(study, study.steps[1].id, { frequencyCycles: 20 }),
    );

    expect(times.basicMs).toBe(12_000);
  });

  test('with nothing entered it equals the real cycle time', () => {
    const { times } = analyzeCycles([
      [10_001, 7_003],
      [12_345, SKIPPED],
      [9_999, 8_000],
    ]);

    expect(times.standardMs).toBe(times.realCycleMs);
  });
});

describe('accuracy', () => {
  test('cycles of 8, 7, 8, 8 and 7 HM require 11 cycles for 5 %', () => {
    expect(
      calculateAccuracy([4_800, 4_200, 4_800, 4_800, 4_200], 5)
        .requiredCycleCount,
    ).toBe(11);
  });

  test('15 cycles with a coefficient of variation of 1.8 % give ε = 1.0 %', () => {
    const totalsMs = [
      ...Array(7).fill(98_200),
      100_000,
      ...Array(7).fill(101_800),
    ];

    expect(calculateAccuracy(totalsMs, 5).epsilonPercent).toBeCloseTo(1, 2);
  });

  test('identical cycles still require five', () => {
    expect(calculateAccuracy([5_000, 5_000], 5).requiredCycleCount).toBe(5);
  });

  test('one cycle has none', () => {
    expect(calculateAccuracy([5_000], 5)).toBeNull();
  });
});
