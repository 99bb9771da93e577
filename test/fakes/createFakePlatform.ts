import type { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import type { Language } from '../../src/domain/text/language';
import type {
  FrameIndex,
  HapticStrength,
  Platform,
} from '../../src/platform/types';
import type { UserData } from '../../src/store/types';
import { FakeClock } from './FakeClock';
import { FakeFiles } from './FakeFiles';
import { FakeStore, toStoredRows } from './FakeStore';
import { createFakePlayer, FakeVideo } from './FakeVideo';

export function createFakePlatform(data?: UserData) {
  const files = new FakeFiles();
  const video = new FakeVideo(files);
  const platform = {
    store: new FakeStore(data && toStoredRows(data)),
    clock: new FakeClock(),
    files,
    video,
    videoPicker: video,
    frameIndex: video as FrameIndex,
    VideoPlayer: createFakePlayer(video),
    fontLoader: {
      readFontBase64: async (name: string) =>
        readFileSync(`assets/fonts/${name}.ttf`, 'base64'),
    },
    filePicker: {
      /** Null cancels the picker. */
      pickedBytes: null as Buffer | null,
      async pickFile() {
        if (!this.pickedBytes) {
          return null;
        }
        files.contents.set('/cache/picked-file', this.pickedBytes);
        return '/cache/picked-file';
      },
    },
    shareSheet: {
      isCancelled: false,
      sharedFiles: [] as { path: string; mimeType: string; bytes: Buffer }[],
      async shareFile(path: string, mimeType: string) {
        this.sharedFiles.push({ path, mimeType, bytes: files.readFile(path) });
        return { isCancelled: this.isCancelled };
      },
    },
    haptics: {
      pulses: [] as HapticStrength[],
      playPulse(strength: HapticStrength) {
        this.pulses.push(strength);
      },
    },
    keepAwake: {
      isActive: false,
      setActive(isActive: boolean) {
        this.isActive = isActive;
      },
    },
    locale: { getPreferredLanguage: (): Language => 'en' },
  };
  return platform satisfies Platform;
}
