import { Image } from 'react-native';

import type {
  CachedImageProps,
  KeyValueStorage,
  PlatformServices,
  TokenStorage,
} from '../src/platform/types';
import { createFakePhotoServices } from './fakePhotos';
import { FakePager, FakeWebView } from './fakeViews';
import { createFakeBilling } from './fakeBilling';

export const TORRANCE = { lat: 33.84, lng: -118.34 };

export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
  };
}

function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    loadToken: () => storage.getItem('token'),
    saveToken: token => storage.setItem('token', token),
    deleteToken: () => storage.removeItem('token'),
  };
}

function FakeImage({ uri, onLoad, onError }: CachedImageProps) {
  return (
    <Image testID={uri} source={{ uri }} onLoad={onLoad} onError={onError} />
  );
}

/** Pass one result to two renders to simulate a restart. */
export function createFakePlatform(
  overrides: Partial<PlatformServices> = {},
): PlatformServices {
  return {
    apiUrl: 'https://boltyard.example',
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    network: { subscribe: () => () => undefined },
    locale: { countryCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
    permissions: {
      getStatus: jest.fn().mockResolvedValue('granted'),
      request: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    location: { getPosition: jest.fn().mockResolvedValue(TORRANCE) },
    billing: createFakeBilling(createMemoryStorage()),
    share: jest.fn().mockResolvedValue(undefined),
    AdSlot: () => null,
    push: null,
    hideSplashScreen: jest.fn(),
    CachedImage: FakeImage,
    Pager: FakePager,
    WebView: FakeWebView,
    ...createFakePhotoServices(),
    ...overrides,
  };
}
