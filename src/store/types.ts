import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Line } from '../domain/line/types';
import type { Recording } from '../domain/recording/types';
import type { Settings } from '../domain/settings';
import type { SimRun } from '../domain/simulation/types';
import type { Study } from '../domain/study/types';
import type { Platform } from '../platform/types';

/** The version of the stored rows and of the backup file. */
export const SCHEMA_VERSION = 1;

export const COLLECTION_NAMES = ['studies', 'lines', 'simRuns'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** What a backup holds. */
export interface UserData {
  studies: Record<string, Study>;
  lines: Record<string, Line>;
  simRuns: Record<string, SimRun>;
  settings: Settings;
}

export interface PersistedState extends UserData {
  recording: Recording | null;
}

export interface StorageStatus {
  hasWriteFailed: boolean;
  unreadableRowCount: number;
}

export interface RootState extends PersistedState {
  storageStatus: StorageStatus;
}

export interface ThunkContext {
  platform: Platform;
  /** Writes all pending changes now, and resolves to whether they are stored. */
  flushState(): Promise<boolean>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
