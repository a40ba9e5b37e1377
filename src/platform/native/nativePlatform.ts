import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';

import type { PlatformServices } from '../types';
import { CachedImage } from './CachedImage';
import { CameraView } from './CameraView';
import { imageResizer } from './imageResizer';
import { readLocale } from './locale';
import { location } from './location';
import { network } from './network';
import { Pager } from './Pager';
import { createPermissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { createPushAdapter } from './push';
import { shareLink } from './share';
import { tokenStorage } from './tokenStorage';
import { WebView } from './WebView';
import { createBilling } from './billing';

export function createNativePlatform(
  apiUrl: string,
  AdSlot: PlatformServices['AdSlot'],
): PlatformServices {
  return {
    apiUrl,
    storage: createAsyncStorage('boltyard'),
    tokenStorage,
    network,
    locale: readLocale(),
    permissions: createPermissions(),
    location,
    push: createPushAdapter(),
    photoPicker,
    imageResizer,
    photoFiles,
    CameraView,
    billing: createBilling(),
    share: shareLink,
    AdSlot,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    CachedImage,
    Pager,
    WebView,
  };
}
