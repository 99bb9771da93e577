import { screen } from '@testing-library/react-native';
import {
  buildData,
  buildLine,
  buildRevision,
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

test('a card shows the mode, the cycle count and the real cycle time in the default unit', async () => {
  await renderApp(
    buildData({
      studies: [
        buildStudy({ station: 'OP 10', cyclesMs: Array(5).fill([6_000]) }),
      ],
      settings: { unit: 'hm' },
    }),
  );

  expect(
    getControl(
      'Assembly · OP 10 · Time study · 5 cycles · 4 Jan 2027 · 10.00 HM',
    ),
  ).toBeOnTheScreen();
});

test('a card says when its study needs more cycles', async () => {
  await renderApp(
    buildData({ studies: [buildStudy({ cyclesMs: [[6_000], [9_000]] })] }),
  );

  expect(screen.getByText('2 cycles · needs more')).toBeOnTheScreen();
});

test('all revisions share the card of the latest', async () => {
  const study = buildStudy();
  await renderApp(buildData({ studies: [study, buildRevision(study)] }));

  expect(getControl('Assembly')).toHaveAccessibleName(/Rev\. 2/);
});

describe('with two studies', () => {
  beforeEach(() =>
    renderApp(
      buildData({
        studies: [
          buildStudy({ name: 'Gehäuse schließen' }),
          buildStudy({ name: 'Pack', mode: 'video' }),
        ],
      }),
    ),
  );

  test('search ignores case and accents', async () => {
    await typeText('Search by name', ' GEHAUSE schliess');

    expect(getControl('Gehäuse schließen')).toBeOnTheScreen();
    expect(queryControl('Pack')).toBeNull();
  });

  test('a search without a match says so', async () => {
    await typeText('Search by name', 'xyz');

    expect(screen.getByText('No matching study')).toBeOnTheScreen();
  });

  test('the mode filter hides the other modes', async () => {
    await press('Video', 'radio');

    expect(getControl('Pack')).toBeOnTheScreen();
    expect(queryControl('Gehäuse schließen')).toBeNull();
  });
});

describe('deleting a study that a line uses', () => {
  const study = buildStudy({ cyclesMs: [[1_000]] });
  const line = buildLine([buildStudyStation(study)]);

  beforeEach(async () => {
    await renderApp(buildData({ studies: [study], lines: [line] }));
    await press('Actions for Assembly');
    await press('Delete study');
  });

  test('names the line', () => {
    expect(screen.getByText(/Used in: Line 1/)).toBeOnTheScreen();
  });

  test('leaves a placeholder', async () => {
    await press('Delete');

    expect((await readStoredState()).lines[line.id].stations).toMatchObject([
      { name: 'Assembly', studyId: null },
    ]);
  });
});
