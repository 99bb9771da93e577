import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createGunzip } from 'react-zlib-js';
import { reportProgress, type TaskOptions } from '../../../platform/scheduler';
import type { Files } from '../../../platform/types';
import { BackupError, checkBackupSize } from './backupFormat';
import { createChunkWriter, type ChunkWriter } from './chunkWriter';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const READ_CHUNK_BYTES = 32 * 1024;

function rethrowAsBackupError(error: Error & { code?: string }): never {
  throw error instanceof BackupError
    ? error
    : new BackupError({
        kind: error.code === 'Z_BUF_ERROR' ? 'truncated' : 'damaged',
      });
}

function createGunzipWriter(
  onOutput: (chunk: Uint8Array) => void,
): ChunkWriter {
  const writer = createChunkWriter(createGunzip(), onOutput);
  return {
    writeChunk: chunk => writer.writeChunk(chunk).catch(rethrowAsBackupError),
    endStream: () => writer.endStream().catch(rethrowAsBackupError),
  };
}

/** Reads the JSON text of a backup, whether or not a computer has already unpacked it. */
export async function readBackupText(
  files: Files,
  path: string,
  options: TaskOptions,
): Promise<string> {
  const fileByteCount = await files.getByteCount(path);
  if (fileByteCount === 0) {
    return '';
  }
  checkBackupSize(fileByteCount);
  const signature = await files.readBytes(path, 0, GZIP_SIGNATURE.length);
  const isPacked = GZIP_SIGNATURE.every(
    (byte, index) => signature[index] === byte,
  );
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const textParts: string[] = [];
  let unpackedByteCount = 0;

  function appendText(chunk: Uint8Array): void {
    unpackedByteCount += chunk.length;
    checkBackupSize(unpackedByteCount);
    try {
      textParts.push(decoder.decode(chunk, { stream: true }));
    } catch {
      throw new BackupError({ kind: isPacked ? 'damaged' : 'notUtf8' });
    }
  }

  const gunzip = isPacked ? createGunzipWriter(appendText) : null;
  for (
    let position = 0;
    position < fileByteCount;
    position += READ_CHUNK_BYTES
  ) {
    const chunk = await files.readBytes(
      path,
      position,
      Math.min(READ_CHUNK_BYTES, fileByteCount - position),
    );
    await (gunzip ? gunzip.writeChunk(chunk) : appendText(chunk));
    reportProgress(options, position / fileByteCount);
  }
  await gunzip?.endStream();
  return textParts.join('');
}
