import { screen, within } from '@testing-library/react-native';
import { buildStudy, SKIPPED } from '../../support/builders';
import {
  getControl,
  getFigure,
  press,
  readStoredStudy,
  typeText,
} from '../../support/renderApp';
import { openResults } from '../../support/userFlows';

async function openCycles(cyclesMs) {
  await openResults(buildStudy({ cyclesMs }));
  await press('Cycles', 'tab');
}

test('the six statistics of the cycle totals are shown', async () => {
  await openResults(
    buildStudy({
      cyclesMs: [
        [1_000, 1_000],
        [1_000, 2_000],
        [3_000, 4_000],
      ],
    }),
  );

  expect(
    ['Sum', 'Mean', 'Median', 'Min', 'Max', 'Spread'].map(getFigure),
  ).toEqual(['12.00', '4.00', '3.00', '2.00', '7.00', '5.00']);
});

test('a tap on a step shows its statistics', async () => {
  await openResults(
    buildStudy({
      cyclesMs: [
        [1_000, 9_000],
        [4_000, 9_000],
      ],
    }),
  );

  await press('A');

  expect(screen.getByLabelText('Sum: 5.00')).toBeOnTheScreen();
});

test('a step that is not in every cycle says what it adds', async () => {
  await openResults(
    buildStudy({
      cyclesMs: [[10_000, 30_000], ...Array(9).fill([10_000, SKIPPED])],
    }),
  );

  expect(
    screen.getByText(/In 1 of 10 cycles, so it adds 3\.00\ss/),
  ).toBeOnTheScreen();
});

test('an undefined real cycle time names the step without a time', async () => {
  await openResults(buildStudy({ cyclesMs: [[1_000, null]] }));

  expect(getFigure('Real cycle time')).toBe('–');
  expect(screen.getByText(/No time counts for: B\./)).toBeOnTheScreen();
});

test('IQR with fewer than four values has a note', async () => {
  await openResults(buildStudy({ cyclesMs: [[1_000]] }));

  await press('IQR', 'radio');

  expect(
    screen.getByText('IQR needs at least 4 values. The mean is used for: A.'),
  ).toBeOnTheScreen();
});

test('an outlier is marked in the table', async () => {
  await openCycles([[10_000], [11_000], [12_000], [13_000], [50_000]]);

  expect(getControl(/outlier$/)).toHaveAccessibleName(
    'Cycle 5 · A · 50.00 · outlier',
  );
});

test('a time that is edited twice keeps its measured value', async () => {
  await openCycles([[10_000]]);

  for (const text of ['12,5', '1:05']) {
    await press('Cycle 1 · A');
    await typeText('Time', text);
    await press('Save');
  }

  expect((await readStoredStudy()).cycles[0].times[0]).toMatchObject({
    durationMs: 65_000,
    measuredMs: 10_000,
  });
});

test('a correction typed into a deleted time counts', async () => {
  await openCycles([[10_000], [null]]);

  await press('Cycle 2 · A');
  await typeText('Time', '20');
  await press('Save');

  expect(getFigure('Real cycle time')).toBe('15.00 s');
});

test('an ambiguous time is refused with both readings', async () => {
  await openCycles([[10_000]]);
  await press('Cycle 1 · A');

  await typeText('Time', '1,200');
  await press('Save');

  expect(
    screen.getByText('1,200 is ambiguous. Type 1200 or 1.200.'),
  ).toBeOnTheScreen();
});

test('a deleted time stays visible, struck through', async () => {
  await openCycles([[10_000], [20_000]]);

  await press('Cycle 2 · A');
  await press('Delete time');

  expect(within(getControl('Cycle 2 · A')).getByText('20.00')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('a restored cycle counts again', async () => {
  await openCycles([[10_000], [20_000]]);
  await press('Cycle 2 · Total 20.00');
  await press('Delete cycle');

  await press('Cycle 2 · deleted');
  await press('Restore cycle');

  expect(getFigure('Real cycle time')).toBe('15.00 s');
});

test.each([
  ['within the limit is saved', 'Bin empty', 'Bin empty'],
  [
    'over the limit is refused',
    'x'.repeat(201),
    'A note can have at most 200 characters.',
  ],
])('an interruption’s note %s', async (_, note, expected) => {
  await openResults(
    buildStudy({
      cyclesMs: [[1_000]],
      interruptions: [
        {
          id: 'interrupt1',
          cycleId: null,
          startMs: 0,
          durationMs: 5_000,
          note: '',
        },
      ],
    }),
  );
  await press('Interruptions 1', 'tab');
  await press('Special time');

  await typeText('Note', note);
  await press('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a wider target accuracy makes the cycles enough', async () => {
  await openResults(
    buildStudy({ cyclesMs: [[4_800], [4_200], [4_800], [4_800], [4_200]] }),
  );

  await press('6 more cycles');
  await typeText('Target accuracy', '10 %');
  await press('Save');

  expect(getControl('Enough cycles')).toBeOnTheScreen();
});

test('the observer and notes are stored', async () => {
  await openResults(buildStudy());
  await press('More actions');
  await press('Observer and notes');

  await typeText('Observer', 'A. Keller');
  await typeText('Notes', 'Night shift');
  await press('Save');

  expect(await readStoredStudy()).toMatchObject({
    observer: 'A. Keller',
    notes: 'Night shift',
  });
});

test.each([
  ['timeStudy', 'A'],
  ['simple', 'Assembly'],
])(
  '60 s in mode %s, rated 115 %% with 10 %% allowance, give 75.9 s',
  async (mode, stepName) => {
    await openResults(buildStudy({ mode, cyclesMs: [[60_000]] }));
    await press('Standard time');

    await press(stepName);
    await typeText('Performance rating', '115');
    await press('Save');
    await press('Allowances and parts');
    await typeText('Personal allowance', '10');
    await press('Save');

    expect(
      ['Real cycle time', 'Basic time', 'Standard time', 'Output'].map(
        getFigure,
      ),
    ).toEqual(['60.00 s', '69.00 s', '75.90 s', '47.4 parts/h']);
  },
);
