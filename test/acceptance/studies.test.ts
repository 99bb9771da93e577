import { screen } from '@testing-library/react-native';
import { buildStudy } from '../support/builders';
import {
  advanceTimers,
  getControl,
  getFigure,
  press,
  renderApp,
  touch,
  typeText,
} from '../support/renderApp';
import {
  holdInterruption,
  openRecorder,
  openResults,
} from '../support/userFlows';

test('1: a fresh install shows the empty state and has no data', async () => {
  const platform = await renderApp();
  await advanceTimers(1_000);

  expect(screen.getByText('No studies yet')).toBeOnTheScreen();
  expect(getControl('New study')).toBeOnTheScreen();
  expect(platform.store.rows.size).toBe(0);
});

test('2: three taps on the typed steps A, B and C reach step A of cycle 2', async () => {
  await renderApp();
  await press('New study');
  await typeText('Name', 'Assembly');
  await press('Text', 'radio');
  await typeText('One step per line', 'A\nB\nC');
  await press('Save');

  await touch('Start');
  expect(getControl('A', 'heading')).toHaveStyle({ fontSize: 36 });
  await touch('Next step');
  await touch('Next step');
  await touch('Next step');

  expect(getControl('Cycle 2', 'heading')).toBeOnTheScreen();
  expect(getControl('A', 'heading')).toBeOnTheScreen();
});

test('3: an interruption of 10 s is excluded from its step and listed', async () => {
  const platform = await openRecorder();
  await touch('Start');
  await touch('Next step');
  platform.clock.advance(2_000);
  await holdInterruption(platform, 10_000);
  await touch('Next step', 3_000);
  await touch('Stop');

  expect(getControl('B · 5.00')).toBeOnTheScreen();
  await press('Interruptions 1', 'tab');
  expect(getControl('Cycle 1 · B · Add a note · 10.00 s')).toBeOnTheScreen();
});

test.each([
  ['IQR', '11.50 s'],
  ['Mean', '19.20 s'],
])('4: 10, 11, 12, 13 and 50 s by %s give %s', async (method, expected) => {
  await openResults(
    buildStudy({
      cyclesMs: [[10_000], [11_000], [12_000], [13_000], [50_000]],
    }),
  );
  await press(method, 'radio');

  expect(getFigure('Real cycle time')).toBe(expected);
});

test.each([
  ['HM', '10.00 HM'],
  ['TMU', '166.67 TMU'],
])('5: 6 s in %s shows as %s', async (unit, expected) => {
  await openResults(buildStudy({ cyclesMs: [[6_000]] }));
  await press('Time unit');
  await press(unit, 'radio');

  expect(getFigure('Real cycle time')).toBe(expected);
});

test('6: deleting cycle 2 recomputes the statistics without it', async () => {
  await openResults(buildStudy({ cyclesMs: [[10_000], [40_000], [12_000]] }));
  await press('Cycles', 'tab');
  await press('Cycle 2 · Total 40.00');
  await press('Delete cycle');
  await press('Steps', 'tab');

  expect(getFigure('Real cycle time')).toBe('11.00 s');
  expect(getFigure('Max')).toBe('12.00');
});
