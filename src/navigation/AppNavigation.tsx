import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { usePlatform } from '../platform/PlatformContext';
import { CrashScreen } from '../screens/crash/CrashScreen';
import { api } from '../services/api/api';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { createLinking } from './linking';
import { NAVIGATION_THEME } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

/** Overrides the link that started the app, which may lead to the screen that crashed. */
const RECOVERY_STATE = { routes: [{ name: 'Tabs' }] };

/** A cached response may have caused the crash. Offline, nothing could replace the cache. */
function clearCacheIfOnline(): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsOffline(getState())) {
      dispatch(api.util.resetApiState());
    }
  };
}

/** The screens, in an error boundary that the store outlives. */
export function AppNavigation(): ReactElement {
  const { apiUrl, hideSplashScreen } = usePlatform();
  const dispatch = useAppDispatch();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  const [hasCrashed, setHasCrashed] = useState(false);
  return (
    <ErrorBoundary
      onError={() => setHasCrashed(true)}
      onReset={() => dispatch(clearCacheIfOnline())}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          title="Something broke"
          message="That’s on us. Your draft and unsent messages are safe."
          actionLabel="Back to Browse"
          onAction={resetErrorBoundary}
          hideSplashScreen={hideSplashScreen}
        />
      )}
    >
      <NavigationContainer
        linking={linking}
        initialState={hasCrashed ? RECOVERY_STATE : undefined}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
        onReady={hideSplashScreen}
      >
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
