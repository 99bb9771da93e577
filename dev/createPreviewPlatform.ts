import { systemClock } from '../src/platform/clock';
import type { FontLoader, Platform } from '../src/platform/types';
import {
  browserFilePicker,
  browserFiles,
  browserShareSheet,
} from './fakes/browserFiles';
import { browserStore } from './fakes/browserStore';
import { fakeFrameIndex, fakeVideoPicker } from './fakes/fakeVideo';
import { FakeVideoPlayer } from './fakes/FakeVideoPlayer';

export function createPreviewPlatform(fontLoader: FontLoader): Platform {
  return {
    store: browserStore,
    clock: systemClock,
    files: browserFiles,
    filePicker: browserFilePicker,
    shareSheet: browserShareSheet,
    videoPicker: fakeVideoPicker,
    VideoPlayer: FakeVideoPlayer,
    frameIndex: fakeFrameIndex,
    fontLoader,
    haptics: { playPulse: () => undefined },
    keepAwake: { setActive: () => undefined },
    locale: {
      getPreferredLanguage: () =>
        navigator.language.startsWith('de') ? 'de' : 'en',
    },
  };
}
