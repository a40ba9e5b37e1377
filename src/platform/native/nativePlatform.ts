import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';

import type { PlatformServices } from '../types';
import { CachedImage } from './CachedImage';
import { readLocale } from './locale';
import { location } from './location';
import { network } from './network';
import { Pager } from './Pager';
import { createPermissions } from './permissions';
import { tokenStorage } from './tokenStorage';
import { WebView } from './WebView';

export function createNativePlatform(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    storage: createAsyncStorage('boltyard'),
    tokenStorage,
    network,
    locale: readLocale(),
    permissions: createPermissions(),
    location,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    CachedImage,
    Pager,
    WebView,
  };
}
