import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootStackParamList } from '../src/navigation/types';
import type { PlatformServices } from '../src/platform/types';
import { startSession } from '../src/store/sessionThunks';
import { createFakePlatform } from './fakePlatform';
import { server } from './fakeServer';
import { createTestStore } from './testStore';

export type RenderOptions = {
  platform?: PlatformServices;
  /** Signs in as this user and answers GET /me with it. A guest by default. */
  user?: { id: string };
};

async function createSignedInStore({ platform, user }: RenderOptions) {
  const handle = await createTestStore(platform);
  if (user) {
    server.onGet('/me').reply(200, user);
    await handle.store.dispatch(startSession(user.id, 'test-token'));
  }
  return handle;
}

export async function renderWithProviders(
  element: ReactElement,
  { platform = createFakePlatform(), user }: RenderOptions = {},
  initialRoutes?: { name: string; params?: object }[],
) {
  const { store, persistor } = await createSignedInStore({ platform, user });
  const navigation = createNavigationContainerRef<RootStackParamList>();
  render(
    <AppProviders platform={platform} store={store}>
      <NavigationContainer
        ref={navigation}
        initialState={initialRoutes && { routes: initialRoutes }}
      >
        {element}
      </NavigationContainer>
    </AppProviders>,
  );
  await act(() => Promise.resolve());
  return { store, persistor, platform, navigation };
}

/** Renders the real navigators with one screen open. A tab opens as `'Tabs', { screen: 'Sell' }`. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
  options?: RenderOptions,
) {
  return renderWithProviders(<RootNavigator />, options, [{ name, params }]);
}
