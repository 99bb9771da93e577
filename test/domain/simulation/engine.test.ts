import fc from 'fast-check';
import benchmarkLine from '../../../benchmark/benchmarkLine.json';
import { runEngine } from '../../../src/domain/simulation/engine';
import { buildLineModel } from '../../../src/domain/simulation/model';
import { simulateLine } from '../../../src/domain/simulation/simulateLine';
import { MACHINE_STATES } from '../../../src/domain/simulation/types';
import {
  buildBuffer,
  buildConveyor,
  buildLineAnalysis,
  buildMachine,
} from '../../support/builders';
import { finishTask } from '../../support/finishTask';
import { simulateByTicks } from './simulateByTicks';

const createInteger = (min, max) => fc.integer({ min, max });
const createStops = maxInterval =>
  fc.array(
    fc.record({
      interval: createInteger(1, maxInterval),
      durationMs: createInteger(1, 9),
    }),
    { maxLength: 2 },
  );

const processModel = fc.record({
  kind: fc.constant('process'),
  slotCount: createInteger(1, 3),
  durationMs: createInteger(1, 12),
  timeStops: createStops(60),
  partStops: createStops(5),
  failures: fc
    .array(fc.tuple(createInteger(0, 200), createInteger(1, 40)), {
      maxLength: 3,
    })
    .map(windows =>
      windows
        .map(([startMs, durationMs]) => ({
          startMs,
          endMs: startMs + durationMs,
        }))
        .sort((first, second) => first.startMs - second.startMs),
    ),
});
const storageModel = fc
  .tuple(createInteger(1, 4), createInteger(0, 9))
  .map(([slotCount, durationMs]) => ({
    kind: 'buffer',
    slotCount,
    durationMs,
    timeStops: [],
    partStops: [],
    failures: [],
  }));
const otherModels = fc.array(fc.oneof(processModel, storageModel), {
  maxLength: 3,
});
const lineModel = fc.record({
  periodMs: createInteger(1, 300),
  elements: fc
    .tuple(otherModels, processModel, otherModels)
    .map(parts => parts.flat()),
});

test('the engine equals a simulation that steps through every millisecond', () => {
  fc.assert(
    fc.property(lineModel, model => {
      expect(finishTask(runEngine(model))).toMatchObject(
        simulateByTicks(model),
      );
    }),
    { seed: 1, numRuns: 3_000 },
  );
});

test('state times are not negative and add up to the period', () => {
  fc.assert(
    fc.property(lineModel, model => {
      const totalsMs = finishTask(runEngine(model)).stateTimes.map(times =>
        MACHINE_STATES.reduce(
          (totalMs, state) => totalMs + Math.abs(times[`${state}Ms`]),
          0,
        ),
      );

      expect(totalsMs).toEqual(
        model.elements
          .filter(({ kind }) => kind === 'process')
          .map(({ slotCount }) => slotCount * model.periodMs),
      );
    }),
    { seed: 2, numRuns: 1_000 },
  );
});

test('once filled, a line without stops or failures reaches the output per hour of its analysis', () => {
  const machine = fc
    .tuple(createInteger(20_000, 120_000), createInteger(1, 4))
    .map(([cycleMs, parallel]) => buildMachine(cycleMs, { parallel }));
  const buffer = fc
    .tuple(createInteger(0, 4), createInteger(0, 60_000))
    .map(([capacity, handlingInMs]) => buildBuffer(capacity, { handlingInMs }));
  const conveyor = fc
    .tuple(createInteger(1, 4), createInteger(0, 200_000))
    .map(fields => buildConveyor(...fields));
  fc.assert(
    fc.property(
      machine,
      fc.array(fc.oneof(machine, buffer, conveyor), { maxLength: 7 }),
      (firstStation, stations) => {
        const analysis = buildLineAnalysis([firstStation, ...stations]);
        const countParts = periodH =>
          finishTask(simulateLine(analysis, { periodH, failures: [] }))
            .partsProduced;

        expect((countParts(101) - countParts(1)) / 100).toBeCloseTo(
          analysis.outputPerHour,
          1,
        );
      },
    ),
    { seed: 3, numRuns: 50 },
  );
});

test('the benchmark line makes 86,382 parts', () => {
  const model = buildLineModel(
    buildLineAnalysis(benchmarkLine.stations).elements,
    { periodH: benchmarkLine.periodH, failures: [] },
  );

  expect(finishTask(runEngine(model)).partsProduced).toBe(86_382);
});

test.each([
  ['bottleneckFailed', 30_000, 20, 30],
  ['noStorage', 90_000, 0, 30],
  ['noLoss', 90_000, 20, 0.1],
])(
  'no saving is explained by the reason %s',
  (expected, firstCycleMs, capacity, durationMin) => {
    const stations = [
      buildMachine(firstCycleMs),
      buildBuffer(capacity),
      buildMachine(60_000),
    ];
    const failures = [{ stationId: stations[2].id, startH: 4, durationMin }];

    expect(
      finishTask(
        simulateLine(buildLineAnalysis(stations), { periodH: 8, failures }),
      ).noSavingReason,
    ).toBe(expected);
  },
);
