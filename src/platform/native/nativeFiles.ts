import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { decode, encode } from 'base-64';
import { Buffer } from 'buffer/';
import { Platform } from 'react-native';
import type { Files } from '../types';

const ANDROID_MAX_POSITION = 2 ** 31 - 1;

async function readBytes(
  path: string,
  position: number,
  length: number,
): Promise<Uint8Array> {
  // The Android module clamps a larger position and returns other bytes without an error.
  if (Platform.OS === 'android' && position > ANDROID_MAX_POSITION) {
    throw new Error(`position ${position} exceeds ${ANDROID_MAX_POSITION}.`);
  }
  return Buffer.from(
    decode(await read(path, length, position, 'base64')),
    'latin1',
  );
}

export const nativeFiles: Files = {
  cacheDirectory: CachesDirectoryPath,
  documentsDirectory: DocumentDirectoryPath,
  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  appendBytes: (path, bytes) =>
    appendFile(path, encode(Buffer.from(bytes).toString('latin1')), 'base64'),
  readBytes,
  getByteCount: async path => (await stat(path)).size,
  hasFile: path => exists(path),
  moveFile: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
  removePath: async path => {
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
