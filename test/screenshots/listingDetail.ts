import type { Page, Route } from '@playwright/test';

import {
  captureScreen,
  createListing,
  createUser,
  expect,
  openApp,
  test,
} from '../e2e/support';

const DETAIL_URL = /\/listings\/[\w-]+$/;

function openListing(page: Page, title: RegExp) {
  return page.getByRole('link', { name: title }).click();
}

test('listing', async ({ page }) => {
  await openApp(page);
  await openListing(page, /3-piece mesh/);
  await expect(page.getByText(/^Verified/)).toBeAttached();
  await captureScreen(page, 'detail-wheels');

  await page.getByRole('button', { name: /Enlarge photo 1/ }).click();
  await expect(page.getByRole('dialog', { name: 'Photos' })).toBeVisible();
  await captureScreen(page, 'detail-photo-viewer');

  await page.getByRole('button', { name: 'Close photos' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openListing(page, /240SX SE/);
  await expect(page.getByText(/^Verified/)).toBeAttached();
  await captureScreen(page, 'detail-vehicle');

  // A tall screen shows so much that the photo cannot scroll away.
  await page.setViewportSize({ ...page.viewportSize()!, height: 568 });
  await page
    .getByTestId('listing-detail')
    .evaluate(element => (element.scrollTop = element.scrollHeight));
  await expect(page.getByTestId('header-background')).toHaveCSS('opacity', '1');
  await captureScreen(page, 'detail-scrolled');
});

test('loading and offline', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  const detailRoute = new Promise<Route>(
    resolve => void page.route(DETAIL_URL, resolve),
  );
  await openApp(page);
  await openListing(page, /3-piece mesh/);
  const route = await detailRoute;
  await captureScreen(page, 'detail-loading');

  await page.context().setOffline(true);
  await route.abort();
  await expect(page.getByText('Couldn’t load the details')).toBeAttached();
  await captureScreen(page, 'detail-offline');
});

test('own sold listing with a video', async ({ page }) => {
  const seller = await createUser();
  const listing = await createListing(seller, {
    title: 'Two-row radiator',
    youtubeUrl: 'youtu.be/abcdefghijk',
  });
  await openApp(page, { user: seller });
  await expect(page.getByText(listing.title)).toBeVisible();
  await seller.api.POST('/listings/{listing_id}/mark-sold', {
    params: { path: { listing_id: listing.id } },
    body: {},
  });
  await openListing(page, /Two-row radiator/);
  await expect(page.getByText('Sold', { exact: true })).toBeVisible();
  await captureScreen(page, 'detail-own-sold');

  await page.getByRole('button', { name: /Watch the video/ }).click();
  await expect(page.getByText('The video can’t play here.')).toBeVisible();
  await page.getByRole('button', { name: 'Open in YouTube' }).hover();
  await captureScreen(page, 'detail-video-failed');
});

test('deleted listing', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(DETAIL_URL);
  const seller = await createUser();
  const listing = await createListing(seller, { title: 'Two-row radiator' });
  await openApp(page);
  await expect(page.getByText(listing.title)).toBeVisible();
  await seller.api.DELETE('/listings/{listing_id}', {
    params: { path: { listing_id: listing.id } },
  });
  await openListing(page, /Two-row radiator/);
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'detail-unavailable');
});
