import { Buffer } from 'node:buffer';
import type { Files } from '../../src/platform/types';

export class FakeFiles implements Files {
  cacheDirectory = '/cache';
  documentsDirectory = '/documents';
  contents = new Map<string, Buffer>();
  /** An append that grows a file past this size writes its bytes and then fails. */
  maxFileBytes = Infinity;

  readFile(path: string) {
    const bytes = this.contents.get(path);
    if (!bytes) {
      throw new Error(`No file exists at path "${path}".`);
    }
    return bytes;
  }

  async createDirectory() {}

  async appendBytes(path: string, bytes: Uint8Array) {
    this.contents.set(
      path,
      Buffer.concat([this.contents.get(path) ?? Buffer.alloc(0), bytes]),
    );
    if (this.readFile(path).length > this.maxFileBytes) {
      throw new Error('Simulated full disk.');
    }
  }

  async readBytes(path: string, position: number, length: number) {
    return new Uint8Array(
      this.readFile(path).subarray(position, position + length),
    );
  }

  async getByteCount(path: string) {
    return this.readFile(path).length;
  }

  async hasFile(path: string) {
    return this.contents.has(path);
  }

  async moveFile(sourcePath: string, targetPath: string) {
    this.contents.set(targetPath, this.readFile(sourcePath));
    this.contents.delete(sourcePath);
  }

  async removePath(path: string) {
    [...this.contents.keys()]
      .filter(candidate => `${candidate}/`.startsWith(`${path}/`))
      .forEach(candidate => this.contents.delete(candidate));
  }
}
