import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { VideoPicker } from '../types';
import { toFilePath } from './fileUri';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the picker leaves further copies of the video in the cache directory. */
async function removeOtherCopies(keptPath: string): Promise<void> {
  const entries = await readDir(CachesDirectoryPath);
  const copies = entries.filter(
    entry =>
      entry.name.startsWith(ANDROID_COPY_PREFIX) &&
      !keptPath.endsWith(entry.name),
  );
  await Promise.all(copies.map(copy => unlink(copy.path)));
}

export const nativeVideoPicker: VideoPicker = {
  pickVideo: async () => {
    // Any other assetRepresentationMode lets iOS transcode the video.
    const response = await launchImageLibrary({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const uri = response.assets?.[0]?.uri;
    const temporaryPath = uri ? toFilePath(uri) : '';
    await Promise.allSettled([removeOtherCopies(temporaryPath)]);
    if (response.errorCode || !uri) {
      return {
        status: response.errorCode === 'permission' ? 'denied' : 'failed',
      };
    }

    return { status: 'picked', temporaryPath };
  },
  openSystemSettings: () => {
    Linking.openSettings();
  },
};
