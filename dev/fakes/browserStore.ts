import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Store } from '../../src/platform/types';
import { throwIfFault } from '../faults';

const database = createStore('taktmark', 'rows');

/** Keeps the rows in IndexedDB, where `setMany` is one transaction, as on a phone. */
export const browserStore: Store = {
  getAllKeys: async () => {
    throwIfFault('read');
    return keys<string>(database);
  },
  getMany: async rowKeys => {
    const values = await getMany<string | undefined>(rowKeys, database);
    return Object.fromEntries(
      rowKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: async rows => {
    throwIfFault('write');
    await setMany(Object.entries(rows), database);
  },
  removeMany: rowKeys => delMany(rowKeys, database),
};
