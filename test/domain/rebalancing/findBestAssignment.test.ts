import fc from 'fast-check';
import { analyzeLine } from '../../../src/domain/line/lineAnalysis';
import {
  applyAssignment,
  assignStep,
  EMPTY_ASSIGNMENT,
  listMoves,
  setStepLocked,
} from '../../../src/domain/rebalancing/assignment';
import { explainNoGain } from '../../../src/domain/rebalancing/explainNoGain';
import { findBestAssignment } from '../../../src/domain/rebalancing/findBestAssignment';
import {
  buildConveyor,
  buildLineAnalysis,
  buildMachine,
  buildStudy,
  buildStudyStation,
} from '../../support/builders';

/** An entry is a station, or a study station given by `stepsS` and further study fields. */
function analyzeEntries(entries) {
  const studies = [];
  const stations = entries.map(({ stepsS, parallel = 1, ...fields }) => {
    if (!stepsS) {
      return { parallel, ...fields };
    }
    studies.push(
      buildStudy({
        cyclesMs: [stepsS.map(seconds => seconds * 1_000)],
        ...fields,
      }),
    );
    return buildStudyStation(studies.at(-1), { parallel });
  });
  return buildLineAnalysis(stations, { studies });
}

function listStationSeconds({ elements }, assignment) {
  return analyzeLine(applyAssignment(elements, assignment)).loads.map(
    load => load.effectiveMs / 1_000,
  );
}

function* enumerateAssignments(items, [stationId, ...laterIds]) {
  const minCount = laterIds.length === 0 ? items.length : 1;
  for (
    let count = minCount;
    count <= items.length - laterIds.length;
    count += 1
  ) {
    const moves = Object.fromEntries(
      items.slice(0, count).map(item => [item.key, stationId]),
    );
    for (const laterMoves of laterIds.length === 0
      ? [{}]
      : enumerateAssignments(items.slice(count), laterIds)) {
      yield { ...moves, ...laterMoves };
    }
  }
}

test('with locks it equals an exhaustive search in cycle time and move count', () => {
  const station = fc.record({
    stepsS: fc.array(fc.integer({ min: 1, max: 12 }), {
      minLength: 1,
      maxLength: 4,
    }),
    parallel: fc.constantFrom(1, 2),
  });
  fc.assert(
    fc.property(
      fc.array(station, { minLength: 1, maxLength: 4 }),
      fc.array(fc.nat(), { maxLength: 2 }),
      (entries, lockIndexes) => {
        const analysis = analyzeEntries(entries);
        const items = analysis.loads.flatMap(load => load.workItems);
        const lockedItems = lockIndexes.map(
          index => items[index % items.length],
        );
        const lockedKeys = lockedItems.map(item => item.key);
        const getScore = assignment => [
          Math.max(...listStationSeconds(analysis, assignment)),
          listMoves(analysis.elements, assignment).length,
        ];
        const [expected] = [
          ...enumerateAssignments(
            items,
            analysis.loads.map(load => load.station.id),
          ),
        ]
          .filter(moves =>
            lockedItems.every(item => moves[item.key] === item.sourceStationId),
          )
          .map(moves => getScore({ moves, lockedKeys }))
          .sort(
            (first, second) => first[0] - second[0] || first[1] - second[1],
          );

        expect(
          getScore(
            findBestAssignment(analysis.elements, { moves: {}, lockedKeys }),
          ),
        ).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['a known-time machine', buildMachine(1_000)],
  ['a simple study', { stepsS: [1], mode: 'simple' }],
  ['a study with several parts per cycle', { stepsS: [2], partsPerCycle: 2 }],
])('no step enters or passes %s', (_, barrier) => {
  const { elements } = analyzeEntries([
    { stepsS: [20, 20] },
    barrier,
    { stepsS: [1] },
  ]);

  expect(findBestAssignment(elements, EMPTY_ASSIGNMENT).moves).toEqual({});
});

test('a step that was moved and then locked stays on its new station', () => {
  const analysis = analyzeEntries([{ stepsS: [10, 10] }, { stepsS: [10, 10] }]);
  const item = analysis.loads[0].workItems[1];
  const current = setStepLocked(
    assignStep(EMPTY_ASSIGNMENT, item, analysis.loads[1].station.id),
    item,
    true,
  );

  expect(
    listStationSeconds(
      analysis,
      findBestAssignment(analysis.elements, current),
    ),
  ).toEqual([10, 30]);
});

test.each([
  [
    [20, 20],
    [20, 20, 20],
  ],
  [[40], [40, 20]],
])(
  'after a locked move has emptied a station, steps of %j s before it give %j s',
  (stepsS, expected) => {
    const analysis = analyzeEntries([
      { stepsS },
      { stepsS: [10] },
      { stepsS: [10] },
    ]);
    const [item] = analysis.loads[1].workItems;
    const current = setStepLocked(
      assignStep(EMPTY_ASSIGNMENT, item, analysis.loads[2].station.id),
      item,
      true,
    );

    expect(
      listStationSeconds(
        analysis,
        findBestAssignment(analysis.elements, current),
      ),
    ).toEqual(expected);
  },
);

test('an emptied station drops out', () => {
  const analysis = analyzeEntries([{ stepsS: [10] }, { stepsS: [5] }]);
  const assignment = assignStep(
    EMPTY_ASSIGNMENT,
    analysis.loads[1].workItems[0],
    analysis.loads[0].station.id,
  );

  expect(listStationSeconds(analysis, assignment)).toEqual([15]);
});

test('a moved step keeps the allowance of its own study', () => {
  const analysis = analyzeEntries([
    { stepsS: [20, 10], allowancePercents: { rest: 50 } },
    { stepsS: [5] },
  ]);

  expect(
    listStationSeconds(
      analysis,
      findBestAssignment(analysis.elements, EMPTY_ASSIGNMENT),
    ),
  ).toEqual([30, 20]);
});

test.each([
  ['storage', [{ stepsS: [5, 5] }, buildConveyor(1, 60_000)]],
  ['fixedStation', [{ stepsS: [5, 5] }, buildMachine(60_000)]],
  ['singleStep', [{ stepsS: [60] }, { stepsS: [5] }]],
  ['noAdjacentStation', [{ stepsS: [30, 30] }, buildMachine(1_000)]],
  ['optimal', [{ stepsS: [10, 11] }, { stepsS: [10, 10] }]],
])('no gain is explained by the reason %s', (expected, entries) => {
  const analysis = analyzeEntries(entries);

  expect(
    explainNoGain(
      analysis,
      findBestAssignment(analysis.elements, EMPTY_ASSIGNMENT),
    ).reason,
  ).toBe(expected);
});
