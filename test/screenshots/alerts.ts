import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureSheet,
  createListing,
  createUser,
  expect,
  openApp,
  signInDemoUser,
  test,
} from '../e2e/support';
import { getButton, getCards, submitKeyword } from '../e2e/support/search';

const SCREENS = [
  { row: /^Favorites/, name: 'favorites', emptyTitle: 'No favorites yet' },
  {
    row: /^Saved searches/,
    name: 'saved-searches',
    emptyTitle: 'No saved searches',
  },
];

async function captureText(page: Page, text: string | RegExp, name: string) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

test('favorites', async ({ page, consoleMonitor }) => {
  const buyer = await signInDemoUser('buyer');
  const seller = await signInDemoUser('seller');
  const { id } = await createListing(seller, {
    title:
      'ＢＮＲ３２純正ホイール 16インチ 4本セット 鍛造 センターキャップ付き ガリ傷なし 美品',
    priceCents: 99_999_999,
  });
  const params = { path: { listing_id: id } };
  await buyer.api.PUT('/me/favorites/{listing_id}', { params });
  await seller.api.POST('/listings/{listing_id}/mark-sold', {
    params,
    body: {},
  });
  await openApp(page, { user: buyer });
  await getButton(page, 'Add to favorites').first().click();
  await captureScreen(page, 'favorites-browse');

  await getButton(page, /profile/i).click();
  await captureText(page, 'Saved searches', 'favorites-profile');
  await getButton(page, /^Favorites/).click();
  await captureText(page, 'Sold', 'favorites');
  await getCards(page, 'coilovers').click();
  await captureText(page, /^Verified/, 'favorites-detail');

  await getButton(page, 'Back').click();
  consoleMonitor.allowFailedRequests();
  await page.context().setOffline(true);
  await getButton(page, 'Remove from favorites').first().click();
  await captureText(page, /change your favorites/, 'favorites-offline');
});

test('saved searches', async ({ page, consoleMonitor }) => {
  const buyer = await signInDemoUser('buyer');
  await buyer.api.POST('/me/saved-searches', {
    body: {
      name: 'ＢＮＲ３２純正ホイール 16インチ 4本セット 鍛造 センターキャップ付き ガリ傷なし 美品',
      filters: {
        q: 'BNR32',
        category: 'vehicles',
        make: 'Nissan',
        model: 'Skyline GT-R',
        minYear: 1989,
        maxYear: 1994,
        maxPriceCents: 99_999_999,
        currency: 'USD',
      },
    },
  });
  await openApp(page, { user: buyer });
  await getButton(page, /profile/i).click();
  await getButton(page, /^Saved searches/).click();
  await captureText(page, /\d new/, 'saved-searches');
  await getButton(page, 'Delete sr20det').click();
  await captureSheet(page, 'saved-searches-delete');
  await getButton(page, 'Delete search').click();
  await captureText(page, 'Saved search deleted', 'saved-searches-deleted');

  await getCards(page, 'Wheels').click();
  await captureText(page, /Alerts are on/, 'saved-searches-opened');
  await submitKeyword(page, 'forgd');
  await captureText(page, /Showing results for/, 'saved-searches-row');
  await getButton(page, 'Save search').click();
  await captureSheet(page, 'saved-searches-spelling');
  await getButton(page, 'Save as corrected').click();
  await getButton(page, 'Manage').click();

  consoleMonitor.allowFailedRequests();
  await page.context().setOffline(true);
  await captureText(page, /Connect to make changes/, 'saved-searches-offline');
});

for (const { row, name, emptyTitle } of SCREENS) {
  test(`no ${name}`, async ({ page }) => {
    await openApp(page, { user: await createUser() });
    await getButton(page, /profile/i).click();
    await getButton(page, row).click();
    await captureText(page, emptyTitle, `${name}-empty`);
  });
}
