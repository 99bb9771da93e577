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
import type { Files } from '../types';

export const nativeFiles: Files = {
  cacheDirectory: CachesDirectoryPath,
  documentsDirectory: DocumentDirectoryPath,
  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  appendBytes: (path, bytes) =>
    appendFile(path, encode(Buffer.from(bytes).toString('latin1')), 'base64'),
  readBytes: async (path, position, length) =>
    Buffer.from(decode(await read(path, length, position, 'base64')), 'latin1'),
  getByteCount: async path => (await stat(path)).size,
  hasFile: path => exists(path),
  moveFile: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
  removePath: async path => {
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
