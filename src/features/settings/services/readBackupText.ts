import { Buffer } from 'buffer/';
import { createGunzip } from 'react-zlib-js';
import { StringDecoder } from 'string_decoder/';
import { reportProgress, type TaskOptions } from '../../../platform/scheduler';
import type { Files } from '../../../platform/types';
import { BackupError, checkBackupSize } from './backupFormat';
import { createChunkWriter, type ChunkWriter } from './chunkWriter';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const READ_CHUNK_BYTES = 32 * 1024;

function createGunzipWriter(
  onOutput: (chunk: Uint8Array) => void,
): ChunkWriter {
  const writer = createChunkWriter(createGunzip(), onOutput);
  function rethrowAsBackupError(error: Error & { code?: string }): never {
    throw error instanceof BackupError
      ? error
      : new BackupError({
          kind: error.code === 'Z_BUF_ERROR' ? 'truncated' : 'damaged',
        });
  }
  return {
    writeChunk: chunk => writer.writeChunk(chunk).catch(rethrowAsBackupError),
    endStream: () => writer.endStream().catch(rethrowAsBackupError),
  };
}

/** Reads the JSON text of a backup, whether or not a computer has already unpacked it. */
export async function readBackupText(
  files: Files,
  path: string,
  options: TaskOptions = {},
): Promise<string> {
  const fileByteCount = await files.getByteCount(path);
  if (fileByteCount === 0) {
    throw new BackupError({ kind: 'empty' });
  }
  const decoder = new StringDecoder('utf8');
  const textParts: string[] = [];
  let unpackedByteCount = 0;

  function appendText(chunk: Uint8Array): void {
    unpackedByteCount += chunk.length;
    checkBackupSize(unpackedByteCount);
    textParts.push(decoder.write(Buffer.from(chunk)));
  }

  const signature = await files.readBytes(path, 0, GZIP_SIGNATURE.length);
  const gunzip = GZIP_SIGNATURE.every(
    (byte, index) => signature[index] === byte,
  )
    ? createGunzipWriter(appendText)
    : null;
  checkBackupSize(fileByteCount);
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
    if (gunzip) {
      await gunzip.writeChunk(chunk);
    } else {
      appendText(chunk);
    }
    reportProgress(options, position / fileByteCount);
  }
  await gunzip?.endStream();
  // trim() also removes a byte order mark.
  return (textParts.join('') + decoder.end()).trim();
}
