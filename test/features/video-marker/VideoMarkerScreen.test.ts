import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  getControl,
  killAndRelaunch,
  press,
  readStoredStudy,
  touch,
} from '../../support/renderApp';
import { listDurations, openRecorder } from '../../support/userFlows';

let platform;

async function markAfterSeconds(label, seconds) {
  for (let count = 0; count < seconds; count += 1) {
    await press('+1 s');
  }
  await touch(label);
}

async function reopenMarker() {
  await press('Actions for Assembly');
  await press('Mark the video');
}

beforeEach(async () => {
  platform = await openRecorder({ mode: 'video', stepNames: ['A', 'B'] });
});

describe('choosing a video', () => {
  test('moves the temporary file into the documents directory', async () => {
    await press('Choose video');

    expect([...platform.files.contents.keys()]).toEqual([
      `/documents/${(await readStoredStudy()).videoUri}`,
    ]);
  });

  test('cancelling changes nothing', async () => {
    platform.video.pickStatus = 'cancelled';

    await press('Choose video');

    expect(screen.getByText('No video yet')).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    platform.video.pickStatus = 'denied';

    await press('Choose video');
    await press('Open system settings');

    expect(platform.video.hasOpenedSettings).toBe(true);
  });

  test('a failed copy is reported', async () => {
    jest
      .spyOn(platform.files, 'moveFile')
      .mockRejectedValue(new Error('Simulated full disk.'));

    await press('Choose video');

    expect(screen.getByText('The video could not be copied')).toBeOnTheScreen();
  });

  test('without readable frame times it steps at 30 fps and says so', async () => {
    platform.video.indexStatus = 'unreadable';

    await press('Choose video');
    await press('Next frame');

    expect(screen.getByText(/30 fps assumed/)).toBeOnTheScreen();
    expect(screen.getByText('00:00.033 · frame 1')).toBeOnTheScreen();
  });
});

describe('with the start marked at 1 s', () => {
  beforeEach(async () => {
    await press('Choose video');
    await markAfterSeconds('Mark start', 1);
  });

  test('each mark is saved at once', async () => {
    await markAfterSeconds('Mark step end', 2);
    await markAfterSeconds('Mark step end', 3);

    await killAndRelaunch();

    expect(listDurations(await readStoredStudy())).toEqual([[2_000, 3_000]]);
  });

  test('an interruption between two frames is excluded', async () => {
    await markAfterSeconds('Special time', 1);
    await markAfterSeconds('End special time', 3);
    await markAfterSeconds('Mark step end', 1);

    expect(listDurations(await readStoredStudy())).toEqual([[2_000]]);
  });

  test('a mark before the previous one is refused with the reason', async () => {
    await press('Previous frame');

    await touch('Mark step end');

    expect(
      screen.getByText('Go past the last mark at 00:01.000.'),
    ).toBeOnTheScreen();
  });

  test('a mark during playback takes the player’s position, snapped to its frame', async () => {
    await press('Play');
    platform.video.positionMs = 3_030;

    await touch('Mark step end');

    expect(listDurations(await readStoredStudy())).toEqual([[2_000]]);
  });

  test('the player gets the chosen speed', async () => {
    await press('0.25×', 'radio');
    await press('Play');

    expect(platform.video.playerProps).toMatchObject({
      isPlaying: true,
      rate: 0.25,
    });
  });

  test('holding a frame button repeats it', async () => {
    await act(async () => fireEvent(getControl('Next frame'), 'longPress'));
    await advanceTimers(80);
    await advanceTimers(80);

    expect(screen.getByText('00:01.080 · frame 27')).toBeOnTheScreen();
  });

  test('two presses of undo 200 ms apart remove one mark and show its frame', async () => {
    await markAfterSeconds('Mark step end', 1);
    await markAfterSeconds('Mark step end', 1);
    await press('+1 s');

    await touch('Undo');
    await touch('Undo', 200);

    expect(listDurations(await readStoredStudy())).toEqual([[1_000]]);
    expect(platform.video.positionMs).toBe(3_000);
  });

  test('the marker resumes at the frame where it was left', async () => {
    await press('Next frame');
    await press('Back');

    await reopenMarker();

    expect(screen.getByText('00:01.040 · frame 26')).toBeOnTheScreen();
  });

  test('a missing file can be chosen again with its marks kept', async () => {
    await markAfterSeconds('Mark step end', 2);
    await press('Back');
    platform.files.contents.clear();
    await reopenMarker();
    expect(screen.getByText('The video file is missing')).toBeOnTheScreen();

    await press('Choose video');
    await markAfterSeconds('Mark step end', 1);

    expect(listDurations(await readStoredStudy())).toEqual([[2_000, 1_000]]);
  });

  test('moving a mark from the results changes both adjacent times', async () => {
    await markAfterSeconds('Mark step end', 2);
    await markAfterSeconds('Mark step end', 2);
    await press('Done');
    await press('Cycles', 'tab');
    await press('Cycle 1 · A');
    await press('Show in the video');

    await press('Next frame');
    await press('Move mark to this frame');

    expect(listDurations(await readStoredStudy())).toEqual([[2_040, 1_960]]);
  });

  test('the file is deleted with the last revision that uses it', async () => {
    await markAfterSeconds('Mark step end', 1);
    await press('Done');
    await press('New revision');
    const fileCounts = [];

    for (const label of ['Delete this revision', 'Delete study']) {
      await press('More actions');
      await press(label);
      await press('Delete');
      fileCounts.push(platform.files.contents.size);
    }

    expect(fileCounts).toEqual([1, 0]);
  });
});
