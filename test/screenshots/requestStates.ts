import type { Page } from '@playwright/test';

import {
  captureScreen,
  getButton,
  openApp,
  pressButton,
  signInDemoUser,
  test,
} from '../e2e/support';
import { getCards } from '../e2e/support/search';
import { API_URL } from '../e2e/support/settings';

type ScreenCase = {
  name: string;
  /** The path of the request that fills the screen. */
  apiPath: RegExp;
  /** Starts on Browse. */
  openScreen: (page: Page) => Promise<void>;
};

async function openProfileRow(page: Page, name: RegExp) {
  await pressButton(page, 'Profile');
  await pressButton(page, name);
}

const SCREEN_CASES: ScreenCase[] = [
  {
    name: 'notifications',
    apiPath: /^\/notifications$/,
    openScreen: page => pressButton(page, /^Notifications/),
  },
  {
    name: 'favorites',
    apiPath: /^\/me\/favorites$/,
    openScreen: page => openProfileRow(page, /^Favorites/),
  },
  {
    name: 'saved-searches',
    apiPath: /^\/me\/saved-searches$/,
    openScreen: page => openProfileRow(page, /^Saved searches/),
  },
  {
    name: 'garage',
    apiPath: /^\/me\/vehicles$/,
    openScreen: page => openProfileRow(page, /^My Garage/),
  },
  {
    name: 'blocked-users',
    apiPath: /^\/me\/blocks$/,
    openScreen: page => openProfileRow(page, /^Blocked users/),
  },
  {
    name: 'legal',
    apiPath: /^\/legal$/,
    openScreen: page => openProfileRow(page, /^Safety tips/),
  },
  {
    name: 'seller',
    apiPath: /^\/sellers\/[\w-]+$/,
    openScreen: async page => {
      await getCards(page, '240SX SE').click();
      await page.getByRole('link', { name: /Verified/ }).click();
    },
  },
];

for (const { name, apiPath, openScreen } of SCREEN_CASES) {
  test(`${name} while loading, failed and offline`, async ({
    page,
    consoleMonitor,
  }) => {
    consoleMonitor.allowFailedRequests();
    let releaseResponse = () => {};
    const released = new Promise<void>(resolve => (releaseResponse = resolve));
    await page.route(
      url => url.origin === API_URL && apiPath.test(url.pathname),
      route => released.then(() => route.fulfill({ status: 500 })),
    );
    await openApp(page, { user: await signInDemoUser('buyer') });
    await openScreen(page);
    await page.getByRole('progressbar').last().waitFor();
    await captureScreen(page, `${name}-loading`);

    releaseResponse();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${name}-error`);

    await page.unrouteAll();
    await page.context().setOffline(true);
    await pressButton(page, 'Retry');
    await page.getByText(/^You’re offline/).waitFor();
    await captureScreen(page, `${name}-offline-uncached`);
  });
}
