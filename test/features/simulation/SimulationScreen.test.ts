import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { simulateLine } from '../../../src/domain/simulation/simulateLine';
import {
  buildData,
  buildLine,
  buildLineAnalysis,
  buildMachine,
  CREATED_AT,
} from '../../support/builders';
import { finishTask } from '../../support/finishTask';
import {
  getFigure,
  press,
  pressAndWait,
  queryControl,
  readStoredState,
  renderApp,
  typeText,
} from '../../support/renderApp';
import { addFailure, openLine } from '../../support/userFlows';

async function setCustomPeriod(text) {
  await press('Custom', 'radio');
  await typeText('Period, 0.1 to 720 hours', text);
}

describe('a line of 60 s and 30 s', () => {
  beforeEach(async () => {
    await openLine([
      buildMachine(60_000, { name: 'Saw' }),
      buildMachine(30_000, { name: 'Mill' }),
    ]);
    await press('Simulate');
  });

  test('a custom period takes a decimal comma', async () => {
    await setCustomPeriod('0,5');
    await pressAndWait('Run');

    expect(getFigure('produced')).toBe('29');
  });

  test('a period over 720 hours is refused', async () => {
    await setCustomPeriod('721');

    expect(
      screen.getByText('Enter a value from 6 min to 720 h.'),
    ).toBeOnTheScreen();
  });

  test('a failure that starts outside the period gets an inline error', async () => {
    await addFailure('Mill', '8', '30');

    expect(
      screen.getByText('The failure must start within the period.'),
    ).toBeOnTheScreen();
  });

  test('shortening the period past a failure prevents the run', async () => {
    await addFailure('Mill', '4', '30');
    await setCustomPeriod('2');

    await pressAndWait('Run');

    expect(
      screen.getByText('The failure must start within the period.'),
    ).toBeOnTheScreen();
    expect((await readStoredState()).simRuns).toEqual({});
  });

  test('a failure can be edited', async () => {
    await addFailure('Mill', '4', '30');

    await press('Mill fails');
    await typeText('Duration', '60');
    await press('Save');
    await pressAndWait('Run');

    expect(getFigure('lost')).toBe('60');
  });

  test('leaving with a failure that was never run asks first', async () => {
    await addFailure('Mill', '4', '30');

    await press('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a failure can be removed', async () => {
    await addFailure('Mill', '4', '30');

    await press('Remove: Mill fails');

    expect(queryControl('Mill fails')).toBeNull();
  });

  test('the result says why nothing was saved', async () => {
    await addFailure('Mill', '4', '30');
    await pressAndWait('Run');

    expect(
      screen.getByText(
        /would have made 479 parts\. Nothing was saved: the line has no buffer/,
      ),
    ).toBeOnTheScreen();
  });

  test('a station shows the share and the time of each state', async () => {
    await addFailure('Mill', '4', '30');
    await pressAndWait('Run');

    await press('Saw');

    expect(['Working', 'Blocked', 'Failed'].map(getFigure)).toEqual([
      '93.8 % · 7 h 30 min',
      '6.3 % · 30 min',
      '0.0 % · 0 s',
    ]);
  });

  test('a cancelled run is not stored', async () => {
    await press('Run');

    await pressAndWait('Cancel');

    expect((await readStoredState()).simRuns).toEqual({});
  });

  test('a stored run can be reopened', async () => {
    await pressAndWait('Run');
    await press('24 h', 'radio');
    await pressAndWait('Run');

    await press('Simulation runs');
    await press('479 parts');

    expect(getFigure('produced')).toBe('479');
  });

  test('a stored run can be deleted', async () => {
    await pressAndWait('Run');

    await press('Simulation runs');
    await press(/^Delete the run of/);
    await press('Delete');

    expect((await readStoredState()).simRuns).toEqual({});
  });

  describe('a run whose station was deleted', () => {
    beforeEach(async () => {
      await pressAndWait('Run');
      await press('Back');
      await press('Mill');
      await press('Delete station');
      await press('Delete');
      await press('Simulate');
    });

    test('stays readable', () => {
      expect(screen.getByText('Mill')).toBeOnTheScreen();
    });

    test('says that the line has changed', () => {
      expect(
        screen.getByText(/^The line has changed since this run/),
      ).toBeOnTheScreen();
    });
  });
});

describe('a stored run with 100 failures', () => {
  async function openStoredRun(getStations) {
    const machine = buildMachine(60_000);
    const line = buildLine(getStations(machine));
    const scenario = {
      periodH: 8,
      failures: Array(100).fill({
        stationId: machine.id,
        startH: 1,
        durationMin: 10,
      }),
    };
    const result = finishTask(
      simulateLine(buildLineAnalysis([machine]), scenario),
    );
    const run = {
      ...scenario,
      id: 'stored-run',
      lineId: line.id,
      createdAt: CREATED_AT,
      method: 'mean',
      usesProposal: false,
      lineChecksum: '0',
      result,
    };
    await renderApp(buildData({ lines: [line], simRuns: [run] }));
    await press('Lines', 'tab');
    await press(line.name);
    await press('Simulate');
  }

  test('takes no further failure and names the limit', async () => {
    await openStoredRun(machine => [machine]);

    expect(
      screen.getByText('A simulation can have at most 100 failures.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Add failure')).toBeDisabled();
  });

  test('stays readable when the line can no longer be simulated', async () => {
    await openStoredRun(() => []);

    expect(getFigure('produced')).toBe('470');
  });
});

test('a run of over 200 million parts × stations is refused and the limit is named', async () => {
  await openLine(range(8).map(() => buildMachine(100)));
  await press('Simulate');
  await setCustomPeriod('720');

  await press('Run');

  expect(screen.getByText(/at most 200,000,000/)).toBeOnTheScreen();
});
