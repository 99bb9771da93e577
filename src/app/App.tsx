import { useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createDefaultSettings } from '../domain/settings';
import { PlatformContext } from '../platform/PlatformContext';
import type { Platform } from '../platform/types';
import { layout } from '../shared/theme/layout';
import { useSettings } from '../store/hooks';
import { ErrorBoundary } from './components/ErrorBoundary';
import { LaunchScreen } from './components/LaunchScreen';
import { StorageNoticeLayout } from './components/StorageNoticeLayout';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useLoadedStore } from './hooks/useLoadedStore';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';

function LoadedApp(): ReactElement {
  useAppLifecycle();
  return (
    <AppearanceProvider settings={useSettings()}>
      <StorageNoticeLayout>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </StorageNoticeLayout>
    </AppearanceProvider>
  );
}

export function App({ platform }: { platform: Platform }): ReactElement {
  const { appStore, loadFailure, retryLoad } = useLoadedStore(platform);
  const defaultSettings = useMemo(
    () => createDefaultSettings(platform.locale.getPreferredLanguage()),
    [platform],
  );
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {appStore ? (
            <Provider store={appStore}>
              <LoadedApp />
            </Provider>
          ) : (
            <AppearanceProvider settings={defaultSettings}>
              <LaunchScreen loadFailure={loadFailure} onRetry={retryLoad} />
            </AppearanceProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
