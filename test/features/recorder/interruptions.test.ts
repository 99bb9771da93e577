import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { createId } from '../../../src/store/createId';
import {
  fireTouchEvent,
  getControl,
  readStoredStudy,
  touch,
} from '../../support/renderApp';
import {
  getInterruptionButton,
  holdInterruption,
  openRecorder,
} from '../../support/userFlows';

async function readInterruptionDurations() {
  return (await readStoredStudy()).interruptions.map(
    interruption => interruption.durationMs,
  );
}

describe('in a running step', () => {
  let platform;

  async function slideToLock() {
    await fireTouchEvent(getInterruptionButton(), 'responderGrant');
    await fireTouchEvent(getInterruptionButton(), 'responderMove', {
      pageY: 400,
    });
    await fireTouchEvent(getInterruptionButton(), 'responderRelease');
  }

  beforeEach(async () => {
    platform = await openRecorder();
    await touch('Start');
    platform.clock.advance(1_000);
  });

  test('the next step button does nothing during a hold', async () => {
    await fireTouchEvent(getInterruptionButton(), 'responderGrant');

    await touch('Next step');

    expect(getControl('A', 'heading')).toBeOnTheScreen();
  });

  test('an interruption ends when the system takes the touch', async () => {
    await fireTouchEvent(getInterruptionButton(), 'responderGrant');
    platform.clock.advance(3_000);

    await fireTouchEvent(getInterruptionButton(), 'responderTerminate');

    expect(await readInterruptionDurations()).toEqual([3_000]);
  });

  test('a finger that bounces and then holds gives one interruption', async () => {
    await holdInterruption(platform, 50);
    platform.clock.advance(150);

    await holdInterruption(platform, 4_800);

    expect(await readInterruptionDurations()).toEqual([5_000]);
  });

  test('a locked interruption lasts until a tap, whose bounce starts no other', async () => {
    await slideToLock();

    await touch('Hold for special time', 60_000, 'switch');
    platform.clock.advance(200);
    await holdInterruption(platform, 50);

    expect(await readInterruptionDurations()).toEqual([60_000]);
  });

  test('the next step button only resumes a locked interruption', async () => {
    await slideToLock();

    await touch('Resume', 60_000);

    expect(getControl('A', 'heading')).toBeOnTheScreen();
    expect(await readInterruptionDurations()).toEqual([60_000]);
  });

  test('a screen reader toggles the interruption', async () => {
    await fireTouchEvent(getInterruptionButton(), 'accessibilityAction');
    platform.clock.advance(8_000);

    await fireTouchEvent(getInterruptionButton(), 'accessibilityAction');

    expect(await readInterruptionDurations()).toEqual([8_000]);
  });
});

test('the 501st interruption is refused and the limit is named', async () => {
  await openRecorder({
    interruptions: range(500).map(startMs => ({
      id: createId(),
      cycleId: null,
      startMs,
      durationMs: 1,
      note: '',
    })),
  });

  await touch('Start');

  expect(getInterruptionButton()).toBeDisabled();
  expect(
    screen.getByText('A study can hold at most 500 interruptions.'),
  ).toBeOnTheScreen();
});
