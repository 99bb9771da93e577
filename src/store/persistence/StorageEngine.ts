import { splitIntoChunks } from '../../domain/collections';
import type { Store } from '../../platform/types';
import { SCHEMA_VERSION, type PersistedState } from '../types';
import type { LoadedState } from './loadState';
import {
  DELETED_VALUE,
  findChangedRows,
  getRowKey,
  HEAD_KEY,
  MAX_BATCH_SIZE,
  type Head,
  type RowChange,
} from './rows';

const DEBOUNCE_MS = 250;
/** Small enough that serializing one batch does not hold the screen. */
const GENERATION_BATCH_SIZE = 50;

function serializeRows(
  generation: number,
  changes: RowChange[],
): Record<string, string> {
  return Object.fromEntries(
    changes.map(([name, document]) => [
      getRowKey(generation, name),
      document ? JSON.stringify(document) : DELETED_VALUE,
    ]),
  );
}

/**
 * Stores the state as one row per document, because Android cannot read a row
 * over 2 MB. Every write is atomic: the store holds the state before it or after it.
 */
export class StorageEngine {
  private readonly store: Store;
  private readonly onWriteFinished: (isStored: boolean) => void;
  private readonly retainedKeys: string[];
  private head: Head | null;
  private maxGeneration: number;
  private storedState: PersistedState;
  private pendingState: PersistedState;
  /** The store does not order concurrent calls, so all of them pass through this queue. */
  private queue: Promise<unknown> = Promise.resolve();
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    store: Store,
    loaded: LoadedState,
    onWriteFinished: (isStored: boolean) => void,
  ) {
    this.store = store;
    this.onWriteFinished = onWriteFinished;
    this.retainedKeys = [
      ...(loaded.head?.retainedKeys ?? []),
      ...loaded.unreadableKeys,
    ];
    this.head = loaded.head;
    this.maxGeneration = loaded.maxGeneration;
    this.storedState = loaded.state;
    this.pendingState = loaded.state;
  }

  scheduleWrite(state: PersistedState): void {
    // redux-persist keeps mutating the object that it passes.
    this.pendingState = { ...state };
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => this.flushWrites(), DEBOUNCE_MS);
  }

  /** Resolves to whether the pending state is stored. The next write retries a failed one. */
  async flushWrites(): Promise<boolean> {
    clearTimeout(this.debounceTimer);
    const isStored = await this.enqueueJob(() =>
      this.writeState(this.pendingState),
    );
    this.onWriteFinished(isStored);
    return isStored;
  }

  /** A failure is harmless: the next launch finds the same keys again. */
  removeRows(keys: string[]): void {
    for (const batch of splitIntoChunks(keys, MAX_BATCH_SIZE)) {
      this.enqueueJob(() => this.store.removeMany(batch));
    }
  }

  /** Resolves to whether `job` succeeded. */
  private enqueueJob(job: () => Promise<void>): Promise<boolean> {
    const result = this.queue.then(job).then(
      () => true,
      () => false,
    );
    this.queue = result;
    return result;
  }

  private async writeState(state: PersistedState): Promise<void> {
    const changes = findChangedRows(this.storedState, state);
    if (changes.length === 0) {
      return;
    }
    const head = this.head ?? (await this.writeHead(this.maxGeneration));
    if (changes.length <= MAX_BATCH_SIZE) {
      await this.store.setMany(serializeRows(head.generation, changes));
    } else {
      await this.writeGeneration(state);
    }
    this.storedState = state;
  }

  /** Writes all of `state` under new keys, and then switches the head row to them. */
  private async writeGeneration(state: PersistedState): Promise<void> {
    // Each attempt takes a new number, so that no row of a failed one becomes current.
    this.maxGeneration += 1;
    for (const batch of splitIntoChunks(
      findChangedRows(null, state),
      GENERATION_BATCH_SIZE,
    )) {
      await this.store.setMany(serializeRows(this.maxGeneration, batch));
    }
    await this.writeHead(this.maxGeneration);
  }

  private async writeHead(generation: number): Promise<Head> {
    const head = {
      schemaVersion: SCHEMA_VERSION,
      generation,
      retainedKeys: this.retainedKeys,
    };
    await this.store.setMany({ [HEAD_KEY]: JSON.stringify(head) });
    this.head = head;
    return head;
  }
}
