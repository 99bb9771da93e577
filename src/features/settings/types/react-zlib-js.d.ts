/** The package has no types. These are the parts of Node's zlib API that the app uses. */
declare module 'react-zlib-js' {
  interface ZlibStream {
    on(event: 'data', listener: (chunk: Uint8Array) => void): void;
    on(event: 'end', listener: () => void): void;
    on(
      event: 'error',
      listener: (error: Error & { code?: string }) => void,
    ): void;
    write(chunk: Uint8Array, onWritten: () => void): void;
    end(): void;
    pause(): void;
  }

  export function createGzip(options: { level: number }): ZlibStream;
  export function createGunzip(): ZlibStream;
}
