import type { Page } from '@playwright/test';

import {
  captureScreen,
  createListing,
  createUser,
  expect,
  getButton,
  openApp,
  openTab,
  pressButton,
  test,
} from '../e2e/support';
import { getCards, submitKeyword } from '../e2e/support/search';

async function openLocalSearch(page: Page) {
  await openApp(page);
  await page.getByRole('radio', { name: 'Local' }).click();
  await openTab(page, 'Search');
}

test('keyword', async ({ page }) => {
  await openLocalSearch(page);
  await submitKeyword(page, 'forgde pistons');
  await expect(page.getByText('Partial matches')).toBeAttached();
  await captureScreen(page, 'search-results');

  await pressButton(page, 'Sort: Newest');
  await page.getByRole('radio', { name: 'Highest price' }).hover();
  await captureScreen(page, 'search-sort');
  await page.getByRole('radio', { name: 'Nearest' }).click();

  await pressButton(page, 'Clear search');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'search-start');

  await page.getByRole('searchbox').fill('co');
  await expect(getButton(page, /^coilover/)).toBeVisible();
  await captureScreen(page, 'search-suggestions');
});

test('filters', async ({ page }) => {
  await openLocalSearch(page);
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Wheels' }).click();
  await page.getByLabel('Max price').fill('2,500');
  await getButton(page, 'Currency: USD').scrollIntoViewIfNeeded();
  await getButton(page, /^Show \d/).hover();
  await captureScreen(page, 'search-filters');

  await page.getByRole('checkbox', { name: 'Vehicles' }).click();
  await page.getByLabel('From year').fill('2003');
  await page.getByLabel('To year').fill('1990');
  await captureScreen(page, 'search-filters-error');

  await page.getByLabel('To year').fill('2005');
  await pressButton(page, 'Show 0 results');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'search-empty');
});

test('map', async ({ page }) => {
  await openLocalSearch(page);
  await submitKeyword(page, '');
  await page.getByRole('radio', { name: 'Map' }).click();
  await getButton(page, /^\d+ listings/)
    .first()
    .waitFor();
  await captureScreen(page, 'search-map');

  await getButton(page, /^Listing, /)
    .first()
    .dispatchEvent('click');
  await expect(getCards(page)).toBeVisible();
  await captureScreen(page, 'search-map-card');

  await getCards(page).click();
  await getButton(page, 'Directions').scrollIntoViewIfNeeded();
  await captureScreen(page, 'listing-area');
});

test('listings at one point', async ({ page }) => {
  const seller = await createUser();
  await createListing(seller, { title: 'Miata hardtop' });
  await createListing(seller, {
    title:
      'ＢＮＲ３２純正 hardtop with headliner, defroster, side latches and a storage stand',
    priceCents: 99_999_999,
  });
  await openLocalSearch(page);
  await submitKeyword(page, 'hardtop');
  await page.getByRole('radio', { name: 'Map' }).click();
  await pressButton(page, '2 listings');
  await expect(getCards(page)).toHaveCount(2);
  await captureScreen(page, 'search-map-shared-point');
});

test('loading, error and offline', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/./);
  await openLocalSearch(page);
  const request = new Promise<() => Promise<void>>(resolve => {
    void page.route(/listings\?.*q=turbo/, route =>
      resolve(() => route.fulfill({ status: 500 })),
    );
  });
  await submitKeyword(page, 'turbo');
  const failRequest = await request;
  await captureScreen(page, 'search-loading');

  await failRequest();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-error');

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('Couldn’t load this area.')).toBeVisible();
  await captureScreen(page, 'search-map-offline');
});
