import { screen } from '@testing-library/react-native';
import { buildRevision, buildStudy } from '../../support/builders';
import {
  getControl,
  getFigure,
  press,
  readStoredState,
} from '../../support/renderApp';
import { openResults } from '../../support/userFlows';

beforeEach(() => {
  const first = buildStudy({ cyclesMs: [[10_000, 30_000]] });
  const second = buildRevision(first, { cyclesMs: [[10_000, 10_000]] });
  const third = buildRevision(first, {
    revision: 3,
    steps: [
      { ...first.steps[0], name: 'Renamed' },
      { id: 'added-step', name: 'C' },
    ],
    cyclesMs: [[8_000, 7_000]],
  });
  return openResults(third, { studies: [first, second, third] });
});

test('a new revision opens without times', async () => {
  await press('New revision');

  expect(screen.getByText('Rev. 4 · 0 cycles')).toBeOnTheScreen();
});

test('an earlier revision can be opened', async () => {
  await press('More actions');
  await press('Revisions');
  await press('Rev. 1', 'radio');

  expect(getFigure('Real cycle time')).toBe('40.00 s');
});

test('deleting the first revision keeps the others together', async () => {
  await press('More actions');
  await press('Revisions');
  await press('Delete Rev. 1');
  await press('Delete');

  const [second, third] = Object.values((await readStoredState()).studies);
  expect([second.parentStudyId, third.parentStudyId]).toEqual([
    null,
    second.id,
  ]);
});

test.each([
  ['a renamed step by its id', 'Renamed · 10.00 → 8.00 · −2.00 · −20.0 %'],
  ['an added step', 'C · – → 7.00 · +7.00 · Added'],
  ['a removed step', 'B · 10.00 → – · −10.00 · Removed'],
  ['the total', 'Difference: −5.00 s −25.0 %'],
])('the comparison shows %s', async (_, expected) => {
  await press('Compare');

  expect(getControl(expected, 'group')).toBeOnTheScreen();
});

test('any two revisions can be compared', async () => {
  await press('Compare');
  await press('Before');
  await press('Rev. 1', 'radio');

  expect(getFigure('Difference')).toBe('−25.00 s −62.5 %');
});
