import { screen } from '@testing-library/react-native';
import { METHODS } from '../../../src/domain/statistics/methods';
import {
  buildSampleData,
  buildStudy,
  buildStudyStation,
} from '../../support/builders';
import {
  getControl,
  getFigure,
  press,
  pressAndWait,
  readStoredState,
  renderApp,
  typeText,
} from '../../support/renderApp';
import { openLine } from '../../support/userFlows';

describe('a line of 40 s and 10 s', () => {
  const studies = [
    buildStudy({ name: 'Press', cyclesMs: [[25_000, 15_000]] }),
    buildStudy({ name: 'Pack', stepNames: ['C'], cyclesMs: [[10_000]] }),
  ];

  beforeEach(async () => {
    await openLine(
      studies.map(study => buildStudyStation(study)),
      { studies },
    );
    await press('Analysis');
    await press('Rebalance');
  });

  test('find best shows the figures before and after, and the move', async () => {
    await press('Find best');

    expect(['Cycle time', 'Output', 'Balance'].map(getFigure)).toEqual([
      '25.00 s was 40.00',
      '144.0 /h was 90.0',
      '100.0 % was 62.5',
    ]);
    expect(getControl('B · Press → Pack')).toBeOnTheScreen();
  });

  test('a step can be moved by hand', async () => {
    await press('Press');
    await press('A');
    await press('Pack', 'radio');

    expect(getFigure('Cycle time')).toBe('35.00 s was 40.00');
  });

  test('a move can be undone', async () => {
    await press('Find best');

    await press('Undo the move of B');

    expect(getFigure('Cycle time')).toBe('40.00 s was 40.00');
  });

  test('find best says when a lock prevents any gain', async () => {
    await press('Press');
    await press('B');
    await press('Lock to its station');

    await press('Find best');

    expect(
      screen.getByText(/^The locked steps prevent a faster line/),
    ).toBeOnTheScreen();
  });

  test('saving a proposal changes no measurement', async () => {
    await press('Find best');
    await press('Save proposal');

    expect(Object.values((await readStoredState()).studies)).toEqual(studies);
  });

  test('leaving an unsaved proposal asks first', async () => {
    await press('Find best');
    await press('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a saved proposal can be simulated', async () => {
    await press('Find best');
    await press('Save proposal');

    await press('Simulate');
    await pressAndWait('Run');

    expect(getFigure('produced')).toBe('1,151');
  });

  test('a saved proposal says when its study has changed', async () => {
    await press('Find best');
    await press('Save proposal');
    for (let count = 0; count < 3; count += 1) {
      await press('Back');
    }
    await press('Studies', 'tab');
    await press('Pack');
    await press('Cycles', 'tab');
    await press('Cycle 1 · C');
    await typeText('Time', '12');
    await press('Save');
    await press('Back');

    await press('Lines', 'tab');
    await press('Line 1');
    await press('Analysis');
    await press('Rebalance');

    expect(
      screen.getByText(/have changed since this proposal was saved/),
    ).toBeOnTheScreen();
  });
});

test.each(METHODS)(
  'by the method %s the sample misses its takt and meets it after find best',
  async method => {
    const data = buildSampleData();
    await renderApp({ ...data, settings: { ...data.settings, method } });
    await press('Lines', 'tab');
    await press('Gearbox assembly (sample)');
    await press('Analysis');
    await press('Rebalance');
    expect(screen.getByText('Misses takt')).toBeOnTheScreen();

    await press('Find best');

    expect(screen.getByText('Meets takt')).toBeOnTheScreen();
  },
);
