import { readFileSync } from 'node:fs';
import { createFrameIndex } from '../../../src/platform/native/nativeFrameIndex';
import expectedFrameTimes from '../../fixtures/videos/frameTimes.json';
import { findText, press } from '../../support/renderApp';
import { openRecorder } from '../../support/userFlows';

function readClip(fileName) {
  return readFileSync(`test/fixtures/videos/${fileName}`);
}

/** Uses the phone's frame index on real bytes. Only the player is a fake. */
async function chooseVideo(pickedBytes, isPlayable = true) {
  const { video, files } = await openRecorder({ mode: 'video' });
  Object.assign(video, createFrameIndex(files), { pickedBytes, isPlayable });
  await press('Choose video');
  return video;
}

test.each(Object.entries(expectedFrameTimes))(
  'frame stepping in %s matches ffprobe',
  async (fileName, expectedTimesMs) => {
    const video = await chooseVideo(readClip(fileName));
    await findText('Mark start');
    const timesMs = [];

    while (timesMs.at(-1) !== video.positionMs) {
      timesMs.push(video.positionMs);
      await press('Next frame');
    }

    expect(timesMs).toEqual(
      expectedTimesMs.map(timeMs => expect.closeTo(timeMs, 2)),
    );
  },
);

test.each([
  ['an empty file', Buffer.alloc(0), false],
  ['a text file', Buffer.from('This is not a video.'), false],
  [
    'a file that is cut off before its index',
    readClip('hevc-index-at-end.mov').subarray(0, 700),
    false,
  ],
  [
    'a file that is cut off after its index, which a player still opens',
    readClip('25fps.mp4').subarray(0, -300),
    true,
  ],
])('%s cannot be opened', async (_, bytes, isPlayable) => {
  await chooseVideo(bytes, isPlayable);

  expect(await findText('This video cannot be opened.')).toBeOnTheScreen();
});
