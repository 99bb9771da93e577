import {
  combineReducers,
  configureStore,
  type Store as ReduxStore,
} from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistState,
} from 'redux-persist';
import { createDefaultSettings } from '../domain/settings';
import type { Platform } from '../platform/types';
import { loadState } from './persistence/loadState';
import { StorageEngine } from './persistence/StorageEngine';
import { linesSlice } from './slices/linesSlice';
import { recordingSlice } from './slices/recordingSlice';
import { settingsSlice } from './slices/settingsSlice';
import { simRunsSlice } from './slices/simRunsSlice';
import {
  storageStatusSlice,
  unreadableRowsFound,
  writeFinished,
} from './slices/storageStatusSlice';
import { studiesSlice } from './slices/studiesSlice';
import { recoverAfterRelaunch } from './thunks/recordingThunks';
import {
  SCHEMA_VERSION,
  type AppDispatch,
  type PersistedState,
  type RootState,
  type ThunkContext,
} from './types';

export type AppStore = ReduxStore<RootState & { _persist: PersistState }> & {
  dispatch: AppDispatch;
};

const rootReducer = combineReducers({
  studies: studiesSlice.reducer,
  lines: linesSlice.reducer,
  simRuns: simRunsSlice.reducer,
  settings: settingsSlice.reducer,
  recording: recordingSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

function createPersistConfig(
  engine: StorageEngine,
  state: PersistedState,
): PersistConfig<RootState> {
  const storedState = {
    ...state,
    _persist: { version: SCHEMA_VERSION, rehydrated: false },
  };
  return {
    key: 'root',
    blacklist: ['storageStatus'],
    serialize: false,
    // After a timeout, redux-persist would continue with the empty state and store it.
    timeout: 0,
    getStoredState: async () => storedState,
    storage: {
      getItem: async () => storedState,
      setItem: async (_key: string, nextState: PersistedState) =>
        engine.scheduleWrite(nextState),
      removeItem: () =>
        Promise.reject(new Error('The storage engine does not support purge.')),
    },
  };
}

/** Loads the stored state and builds the Redux store on it. A failed load rejects and writes nothing. */
export async function createAppStore(platform: Platform): Promise<AppStore> {
  const loaded = await loadState(
    platform.store,
    createDefaultSettings(platform.locale.getPreferredLanguage()),
  );
  const engine = new StorageEngine(platform.store, loaded, isStored =>
    appStore.dispatch(writeFinished({ isStored })),
  );
  const context: ThunkContext = {
    platform,
    flushState: () => {
      // persistor.flush() hands over the state synchronously, but resolves even if the write fails.
      persistor.flush();
      return engine.flushWrites();
    },
  };
  const appStore: AppStore = configureStore({
    reducer: persistReducer(
      createPersistConfig(engine, loaded.state),
      rootReducer,
    ),
    // Both development checks walk every stored time on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(appStore);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );

  engine.removeRows(loaded.obsoleteKeys);
  appStore.dispatch(unreadableRowsFound(loaded.unreadableKeys.length));
  appStore.dispatch(recoverAfterRelaunch());
  return appStore;
}
