import type { Page, Route } from '@playwright/test';

import type { components } from '../../src/services/api/schema';
import {
  captureScreen,
  captureText,
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  signInDemoUser,
  test,
  type TestUser,
} from '../e2e/support';
import {
  countUnfinishedTransactions,
  payForFeature,
  pressOwnerAction,
  setPaymentOutcome,
} from '../e2e/support/selling';

const MY_LISTINGS_URL = /\/me\/listings/;

async function openMyListings(page: Page, user?: TestUser) {
  await openApp(page, { user });
  await openTab(page, 'My Listings');
}

/** The button is clickable once the sheet has stopped moving. */
async function captureSheetButton(
  page: Page,
  buttonName: string,
  name: string,
) {
  const button = page
    .getByRole('dialog')
    .getByRole('button', { name: buttonName, exact: true });
  await button.click({ trial: true });
  await captureScreen(page, name);
  return button;
}

test('groups', async ({ page, consoleMonitor }) => {
  await openMyListings(page, await signInDemoUser('seller'));
  await captureText(page, /^Featured until/, 'my-listings');
  await page.getByRole('radio', { name: 'Sold' }).click();
  await captureText(page, 'Relist', 'my-listings-sold');
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await captureText(page, 'Nothing hidden', 'my-listings-hidden-empty');

  await page.getByRole('radio', { name: 'Active' }).click();
  await page.getByRole('link', { name: '240SX SE' }).click();
  await captureText(page, /^Verified/, 'detail-owner');

  await page.getByRole('button', { name: 'Back' }).click();
  consoleMonitor.allowFailedRequests();
  await page.context().setOffline(true);
  await captureText(page, /Connect to make changes/, 'my-listings-offline');
});

test('action sheets', async ({ page }) => {
  const seller = await signInDemoUser('seller');
  const buyer = await signInDemoUser('tess');
  const { data } = await seller.api.GET('/me/listings', {
    params: { query: { q: '240sx se' } },
  });
  await buyer.api.POST('/conversations/{conversation_id}/messages', {
    params: { path: { conversation_id: `${data!.items[0]!.id}_${buyer.id}` } },
    body: { clientId: 'screenshot', text: 'I’ll take it.' },
  });
  await openMyListings(page, seller);

  await pressOwnerAction(page, '240SX SE', 'Mark Sold');
  await page.getByRole('radio', { name: buyer.displayName }).click();
  await (await captureSheetButton(page, 'Mark as sold', 'mark-sold')).click();
  await page.getByRole('radio', { name: /^Sold \d/ }).click();
  await captureText(page, /^Sold to/, 'my-listings-sold-to');

  await pressOwnerAction(page, '240SX SE', 'Sell similar');
  await captureText(page, /Details copied/, 'sell-similar');
  await openTab(page, 'My Listings');
  await pressOwnerAction(page, '240SX SE', 'Sell similar');
  await (
    await captureSheetButton(page, 'Cancel', 'sell-similar-draft')
  ).click();

  await page.getByRole('radio', { name: 'Active' }).click();
  await pressOwnerAction(page, '3-piece mesh', 'More actions');
  await (await captureSheetButton(page, 'Delete', 'listing-menu')).click();
  await captureSheetButton(page, 'Delete listing', 'delete-listing');
});

test('feature purchase', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/receipt/);
  await openMyListings(page, await signInDemoUser('seller'));
  await pressOwnerAction(page, '3-piece mesh', 'Feature');
  await captureSheetButton(page, 'Feature for $4.99', 'feature');
  await payForFeature(page, 'cancelled');
  await captureText(page, /Purchase cancelled/, 'feature-cancelled');
  await payForFeature(page, 'failed');
  await captureText(page, /isn’t responding/, 'feature-failed');

  for (const outcome of ['pending', 'rejected', 'paid'] as const) {
    await payForFeature(page, outcome);
    await (
      await captureSheetButton(page, 'Done', `feature-${outcome}`)
    ).click();
    await pressOwnerAction(page, '3-piece mesh', 'Feature');
  }
});

test('feature prices', async ({ page }) => {
  const creditsRoute = new Promise<Route>(resolve => {
    void page.route(/feature-credits/, resolve, { times: 1 });
  });
  await openMyListings(page, await signInDemoUser('seller'));
  await setPaymentOutcome(page, 'unavailable');
  await pressOwnerAction(page, '3-piece mesh', 'Feature');
  await page.getByText('Put it at the top').click({ trial: true });
  await captureScreen(page, 'feature-prices-loading');
  await (await creditsRoute).continue();
  await captureSheetButton(page, 'Retry', 'feature-prices-error');
});

test('feature saved as credit', async ({ page }) => {
  const seller = await createUser();
  const listing = await createListing(seller);
  await page.route(/\/receipt$/, async route => {
    await seller.api.POST('/listings/{listing_id}/mark-sold', {
      params: { path: { listing_id: listing.id } },
      body: {},
    });
    await route.continue();
  });
  await openMyListings(page, seller);
  await pressOwnerAction(page, listing.title, 'Feature');
  await payForFeature(page);
  await captureSheetButton(page, 'Done', 'feature-saved-as-credit');
});

test('feature credit', async ({ page }) => {
  const seller = await signInDemoUser('seller');
  const listing = await createListing(seller);
  await openMyListings(page, seller);
  await pressOwnerAction(page, listing.title, 'Feature');
  await payForFeature(page, 'interrupted');
  await expect.poll(() => countUnfinishedTransactions(page)).toBe(1);
  await captureScreen(page, 'feature-paying');
  await seller.api.DELETE('/listings/{listing_id}', {
    params: { path: { listing_id: listing.id } },
  });

  await page.goto('/');
  await openTab(page, 'My Listings');
  await captureText(page, /in credit/, 'my-listings-credit');
  await pressOwnerAction(page, '3-piece mesh', 'Feature');
  await captureSheetButton(page, 'Use credit', 'feature-credit');
});

test('guest, loading, error and empty', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(MY_LISTINGS_URL);
  await openMyListings(page);
  await captureText(page, /Turn spare parts/, 'my-listings-guest');

  await page.route(
    MY_LISTINGS_URL,
    async route => {
      await captureScreen(page, 'my-listings-loading');
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await openMyListings(page, await createUser());
  await captureText(page, /Couldn’t load/, 'my-listings-error');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureText(page, 'Nothing on sale', 'my-listings-empty');
});

test('search and extreme content', async ({ page }) => {
  await page.route(MY_LISTINGS_URL, async route => {
    const response = await route.fetch();
    const json =
      (await response.json()) as components['schemas']['MyListingPage'];
    json.totalCount = 3346;
    json.counts = { active: 2000, sold: 1234, hidden: 112 };
    json.items = json.items.map((item, index) => ({
      ...item,
      title:
        'ＢＮＲ３２純正ホイール 16インチ 4本セット 鍛造 センターキャップ付き ガリ傷なし 美品',
      status: index === 1 ? 'hidden' : item.status,
      isFeatured: false,
      priceCents: 99_999_999,
      viewCount: 1_234_567,
      messageCount: 1234,
      thumbnailUrl: null,
    }));
    await route.fulfill({ response, json });
  });
  await openMyListings(page, await signInDemoUser('seller'));
  await captureText(page, /1,234,567/, 'my-listings-extreme');
  await page.getByRole('searchbox').fill('intercooler');
  await captureText(page, 'No matches', 'my-listings-no-matches');
});
