import {
  captureScreen,
  captureSheet,
  captureText,
  createListing,
  createUser,
  getButton,
  openApp,
  pressButton,
  signInDemoUser,
  test,
} from '../e2e/support';
import { getCards, submitKeyword } from '../e2e/support/search';

const SCREENS = [
  { row: /^Favorites/, name: 'favorites', emptyTitle: 'No favorites yet' },
  {
    row: /^Saved searches/,
    name: 'saved-searches',
    emptyTitle: 'No saved searches',
  },
];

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
  await pressButton(page, /^Favorites/);
  await captureText(page, 'Sold', 'favorites');
  await getCards(page, 'coilovers').click();
  await captureText(page, /^Verified/, 'favorites-detail');

  await pressButton(page, 'Back');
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
  await pressButton(page, /^Saved searches/);
  await captureText(page, /\d new/, 'saved-searches');
  await pressButton(page, 'Delete sr20det');
  await captureSheet(page, 'saved-searches-delete');
  await pressButton(page, 'Delete search');
  await captureText(page, 'Saved search deleted', 'saved-searches-deleted');

  await getCards(page, 'Wheels').click();
  await captureText(page, /Alerts are on/, 'saved-searches-opened');
  await submitKeyword(page, 'forgd');
  await captureText(page, /Showing results for/, 'saved-searches-row');
  await pressButton(page, 'Save search');
  await captureSheet(page, 'saved-searches-spelling');
  await pressButton(page, 'Save as corrected');
  await pressButton(page, 'Manage');

  consoleMonitor.allowFailedRequests();
  await page.context().setOffline(true);
  await captureText(page, /Connect to make changes/, 'saved-searches-offline');
});

for (const { row, name, emptyTitle } of SCREENS) {
  test(`no ${name}`, async ({ page }) => {
    await openApp(page, { user: await createUser() });
    await getButton(page, /profile/i).click();
    await pressButton(page, row);
    await captureText(page, emptyTitle, `${name}-empty`);
  });
}
