import { max } from 'd3-array';
import { splitIntoChunks } from '../../domain/collections';
import type { Settings } from '../../domain/settings';
import type { Store } from '../../platform/types';
import { headSchema, ROW_SCHEMAS } from '../schema/rowSchemas';
import {
  COLLECTION_NAMES,
  SCHEMA_VERSION,
  type PersistedState,
} from '../types';
import { DELETED_VALUE, HEAD_KEY, parseRowKey, type Head } from './rows';

const READ_BATCH_SIZE = 50;

export class NewerVersionError extends Error {
  constructor(schemaVersion: number) {
    super(
      `schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}.`,
    );
  }
}

export interface LoadedState {
  state: PersistedState;
  /** Null if nothing has been stored yet. */
  head: Head | null;
  /** The highest generation of any key, including that of an incomplete restore. */
  maxGeneration: number;
  unreadableKeys: string[];
  /** Deleted rows and the rows of other generations. */
  obsoleteKeys: string[];
}

async function readHead(store: Store, rowCount: number): Promise<Head | null> {
  const text = (await store.getMany([HEAD_KEY]))[HEAD_KEY];
  if (!text) {
    if (rowCount > 0) {
      throw new Error(
        `The store has ${rowCount} rows but no "${HEAD_KEY}" row.`,
      );
    }
    return null;
  }
  const head = JSON.parse(text);
  if (head.schemaVersion > SCHEMA_VERSION) {
    throw new NewerVersionError(head.schemaVersion);
  }
  return headSchema.parse(head);
}

/** One unreadable row fails a whole `getMany`, so a failed batch is read again row by row. */
async function readBatch(
  store: Store,
  keys: string[],
): Promise<Record<string, string | null>> {
  try {
    return await store.getMany(keys);
  } catch (error) {
    const results = await Promise.allSettled(
      keys.map(key => store.getMany([key])),
    );
    const readRows = results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    if (readRows.length === 0 && keys.length > 1) {
      throw error;
    }
    return Object.assign({}, ...readRows);
  }
}

/** Adds the row to `state`, or throws if it is not a valid document. */
function addRow(state: PersistedState, key: string, text: string): void {
  const { section, id } = parseRowKey(key);
  // Immer skips a frozen document. Otherwise the first tap would walk all of them.
  const document = Object.freeze(JSON.parse(text));
  ROW_SCHEMAS[section].parse(document);
  const collectionName = COLLECTION_NAMES.find(name => name === section);
  if (!collectionName) {
    Object.assign(state, { [section]: document });
  } else if (document.id === id) {
    state[collectionName][document.id] = document;
  } else {
    throw new Error(
      `Row "${key}" holds the document with id "${document.id}".`,
    );
  }
}

/** Reads the stored state and writes nothing. An unreadable row is reported and left out. */
export async function loadState(
  store: Store,
  defaultSettings: Settings,
): Promise<LoadedState> {
  const rowKeys = (await store.getAllKeys()).filter(key => key !== HEAD_KEY);
  const head = await readHead(store, rowKeys.length);
  const isCurrent = (key: string): boolean =>
    parseRowKey(key).generation === head?.generation;

  const state: PersistedState = {
    studies: {},
    lines: {},
    simRuns: {},
    settings: defaultSettings,
    recording: null,
  };
  const unreadableKeys: string[] = [];
  const obsoleteKeys = rowKeys.filter(
    key => !isCurrent(key) && !head?.retainedKeys.includes(key),
  );

  for (const keys of splitIntoChunks(
    rowKeys.filter(isCurrent),
    READ_BATCH_SIZE,
  )) {
    const texts = await readBatch(store, keys);
    for (const key of keys) {
      if (texts[key] === DELETED_VALUE) {
        obsoleteKeys.push(key);
        continue;
      }
      try {
        addRow(state, key, texts[key] ?? '');
      } catch {
        unreadableKeys.push(key);
      }
    }
  }
  if (state.recording && !state.studies[state.recording.studyId]) {
    state.recording = null;
  }
  const maxGeneration =
    max([
      head?.generation ?? 0,
      ...rowKeys.map(key => parseRowKey(key).generation),
    ]) ?? 0;
  return { state, head, maxGeneration, unreadableKeys, obsoleteKeys };
}
