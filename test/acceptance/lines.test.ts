import { screen } from '@testing-library/react-native';
import { buildBuffer, buildMachine } from '../support/builders';
import {
  getControl,
  getFigure,
  press,
  pressAndWait,
  typeText,
} from '../support/renderApp';
import { addFailure, openLine } from '../support/userFlows';

async function addMachine(name, cycleTime, parallelCount) {
  await press('Add station');
  await press('Machine with known time');
  await typeText('Name', name);
  await typeText('Cycle time', cycleTime);
  await typeText('Parallel count', parallelCount);
  await press('Save');
}

test('7: 30 s and two parallel 60 s stations tie at 30 s and make 120 parts an hour', async () => {
  await openLine([]);
  await addMachine('Saw', '30', '1');
  await addMachine('Mill', '60', '2');
  await press('Analysis');

  expect(screen.getByText('Bottlenecks: Saw, Mill')).toBeOnTheScreen();
  expect(getFigure('Line cycle time')).toBe('30.00 s');
  expect(getFigure('Output')).toBe('120.0 parts/h');
});

test('8: a stop of 5 min every 50 parts makes a 60 s station 66 s', async () => {
  await openLine([buildMachine(60_000, { name: 'Mill' })]);
  await press('Mill');
  await press('Add planned stop');
  await typeText('Duration', '5');
  await typeText('After every', '50');
  await press('Save');
  await press('Save');

  expect(getControl('Mill')).toHaveAccessibleName(/66\.00\ss$/);
});

test.each([
  [0, '0'],
  [20, '20'],
])(
  '9: in a failure of station 2, a buffer of %i saves %s parts',
  async (capacity, expected) => {
    await openLine([
      buildMachine(60_000, { name: 'Saw' }),
      buildBuffer(capacity),
      buildMachine(30_000, { name: 'Mill' }),
    ]);
    await press('Simulate');
    await addFailure('Mill', '4', '30');
    await pressAndWait('Run');

    expect(getFigure('saved')).toBe(expected);
  },
);
