import type { ZlibStream } from 'react-zlib-js';

export interface ChunkWriter {
  writeChunk(chunk: Uint8Array): Promise<void>;
  endStream(): Promise<void>;
}

/** Wraps a zlib stream in promises, which reject if the stream fails or `onOutput` throws. */
export function createChunkWriter(
  stream: ZlibStream,
  onOutput: (chunk: Uint8Array) => void,
): ChunkWriter {
  const streamEnd = new Promise<void>((resolve, reject) => {
    stream.on('end', resolve);
    stream.on('error', reject);
    stream.on('data', chunk => {
      try {
        onOutput(chunk);
      } catch (error) {
        // close() throws in mid-stream, so the stream is paused and dropped.
        stream.pause();
        reject(error);
      }
    });
  });
  return {
    writeChunk: chunk =>
      Promise.race([
        streamEnd,
        new Promise<void>(resolve => stream.write(chunk, resolve)),
      ]),
    endStream: () => {
      stream.end();
      return streamEnd;
    },
  };
}
