import { Buffer } from 'node:buffer';
import type { Store } from '../../src/platform/types';
import {
  findChangedRows,
  getRowKey,
  HEAD_KEY,
} from '../../src/store/persistence/rows';
import { SCHEMA_VERSION, type UserData } from '../../src/store/types';

export const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;

export function toStoredRows(data: UserData): [string, string][] {
  const head = {
    schemaVersion: SCHEMA_VERSION,
    generation: 0,
    retainedKeys: [],
  };
  return [
    [HEAD_KEY, JSON.stringify(head)],
    ...findChangedRows(null, { ...data, recording: null }).map(
      ([name, value]): [string, string] => [
        getRowKey(0, name),
        JSON.stringify(value),
      ],
    ),
  ];
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(
      `${keys.length} keys exceed the limit of ${MAX_KEY_COUNT}.`,
    );
  }
}

/** An in-memory store with Android's limits on row size and key count. */
export class FakeStore implements Store {
  rows: Map<string, string>;
  /** Reading any of these keys fails. */
  unreadableKeys = new Set<string>();
  /** The number of writes that succeed before all further ones fail. */
  remainingWriteCount = Infinity;

  constructor(rows: Iterable<[string, string]> = []) {
    this.rows = new Map(rows);
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async getMany(keys: string[]) {
    checkKeyCount(keys);
    if (keys.some(key => this.unreadableKeys.has(key))) {
      throw new Error('Simulated read failure.');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async setMany(rows: Record<string, string>) {
    checkKeyCount(Object.keys(rows));
    if (
      this.remainingWriteCount <= 0 ||
      Object.values(rows).some(row => Buffer.byteLength(row) > MAX_ROW_BYTES)
    ) {
      throw new Error('Simulated write failure.');
    }
    this.remainingWriteCount -= 1;
    Object.entries(rows).forEach(([key, row]) => this.rows.set(key, row));
  }

  async removeMany(keys: string[]) {
    checkKeyCount(keys);
    keys.forEach(key => this.rows.delete(key));
  }
}
