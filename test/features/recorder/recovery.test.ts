import { screen } from '@testing-library/react-native';
import {
  fireTouchEvent,
  getControl,
  killAndRelaunch,
  press,
  readStoredState,
  readStoredStudy,
  setAppState,
  touch,
} from '../../support/renderApp';
import {
  getInterruptionButton,
  listDurations,
  openRecorder,
} from '../../support/userFlows';

/** The monotonic clock stops while the phone sleeps. */
async function sleepInBackground({ clock }, durationMs) {
  await setAppState('background');
  clock.wallMs += durationMs;
  await setAppState('active');
}

describe.each([
  [
    'timeStudy',
    [['Start'], ['Next step'], ['Next step'], ['Next step']],
    [[2_000, 2_000, 2_000]],
  ],
  [
    'stepTimer',
    [['A', 'radio'], ['C', 'radio'], ['B', 'radio'], ['Next cycle']],
    [[2_000, 2_000, 2_000]],
  ],
  [
    'simple',
    [['Start'], ['Lap'], ['Lap'], ['Lap']],
    [[2_000], [2_000], [2_000]],
  ],
])('in mode %s', (mode, taps, expected) => {
  test.each([0, 1, 2])(
    'a process killed after tap %i loses nothing',
    async killIndex => {
      await openRecorder({ mode });

      for (const [index, [label, role]] of taps.entries()) {
        await touch(label, index === killIndex + 1 ? 500 : 2_000, role);
        if (index === killIndex) {
          await killAndRelaunch(1_500);
          await press('Keep timing');
        }
      }
      await killAndRelaunch();

      expect(listDurations(await readStoredStudy())).toEqual(expected);
    },
  );

  test('a stopped recording stays stopped after a restart', async () => {
    await openRecorder({ mode });
    await touch(taps[0][0], 0, taps[0][1]);
    await touch(mode === 'simple' ? 'Done' : 'Stop');

    await killAndRelaunch(60_000);

    expect(getControl('Studies', 'heading')).toBeOnTheScreen();
    expect((await readStoredState()).recording).toBeNull();
  });
});

describe('in a running step', () => {
  let platform;

  beforeEach(async () => {
    platform = await openRecorder();
    await touch('Start');
    platform.clock.advance(2_000);
  });

  test('the recorder says how long it was in the background', async () => {
    await sleepInBackground(platform, 180_000);

    expect(screen.getByText(/You were away for 3\smin$/)).toBeOnTheScreen();
  });

  test('a 3-minute sleep is counted', async () => {
    await sleepInBackground(platform, 180_000);

    await press('Keep timing');
    await touch('Next step');

    expect(listDurations(await readStoredStudy())).toEqual([[183_000]]);
  });

  test('starting a new cycle keeps the open one as incomplete, without the background time', async () => {
    await sleepInBackground(platform, 180_000);

    await press('Start a new cycle');
    await touch('Start');
    await touch('Next step');

    expect((await readStoredStudy()).cycles).toMatchObject([
      { complete: false, times: [{ durationMs: 2_000, flag: 'unfinished' }] },
      { times: [{ durationMs: 1_000, deleted: false }] },
    ]);
  });

  test.each([3_600_000, -3_600_000])(
    'a wall clock change of %i ms in the foreground changes no time',
    async changeMs => {
      platform.clock.wallMs += changeMs;

      await touch('Next step');

      expect(listDurations(await readStoredStudy())).toEqual([[3_000]]);
    },
  );

  test('a wall clock change in the foreground is not added to a later sleep', async () => {
    platform.clock.wallMs += 3_600_000;
    await sleepInBackground(platform, 10_000);

    await press('Keep timing');
    await touch('Next step');

    expect(listDurations(await readStoredStudy())).toEqual([[13_000]]);
  });

  test('time does not run backwards if the wall clock is set back in the background', async () => {
    await sleepInBackground(platform, -3_600_000);

    await press('Keep timing');
    await touch('Next step');

    expect(listDurations(await readStoredStudy())).toEqual([[3_000]]);
  });

  test('an interruption that was held when the process died continues', async () => {
    await fireTouchEvent(getInterruptionButton(), 'responderGrant');

    await killAndRelaunch(20_000);
    await press('Keep timing');
    await touch('Resume');

    expect((await readStoredStudy()).interruptions).toMatchObject([
      { durationMs: 21_000 },
    ]);
  });
});
