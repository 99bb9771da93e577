import { COLLECTION_NAMES, type PersistedState } from '../types';

export const HEAD_KEY = 'head';
/** A deletion writes this value, so that it is part of the same transaction as other changes. */
export const DELETED_VALUE = '';
/** Old Android versions accept at most 999 keys in one call. */
export const MAX_BATCH_SIZE = 200;

const SINGLE_ROW_NAMES = ['settings', 'recording'] as const;

/** The row that names the current generation of keys. */
export interface Head {
  schemaVersion: number;
  generation: number;
  /** Unreadable rows of earlier generations, which are never removed. */
  retainedKeys: string[];
}

/** A row name, such as `studies/<id>`, and its document, or null for a deletion. */
export type RowChange = [name: string, document: object | null];

export function getRowKey(generation: number, name: string): string {
  return `${generation}/${name}`;
}

export function parseRowKey(key: string): {
  generation: number;
  section: string;
  id: string | undefined;
} {
  const [generation, section, id] = key.split('/');
  return { generation: Number(generation), section, id };
}

/** Compares documents by reference. With `previous` null, it returns every row of `next`. */
export function findChangedRows(
  previous: PersistedState | null,
  next: PersistedState,
): RowChange[] {
  const changes: RowChange[] = [];
  for (const name of SINGLE_ROW_NAMES) {
    if (next[name] !== (previous?.[name] ?? null)) {
      changes.push([name, next[name]]);
    }
  }
  for (const name of COLLECTION_NAMES) {
    const previousDocuments: Record<string, object> = previous?.[name] ?? {};
    const nextDocuments: Record<string, object> = next[name];
    if (previousDocuments === nextDocuments) {
      continue;
    }
    for (const id of Object.keys(nextDocuments)) {
      if (nextDocuments[id] !== previousDocuments[id]) {
        changes.push([`${name}/${id}`, nextDocuments[id]]);
      }
    }
    for (const id of Object.keys(previousDocuments)) {
      if (!nextDocuments[id]) {
        changes.push([`${name}/${id}`, null]);
      }
    }
  }
  return changes;
}
