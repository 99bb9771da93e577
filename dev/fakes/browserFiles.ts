import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FilePicker, Files, ShareSheet } from '../../src/platform/types';
import { throwIfFault } from '../faults';

const database = createStore('taktmark-files', 'files');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, database);
  if (!blob) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return blob;
}

export const browserFiles: Files = {
  cacheDirectory: '/cache',
  documentsDirectory: '/documents',
  createDirectory: async () => undefined,
  appendBytes: async (path, bytes) => {
    throwIfFault('fileWrite');
    await set(
      path,
      new Blob([
        (await get<Blob>(path, database)) ?? '',
        Uint8Array.from(bytes),
      ]),
      database,
    );
  },
  readBytes: async (path, position, length) =>
    new Uint8Array(
      await (
        await readBlob(path)
      )
        .slice(position, position + length)
        .arrayBuffer(),
    ),
  getByteCount: async path => (await readBlob(path)).size,
  hasFile: async path => (await get(path, database)) !== undefined,
  moveFile: async (sourcePath, targetPath) => {
    await set(targetPath, await readBlob(sourcePath), database);
    await del(sourcePath, database);
  },
  removePath: async path => {
    const paths = await keys<string>(database);
    await delMany(
      paths.filter(candidate => `${candidate}/`.startsWith(`${path}/`)),
      database,
    );
  },
};

/** Opens the browser's file chooser. */
export const browserFilePicker: FilePicker = {
  pickFile: async () => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    const path = `${browserFiles.cacheDirectory}/picked-file`;
    await set(path, new Blob([await file.arrayBuffer()]), database);
    return path;
  },
};

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  shareFile: async (path, mimeType) => {
    const href = URL.createObjectURL(
      new Blob([await readBlob(path)], { type: mimeType }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: path.split('/').at(-1),
    }).click();
    return { isCancelled: false };
  },
};
