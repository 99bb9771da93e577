import { range } from 'd3-array';
import type { FrameIndex, VideoPicker } from '../../src/platform/types';
import { hasFault } from '../faults';
import { browserFiles } from './browserFiles';

/** Every video in the preview is a 90-second clip at 59.94 frames per second. */
export const CLIP_DURATION_MS = 90_000;
export const FRAME_DURATION_MS = 1001 / 60;

const COPY_DURATION_MS = 400;

export const fakeVideoPicker: VideoPicker = {
  pickVideo: async () => {
    if (hasFault('videoPermission')) {
      return { status: 'denied' };
    }
    do {
      await new Promise(resolve => setTimeout(resolve, COPY_DURATION_MS));
    } while (hasFault('videoCopy'));
    const temporaryPath = `${browserFiles.cacheDirectory}/clip.mp4`;
    await browserFiles.appendBytes(temporaryPath, new Uint8Array(1));
    return { status: 'picked', temporaryPath };
  },
  openSystemSettings: () =>
    window.history.replaceState(null, '', window.location.pathname),
};

export const fakeFrameIndex: FrameIndex = {
  readFrameTimes: async () =>
    hasFault('frameIndex')
      ? { status: 'unreadable' }
      : {
          status: 'indexed',
          frameTimesMs: range(0, CLIP_DURATION_MS, FRAME_DURATION_MS),
        },
};
