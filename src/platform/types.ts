import type { ComponentType } from 'react';

import type { AdSlotProps } from './ads';
import type {
  CameraViewProps,
  ImageResizer,
  PhotoFiles,
  PhotoPicker,
} from './photos';

import type { PushAdapter } from './push';
import type { PagerProps, WebViewProps } from './views';
import type { Billing } from './billing';
import type { ShareLink } from './sharing';

export type Coordinates = { lat: number; lng: number };

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type TokenStorage = {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type Network = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};

export type Locale = {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** ISO 4217. */
  currencyCode: string;
  decimalSeparator: string;
};

export type PermissionName = 'location' | 'camera' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permissions = {
  /** Never shows a system prompt. */
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
};

export type Location = {
  /** Requires the location permission. Rejects when no position is available in time. */
  getPosition: () => Promise<Coordinates>;
};

/** The image fills its parent. */
export type CachedImageProps = {
  uri: string;
  headers?: Record<string, string>;
  resizeMode?: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
};

/** Every capability that needs a phone or a vendor. Each entry point supplies one set. */
export type PlatformServices = {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: Network;
  locale: Locale;
  permissions: Permissions;
  location: Location;
  /** Null on a system that cannot receive pushes. */
  push: PushAdapter | null;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  photoFiles: PhotoFiles;
  CameraView: ComponentType<CameraViewProps>;
  billing: Billing;
  share: ShareLink;
  /** Renders an ad with its own top margin, or nothing. */
  AdSlot: ComponentType<AdSlotProps>;
  hideSplashScreen: () => void;
  CachedImage: ComponentType<CachedImageProps>;
  Pager: ComponentType<PagerProps>;
  WebView: ComponentType<WebViewProps>;
};
