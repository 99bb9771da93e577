import { useCallback, useEffect, useState } from 'react';
import { removeExportFiles } from '../../platform/exportFiles';
import type { Platform } from '../../platform/types';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { NewerVersionError } from '../../store/persistence/loadState';

export type LoadFailure = 'readFailed' | 'newerVersion';

interface LoadedStore {
  appStore: AppStore | null;
  loadFailure: LoadFailure | null;
  retryLoad(): void;
}

export function useLoadedStore(platform: Platform): LoadedStore {
  const [appStore, setAppStore] = useState<AppStore | null>(null);
  const [loadFailure, setLoadFailure] = useState<LoadFailure | null>(null);

  const loadStore = useCallback(() => {
    setLoadFailure(null);
    createAppStore(platform).then(setAppStore, error =>
      setLoadFailure(
        error instanceof NewerVersionError ? 'newerVersion' : 'readFailed',
      ),
    );
  }, [platform]);

  useEffect(() => {
    loadStore();
    // A failure only leaves files in the cache directory until the next launch.
    Promise.allSettled([removeExportFiles(platform.files)]);
  }, [loadStore, platform]);

  return { appStore, loadFailure, retryLoad: loadStore };
}
