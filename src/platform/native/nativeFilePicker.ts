import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../types';
import { toFilePath } from './fileUri';

async function pickUri(): Promise<string | null> {
  try {
    // The picker has no type for gzip.
    const [file] = await pick({ type: [types.allFiles] });
    return file.uri;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const nativeFilePicker: FilePicker = {
  pickFile: async () => {
    const uri = await pickUri();
    if (uri === null) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked-file' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
    }
    return toFilePath(copy.localUri);
  },
};
