import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';

import { AppProviders } from './AppProviders';
import { createLinking } from './navigation/linking';
import { NAVIGATION_THEME } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/types';
import { createHttpClient } from './services/api/httpClient';
import { createSocketFactory } from './services/chat/socket';
import { createStore } from './store/createStore';
import type { AppStore } from './store/types';

export type AppProps = { platform: PlatformServices };

/** Null while the stored state loads, during which the splash screen stays visible. */
function useLoadedStore(platform: PlatformServices): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    const loading = createStore({
      platform,
      httpClient: createHttpClient(platform.apiUrl),
      createSocket: createSocketFactory(platform.apiUrl),
    });
    void loading.then(handle => setStore(handle.store));
    return () => void loading.then(handle => handle.dispose());
  }, [platform]);
  return store;
}

export function App({ platform }: AppProps): ReactElement | null {
  const store = useLoadedStore(platform);
  const linking = useMemo(() => createLinking(platform.apiUrl), [platform]);
  if (!store) {
    return null;
  }
  return (
    <AppProviders platform={platform} store={store}>
      <StatusBar barStyle="light-content" />
      <NavigationContainer
        linking={linking}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
        onReady={platform.hideSplashScreen}
      >
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  );
}
