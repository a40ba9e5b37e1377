import { cleanup } from '@testing-library/react-native';

import type { PlatformServices } from '../src/platform/types';
import { api } from '../src/services/api/api';
import { createStore, type StoreHandle } from '../src/store/createStore';
import { createFakePlatform } from './fakePlatform';
import { httpClient } from './fakeServer';
import { createSocket } from './fakeSocket';

const openHandles: StoreHandle[] = [];

export async function createTestStore(
  platform: PlatformServices = createFakePlatform(),
) {
  const handle = await createStore({ platform, httpClient, createSocket });
  openHandles.push(handle);
  return handle;
}

afterEach(() => {
  cleanup();
  for (const { store, dispose } of openHandles.splice(0)) {
    dispose();
    store.dispatch(api.util.resetApiState());
  }
  jest.clearAllTimers();
});
