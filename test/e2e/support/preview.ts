import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './settings';

type Permission = 'location' | 'camera' | 'notifications';

export type AppOptions = {
  /** Omitted for a guest. */
  user?: { id: string; token: string };
  /** The device's position. The preview's default is Torrance, California. */
  position?: { lat: number; lng: number };
  deniedPermissions?: Permission[];
  /** Shows the API's banners, as a release build does, instead of the placeholder ad. */
  usesBanners?: boolean;
  /** A deep link's path, such as /listings/<id>. */
  path?: string;
};

/** Replaces the device's storage once, so a reload keeps what the app stored. */
export async function openApp(page: Page, options: AppOptions = {}) {
  const {
    user,
    position,
    deniedPermissions,
    usesBanners,
    path = '/',
  } = options;
  const localStorage = Object.entries({
    // redux-persist stores each property of a slice as its own JSON text.
    'persist:session':
      user && JSON.stringify({ userId: JSON.stringify(user.id) }),
    'boltyard.token': user?.token,
    'preview.usesBanners': usesBanners ? 'true' : undefined,
    'preview.position': position && JSON.stringify(position),
    'preview.deniedPermissions':
      deniedPermissions && JSON.stringify(deniedPermissions),
  }).flatMap(([name, value]) => (value ? [{ name, value }] : []));
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: PREVIEW_URL, localStorage }],
  });
  await page.goto(path);
}

/** Answers the photo picker or camera that `openPicker` opens. */
export async function choosePhotos(
  page: Page,
  openPicker: () => Promise<void>,
  photoPaths: string[],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await fileChooser.setFiles(photoPaths);
}
