import { Buffer } from 'buffer/';
import { systemClock } from '../src/platform/clock';
import type { Platform } from '../src/platform/types';
import { fontFamilies } from '../src/shared/theme/tokens';
import {
  browserFilePicker,
  browserFiles,
  browserShareSheet,
} from './fakes/browserFiles';
import { browserStore } from './fakes/browserStore';
import { fakeFrameIndex, fakeVideoPicker } from './fakes/fakeVideo';
import { FakeVideoPlayer } from './fakes/FakeVideoPlayer';

async function readFontBase64(postScriptName: string): Promise<string> {
  const response = await fetch(`/preview/fonts/${postScriptName}.ttf`);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}

export function createPreviewPlatform(): Platform {
  // A phone has its fonts in the app bundle, so the preview loads them at launch and then needs no network.
  const fonts = Object.fromEntries(
    Object.values(fontFamilies).map(name => [name, readFontBase64(name)]),
  );
  return {
    store: browserStore,
    clock: systemClock,
    files: browserFiles,
    filePicker: browserFilePicker,
    shareSheet: browserShareSheet,
    videoPicker: fakeVideoPicker,
    VideoPlayer: FakeVideoPlayer,
    frameIndex: fakeFrameIndex,
    fontLoader: { readFontBase64: postScriptName => fonts[postScriptName] },
    haptics: { playPulse: () => undefined },
    keepAwake: { setActive: () => undefined },
    locale: {
      getPreferredLanguage: () =>
        navigator.language.startsWith('de') ? 'de' : 'en',
    },
  };
}
