import { screen } from '@testing-library/react-native';
import {
  buildMachine,
  buildStudy,
  buildStudyStation,
} from '../../support/builders';
import { getFigure, press, typeText } from '../../support/renderApp';
import { openLine } from '../../support/userFlows';

async function openStudyAnalysis(studyFields) {
  const study = buildStudy(studyFields);
  await openLine([buildStudyStation(study)], { studies: [study] });
  await press('Analysis');
}

test('an empty line shows "Add a station"', async () => {
  await openLine([]);

  await press('Analysis');

  expect(screen.getByText('Line analysis')).toBeOnTheScreen();
  expect(screen.getByText('Add a station')).toBeOnTheScreen();
});

test('a line with an invalid station shows what to fix in place of figures', async () => {
  await openLine([
    buildMachine(30_000),
    buildStudyStation({ id: null, name: 'Press' }),
  ]);

  await press('Analysis');

  expect(screen.getByText(/^Press: the study was deleted/)).toBeOnTheScreen();
  expect(screen.queryByText('Line cycle time')).toBeNull();
});

test('a tap on a bar shows its steps', async () => {
  await openStudyAnalysis({ cyclesMs: [[10_000, 20_000]] });

  await press('Assembly · 30.00 s');

  expect([getFigure('A'), getFigure('B')]).toEqual(['10.00 s', '20.00 s']);
});

test('a station says when it uses a standard time that differs from the real cycle time', async () => {
  await openStudyAnalysis({
    cyclesMs: [[10_000]],
    allowancePercents: { rest: 10 },
  });

  await press('Assembly · 11.00 s');

  expect(
    screen.getByText(
      /standard time of 11\.00 s per part, not the real cycle time of 10\.00 s/,
    ),
  ).toBeOnTheScreen();
});

test('the method switch recalculates the line', async () => {
  await openStudyAnalysis({ cyclesMs: [[10_000], [11_000], [60_000]] });

  await press('Median', 'radio');

  expect(getFigure('Line cycle time')).toBe('11.00 s');
});

test('with a takt, each station over it says by how much', async () => {
  await openLine([
    buildMachine(60_000, { name: 'Saw' }),
    buildMachine(55_000, { name: 'Mill' }),
  ]);
  await press('Analysis');

  await press('Set a takt');
  await typeText('Demand per shift', '500');
  await typeText('Available time per shift', '430');
  await press('Save');

  expect(['Takt', 'Saw', 'Mill'].map(getFigure)).toEqual([
    '51.60 s',
    '+8.40 s',
    '+3.40 s',
  ]);
});
