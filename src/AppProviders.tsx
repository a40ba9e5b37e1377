import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastProvider } from './components/ui/Toast';
import { tw } from './constants/theme';
import { PlatformContext } from './platform/PlatformContext';
import type { PlatformServices } from './platform/types';
import type { AppStore } from './store/types';

export type AppProvidersProps = PropsWithChildren<{
  platform: PlatformServices;
  store: AppStore;
}>;

export function AppProviders({
  platform,
  store,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <GestureHandlerRootView style={tw`flex-1 bg-background`}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ToastProvider>{children}</ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </PlatformContext>
  );
}
