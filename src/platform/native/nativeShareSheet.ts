import Share from 'react-native-share';
import type { ShareSheet } from '../types';
import { toFileUri } from './fileUri';

export const nativeShareSheet: ShareSheet = {
  shareFile: async (path, mimeType) => {
    const result = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return { isCancelled: result.dismissedAction === true };
  },
};
