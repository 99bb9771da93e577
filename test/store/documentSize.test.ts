import { range } from 'd3-array';
import { LIMITS, RANGES } from '../../src/domain/limits';
import { createId } from '../../src/store/createId';
import { MAX_ROW_BYTES } from '../fakes/FakeStore';
import {
  buildLine,
  buildStop,
  buildStudy,
  buildStudyStation,
  CREATED_AT,
} from '../support/builders';

/** Three bytes for each code unit, the most that UTF-8 needs. */
const createWidestText = length => '語'.repeat(length);
const countBytes = value => Buffer.byteLength(JSON.stringify(value));

test.each([
  ['time study', { flag: 'missed' }],
  ['video study', { startMs: 86_400_000, endMs: 86_400_000 }],
])('a %s at every limit fits in one row', (_, timeFields) => {
  const [name, note] = [LIMITS.nameLength, LIMITS.noteLength].map(
    createWidestText,
  );
  const maxMs = RANGES.editedTimeMs.max;
  const study = buildStudy({
    name,
    station: name,
    observer: name,
    notes: note,
    stepNames: Array(LIMITS.stepCount).fill(
      createWidestText(LIMITS.stepNameLength),
    ),
    cyclesMs: Array(LIMITS.cycleCount).fill(
      Array(LIMITS.timeCount / LIMITS.cycleCount).fill(maxMs),
    ),
    interruptions: range(LIMITS.interruptionCount).map(() => ({
      id: createId(),
      cycleId: createId(),
      startMs: Date.parse(CREATED_AT),
      durationMs: maxMs,
      note,
    })),
  });
  study.steps.forEach(step =>
    Object.assign(step, {
      ratingPercent: 102.5,
      frequencyCycles: 100_000,
      category: 'valueAdding',
    }),
  );
  study.cycles
    .flatMap(cycle => cycle.times)
    .forEach(time => Object.assign(time, { measuredMs: maxMs }, timeFields));

  expect(countBytes(study)).toBeLessThan(MAX_ROW_BYTES);
});

test('a line at every limit, with every step moved and locked, fits in one row', () => {
  const name = createWidestText(LIMITS.nameLength);
  const plannedStops = range(LIMITS.plannedStopCount).map(() =>
    buildStop({
      name,
      trigger: 'time',
      interval: 1 / 60,
      durationMs: RANGES.stopDurationMs.max,
    }),
  );
  const stations = range(LIMITS.stationCount).map(() =>
    buildStudyStation({ id: createId(), name }, { plannedStops }),
  );
  const lockedKeys = stations.flatMap(station =>
    range(LIMITS.stepCount).map(() => `${station.id}/${createId()}`),
  );
  const moves = Object.fromEntries(lockedKeys.map(key => [key, createId()]));

  expect(
    countBytes(buildLine(stations, { name, proposal: { moves, lockedKeys } })),
  ).toBeLessThan(MAX_ROW_BYTES);
});
