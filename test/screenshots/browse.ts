import type { Page, Route } from '@playwright/test';

import {
  captureScreen,
  createListing,
  createUser,
  expect,
  openApp,
  signInDemoUser,
  test,
} from '../e2e/support';

const FEED_URL = /\/listings(\?|$)/;
const NEXT_PAGE_URL = /\/listings\?.*cursor=/;
const DEATH_VALLEY = { lat: 36.46, lng: -116.87 };

function waitForCards(page: Page) {
  return expect(page.getByRole('link').first()).toBeVisible();
}

function scrollFeed(page: Page, top: number) {
  return page
    .getByTestId('listing-list')
    .locator('xpath=descendant-or-self::div')
    .evaluateAll((elements, offset) => {
      elements.forEach(element => (element.scrollTop = offset));
    }, top);
}

test('feed', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await waitForCards(page);
  await captureScreen(page, 'browse-local');

  await page.getByRole('button', { name: 'Torrance · 50 km' }).click();
  await page.getByRole('radio', { name: '100 km' }).click();
  await captureScreen(page, 'browse-area-sheet');

  await page.getByRole('button', { name: 'Show listings' }).click();
  await page.getByRole('radio', { name: 'Worldwide' }).click();
  await waitForCards(page);
  await scrollFeed(page, 900);
  await captureScreen(page, 'browse-worldwide-scrolled');
});

test('offline', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  await openApp(page);
  await waitForCards(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await expect(page.getByText(/Showing listings from/)).toBeVisible();
  await captureScreen(page, 'browse-offline');
});

test('loading and errors', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(FEED_URL);
  const failure = {
    status: 500,
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  const feedRoute = new Promise<Route>(
    resolve => void page.route(FEED_URL, resolve, { times: 1 }),
  );
  await page.route(NEXT_PAGE_URL, route => route.fulfill(failure));
  await openApp(page, { deniedPermissions: ['location'] });
  const route = await feedRoute;
  await captureScreen(page, 'browse-loading');

  await route.fulfill(failure);
  await expect(page.getByText('Couldn’t load listings')).toBeVisible();
  await captureScreen(page, 'browse-error');

  await page.getByRole('button', { name: 'Retry' }).click();
  await waitForCards(page);
  await expect(async () => {
    await scrollFeed(page, 10_000);
    await expect(page.getByText('Couldn’t load more')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await captureScreen(page, 'browse-next-page-error');
});

test('empty radius', async ({ page }) => {
  await openApp(page, { position: DEATH_VALLEY });
  await page.getByRole('radio', { name: 'Wheels' }).click();
  await expect(page.getByText('Nothing in Wheels within 50 km')).toBeVisible();
  await captureScreen(page, 'browse-empty-radius');
});

test.describe('without demo data', () => {
  test.use({ withDemoData: false });

  test('empty app with location denied', async ({ page }) => {
    await openApp(page, { deniedPermissions: ['location'] });
    await expect(page.getByText(/No listings yet/)).toBeVisible();
    await captureScreen(page, 'browse-empty');
  });

  test('extreme content', async ({ page }) => {
    const seller = await createUser();
    await createListing(seller, {
      title: 'Stock radiator',
      priceType: 'free',
      priceCents: 0,
    });
    await createListing(seller, {
      title: 'ＢＮＲ３２純正ホイール４本セット、'.repeat(5).slice(0, 80),
      priceType: 'negotiable',
      priceCents: 100_000_000,
      currency: 'JPY',
      placeName: 'Rancho Palos Verdes Peninsula Estates, CA',
    });
    await openApp(page);
    await waitForCards(page);
    await captureScreen(page, 'browse-extreme');

    await page.getByRole('link').first().click();
    await expect(page.getByText('Alex Rivera')).toBeAttached();
    await captureScreen(page, 'detail-extreme');
  });
});
