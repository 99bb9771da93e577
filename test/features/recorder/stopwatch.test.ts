import {
  getFigure,
  killAndRelaunch,
  press,
  readStoredStudy,
  touch,
} from '../../support/renderApp';
import { listDurations, openRecorder } from '../../support/userFlows';

async function startStopwatch(cyclesMs) {
  await openRecorder({ mode: 'simple', cyclesMs });
  await touch('Start');
}

test('laps are listed', async () => {
  await startStopwatch();

  await touch('Lap', 4_000);
  await touch('Lap', 6_500);

  expect([getFigure('Lap 1'), getFigure('Lap 2')]).toEqual([
    '4.00 s',
    '6.50 s',
  ]);
});

test('a pause is excluded from its lap, also across a restart', async () => {
  await startStopwatch();
  await touch('Stop', 2_000);

  await killAndRelaunch(60_000);
  await touch('Start');
  await touch('Lap', 3_000);

  expect(listDurations(await readStoredStudy())).toEqual([[5_000]]);
});

test('the only lap counts on leaving, up to its pause', async () => {
  await startStopwatch();
  await touch('Stop', 7_000);

  await touch('Done', 30_000);

  expect(getFigure('Real cycle time')).toBe('7.00 s');
});

test('a later running lap is stored as unfinished on leaving', async () => {
  await startStopwatch();
  await touch('Lap');

  await touch('Done');

  expect((await readStoredStudy()).cycles[1]).toMatchObject({
    complete: false,
    times: [{ flag: 'unfinished', deleted: true }],
  });
});

test('reset, once confirmed, removes only the laps of this recording', async () => {
  await startStopwatch([[9_000]]);
  await touch('Lap');

  await touch('Reset');
  await press('Reset');

  expect(listDurations(await readStoredStudy())).toEqual([[9_000]]);
});
