import type { Page } from '@playwright/test';

import {
  captureScreen,
  createApiClient,
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  PHOTO_PATHS,
  signInDemoUser,
  test,
} from '../e2e/support';
import { addBanner, scrollToAd } from '../e2e/support/banners';
import { API_URL } from '../e2e/support/settings';

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

async function captureWebPage(page: Page, path: string, name: string) {
  const phoneViewport = page.viewportSize()!;
  await page.goto(`${API_URL}${path}`);
  await captureScreen(page, `web-${name}`);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await captureScreen(page, `web-${name}-desktop`);
  await page.setViewportSize(phoneViewport);
}

test('placeholder ad', async ({ page }) => {
  await openApp(page);
  await scrollToAd(page);
  await captureScreen(page, 'ad-placeholder');
});

test('banner with the longest texts', async ({ page }) => {
  addBanner({
    '--headline': 'Radiator recoring and pressure testing, ready in three days',
    '--action-label': 'Get a quote',
    '--url': 'https://shop.example/radiators',
    '--image': PHOTO_PATHS[0],
  });
  await openApp(page, { usesBanners: true });
  await scrollToAd(page);
  await captureScreen(page, 'ad-banner');
});

test('sharing note', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await openTab(page, 'Sell');
  await page
    .getByText('We also share')
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'sell-sharing-note');
});

test('public listing', async ({ page }) => {
  const { data } = await createApiClient().GET('/listings', {
    params: { query: { category: 'vehicles' } },
  });
  const listingId = data!.items[0]!.id;
  await captureWebPage(page, `/public/listings/${listingId}`, 'listing');

  await openApp(page, { path: `/listings/${listingId}` });
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await captureScreen(page, 'listing-from-link');
});

test('public listing with extreme content, then sold', async ({ page }) => {
  const seller = await createUser();
  const { id } = await createListing(seller, {
    title: 'W'.repeat(80),
    priceType: 'negotiable',
    priceCents: 99_999_999,
  });
  await captureWebPage(page, `/public/listings/${id}`, 'extreme');

  await seller.api.POST('/listings/{listing_id}/mark-sold', {
    params: { path: { listing_id: id } },
    body: {},
  });
  await captureWebPage(page, `/public/listings/${id}`, 'sold');
});

test('other public pages', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  await captureWebPage(page, '/public/listings/unknown', 'unavailable');
  await captureWebPage(
    page,
    `/public/conversations/${crypto.randomUUID()}`,
    'conversation',
  );
  await captureWebPage(page, '/legal/terms', 'terms');
});
