import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { PlatformServices } from './platform/types';
import { CrashScreen } from './screens/crash/CrashScreen';
import { createHttpClient } from './services/api/httpClient';
import { createSocketFactory } from './services/chat/socket';
import { createStore } from './store/createStore';
import type { AppStore } from './store/types';

/** Storage may never answer, and redux-persist does not report a reducer that throws on load. */
const LOAD_TIMEOUT_MS = 10_000;

export type AppProps = { platform: PlatformServices };

/** Null while the stored state loads, during which the splash screen stays visible. */
function useLoadedStore(platform: PlatformServices): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const timeout = setTimeout(() => {
      showBoundary(new Error(`createStore exceeded ${LOAD_TIMEOUT_MS} ms`));
    }, LOAD_TIMEOUT_MS);
    const loading = createStore({
      platform,
      httpClient: createHttpClient(platform.apiUrl),
      createSocket: createSocketFactory(platform.apiUrl),
    })
      .then(handle => {
        setStore(handle.store);
        return handle;
      }, showBoundary)
      .finally(() => clearTimeout(timeout));
    return () => void loading.then(handle => handle?.dispose());
  }, [platform, showBoundary]);
  return store;
}

function AppContent({ platform }: AppProps): ReactElement | null {
  const store = useLoadedStore(platform);
  return (
    store && (
      <AppProviders platform={platform} store={store}>
        <AppNavigation />
      </AppProviders>
    )
  );
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <CrashScreen
            title="Boltyard didn’t start"
            message="If it happens again, free up some storage and restart your phone."
            actionLabel="Try again"
            onAction={resetErrorBoundary}
            hideSplashScreen={platform.hideSplashScreen}
          />
        )}
      >
        <AppContent platform={platform} />
      </ErrorBoundary>
    </>
  );
}
