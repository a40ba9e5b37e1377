import { BannerAdSlot } from '../../src/components/ads/BannerAdSlot';
import type { PlatformServices } from '../../src/platform/types';
import { PlaceholderAdSlot } from '../PlaceholderAdSlot';
import {
  locale,
  location,
  network,
  permissions,
  readPreviewSetting,
} from './device';
import { imageResizer, photoFiles, photoPicker } from './photos';
import { PreviewCamera } from './PreviewCamera';
import { PreviewImage } from './PreviewImage';
import { PreviewPager } from './PreviewPager';
import { PreviewWebView } from './PreviewWebView';
import { push } from './push';
import { shareLink } from './share';
import { storage, tokenStorage } from './storage';
import { createFakeBilling, type PaymentOutcome } from '../../test/fakeBilling';

/** Defined by vite.config.mts. */
declare const PREVIEW_API_URL: string;

export const previewPlatform: PlatformServices = {
  apiUrl: PREVIEW_API_URL,
  storage,
  tokenStorage,
  network,
  locale,
  permissions,
  location,
  push,
  photoPicker,
  imageResizer,
  photoFiles,
  CameraView: PreviewCamera,
  billing: createFakeBilling(storage, () =>
    readPreviewSetting<PaymentOutcome>('paymentOutcome', 'paid'),
  ),
  share: shareLink,
  AdSlot: readPreviewSetting('usesBanners', false)
    ? BannerAdSlot
    : PlaceholderAdSlot,
  hideSplashScreen: () => undefined,
  CachedImage: PreviewImage,
  Pager: PreviewPager,
  WebView: PreviewWebView,
};
