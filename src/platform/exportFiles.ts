import { normalizeText, truncateText } from '../domain/text/normalizeText';
import { reportProgress, type TaskOptions } from './scheduler';
import type { Files } from './types';

/** Each chunk is base64-encoded on the JavaScript thread, so it must stay small. */
const WRITE_CHUNK_BYTES = 48 * 1024;

/** A file name has at most 255 bytes, and a character can take three. */
const MAX_TITLE_LENGTH = 72;
const UNSAFE_NAME_CHARACTERS = /^\.+|[\\/:*?"<>|#%]/g;

/** Returns a name such as "Gearbox 2027-01-09.pdf", with the local date of `createdAt`. */
export function createFileName(
  title: string,
  createdAt: string,
  extension: string,
): string {
  const date = new Date(createdAt);
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  const safeTitle = truncateText(
    normalizeText(title.replace(UNSAFE_NAME_CHARACTERS, ' ')),
    MAX_TITLE_LENGTH,
  );
  return `${safeTitle} ${dateText}.${extension}`.trim();
}

function getExportDirectory(files: Files): string {
  return `${files.cacheDirectory}/exports`;
}

/** Writes a file for the share sheet and returns its path. A failed write leaves no file. */
export async function writeExportFile(
  files: Files,
  fileName: string,
  bytes: Uint8Array,
  options: TaskOptions,
): Promise<string> {
  const path = `${getExportDirectory(files)}/${fileName}`;
  await files.createDirectory(getExportDirectory(files));
  await files.removePath(path);
  try {
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      await files.appendBytes(
        path,
        bytes.subarray(offset, offset + WRITE_CHUNK_BYTES),
      );
      reportProgress(options, offset / bytes.length);
    }
  } catch (error) {
    await files.removePath(path);
    throw error;
  }
  return path;
}

/** For use at launch: on Android a share resolves before the receiver has read the file. */
export function removeExportFiles(files: Files): Promise<void> {
  return files.removePath(getExportDirectory(files));
}
