import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import {
  buildLine,
  buildMachine,
  buildRevision,
  buildSampleData,
  buildStop,
  buildStudy,
  buildStudyStation,
} from '../../support/builders';
import {
  getControl,
  press,
  queryControl,
  readStoredState,
  renderApp,
  typeText,
} from '../../support/renderApp';
import { openLine } from '../../support/userFlows';

async function readStations() {
  return Object.values((await readStoredState()).lines)[0].stations;
}

async function addStation(kindLabel, fields = {}) {
  await press('Add station');
  await press(kindLabel);
  for (const [label, text] of Object.entries(fields)) {
    await typeText(label, text);
  }
}

test('a station takes the latest revision that has a complete cycle', async () => {
  const study = buildStudy({ cyclesMs: [[30_000]] });
  await openLine([], { studies: [study, buildRevision(study)] });

  await addStation('Station from a study');
  await press('Assembly');

  expect(await readStations()).toMatchObject([{ studyId: study.id }]);
});

test('a study without a complete cycle cannot be added', async () => {
  await openLine([], { studies: [buildStudy()] });

  await addStation('Station from a study');

  expect(getControl('Assembly · Needs a complete cycle')).toBeDisabled();
});

test('a station keeps its revision until the newer one is accepted', async () => {
  const study = buildStudy({ cyclesMs: [[30_000]] });
  await openLine([buildStudyStation(study)], {
    studies: [study, buildRevision(study, { cyclesMs: [[25_000]] })],
  });
  expect(getControl('Assembly')).toHaveAccessibleName(/30\.00\ss$/);

  await press('Use the newer Rev. 2');

  expect(getControl('Assembly')).toHaveAccessibleName(/25\.00\ss$/);
});

test('the placeholder of a deleted study can be given another study', async () => {
  await openLine([buildStudyStation({ id: null, name: 'Press' })], {
    studies: [buildStudy({ mode: 'simple', cyclesMs: [[30_000]] })],
  });

  await press('Press · Invalid');
  await press('Choose a study');
  await press('Assembly');
  await press('Save');

  expect(getControl('Press')).toHaveAccessibleName(/30\.00\ss$/);
});

test.each([
  [
    'Buffer',
    { Capacity: '10', 'Handling in': '2,5' },
    { capacity: 10, handlingInMs: 2_500, handlingOutMs: 0 },
  ],
  [
    'Conveyor',
    { Places: '6', 'Transport time': '1:30' },
    { places: 6, transportMs: 90_000 },
  ],
])(
  'a %s is stored with its typed values',
  async (kindLabel, fields, expected) => {
    await openLine([]);

    await addStation(kindLabel, fields);
    await press('Save');

    expect(await readStations()).toMatchObject([expected]);
  },
);

test.each([
  ['Buffer', { Capacity: '10001' }, 'Enter a value from 0 to 10,000.'],
  [
    'Buffer',
    { Capacity: '2.5' },
    'Enter a whole number, without a point or comma.',
  ],
  [
    'Buffer',
    { Capacity: '1.000' },
    'Enter a whole number, without a point or comma.',
  ],
  ['Conveyor', { Places: '0' }, 'Enter a value from 1 to 10,000.'],
  [
    'Machine with known time',
    { 'Cycle time': '0.05' },
    'Enter a value from 0.1 s to 24 h.',
  ],
  [
    'Machine with known time',
    { 'Parallel count': '21' },
    'Enter a value from 1 to 20.',
  ],
])('a %s with %j is refused', async (kindLabel, fields, expected) => {
  await openLine([]);

  await addStation(kindLabel, fields);
  await press('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('a planned stop by time', () => {
  async function addTimeStop(intervalText) {
    await openLine([buildMachine(60_000)]);
    await press('Machine');
    await press('Add planned stop');
    await press('By time', 'radio');
    await typeText('Duration', '15');
    await typeText('After every', intervalText);
    await press('Save');
  }

  test('is stored with its interval in hours', async () => {
    await addTimeStop('120');
    await press('Save');

    expect((await readStations())[0].plannedStops).toMatchObject([
      { trigger: 'time', interval: 2, durationMs: 900_000 },
    ]);
  });

  test('needs an interval of at least one minute', async () => {
    await addTimeStop('0:59');

    expect(screen.getByText(/^Enter a value from 1 min to/)).toBeOnTheScreen();
  });
});

test('the 21st planned stop is refused and the limit is named', async () => {
  await openLine([
    buildMachine(60_000, { plannedStops: range(20).map(() => buildStop()) }),
  ]);

  await press('Machine');

  expect(getControl('Add planned stop')).toBeDisabled();
  expect(
    screen.getByText('A station can have at most 20 planned stops.'),
  ).toBeOnTheScreen();
});

test('the 101st station is refused and the limit is named', async () => {
  await openLine(range(100).map(() => buildMachine(60_000)));

  expect(queryControl('Add station')).toBeNull();
  expect(
    screen.getByText(/A line can have at most 100 stations/),
  ).toBeOnTheScreen();
});

describe('with the stations Saw and Mill', () => {
  beforeEach(() =>
    openLine([
      buildMachine(30_000, { name: 'Saw' }),
      buildMachine(60_000, { name: 'Mill' }),
    ]),
  );

  test('a station is reordered by taps', async () => {
    await press('Move Mill');
    await press('Move up');

    expect(await readStations()).toMatchObject([
      { name: 'Mill', order: 0 },
      { name: 'Saw', order: 1 },
    ]);
  });

  test('a station is deleted after a confirmation', async () => {
    await press('Saw');
    await press('Delete station');
    await press('Delete');

    expect(await readStations()).toMatchObject([{ name: 'Mill', order: 0 }]);
  });

  test('leaving an edited station asks first', async () => {
    await press('Saw');
    await typeText('Cycle time', '45');
    await press('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the line is renamed', async () => {
    await press('More actions');
    await press('Rename line');
    await typeText('Name', 'Shafts');
    await press('Save');

    expect(getControl('Shafts', 'heading')).toBeOnTheScreen();
  });
});

test('deleting the sample keeps a study that another line uses', async () => {
  const data = buildSampleData();
  const [study] = Object.values(data.studies);
  const line = buildLine([buildStudyStation(study)]);
  await renderApp({ ...data, lines: { ...data.lines, [line.id]: line } });
  await press('Lines', 'tab');
  await press('Gearbox assembly (sample)');

  await press('More actions');
  await press('Delete line');
  await press('Delete');

  expect(Object.keys((await readStoredState()).studies)).toEqual([study.id]);
});
