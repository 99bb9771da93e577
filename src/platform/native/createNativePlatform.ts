import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '../clock';
import type { Platform } from '../types';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFiles } from './nativeFiles';
import { nativeFontLoader } from './nativeFontLoader';
import { createFrameIndex } from './nativeFrameIndex';
import { nativeHaptics } from './nativeHaptics';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativeLocale } from './nativeLocale';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeVideoPicker } from './nativeVideoPicker';
import { NativeVideoPlayer } from './NativeVideoPlayer';

export function createNativePlatform(): Platform {
  return {
    // The package's default export is a legacy store whose writes are not atomic.
    store: createAsyncStorage('taktmark'),
    clock: systemClock,
    files: nativeFiles,
    filePicker: nativeFilePicker,
    shareSheet: nativeShareSheet,
    videoPicker: nativeVideoPicker,
    VideoPlayer: NativeVideoPlayer,
    frameIndex: createFrameIndex(nativeFiles),
    fontLoader: nativeFontLoader,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    locale: nativeLocale,
  };
}
