import type { Page, Route } from '@playwright/test';

import {
  captureScreen,
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  pressButton,
  signInDemoUser,
  test,
} from '../e2e/support';
import {
  fillReview,
  findModerationCard,
  openModeration,
} from '../e2e/support/trust';

const QUEUE_URL = /\/moderation\/queue/;

async function openListing(page: Page, login: string, keyword: string) {
  const user = await signInDemoUser(login);
  const { data } = await user.api.GET('/listings', {
    params: { query: { q: keyword } },
  });
  await openApp(page, { user, path: `/listings/${data!.items[0]!.id}` });
}

async function captureSheetFooter(page: Page, name: string) {
  await expect(
    page.getByRole('dialog').getByRole('button').last(),
  ).toBeInViewport({ ratio: 1 });
  await page.getByRole('dialog').getByRole('button').last().hover();
  await captureScreen(page, name);
}

test('reviews and seller', async ({ page }) => {
  await openListing(page, 'buyer', 'coilovers');
  await expect(page.getByTestId('review-card')).toHaveCount(3);
  await page
    .getByRole('button', { name: 'Report this listing' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-section');

  await pressButton(page, 'See all 4 reviews');
  await expect(
    page.getByTestId('review-card').filter({ visible: true }),
  ).toHaveCount(4);
  await captureScreen(page, 'reviews-all');
  await pressButton(page, 'Back');

  await pressButton(page, 'Write Review');
  await pressButton(page, 'Post review');
  await expect(page.getByText('Choose 1 to 5 stars')).toBeVisible();
  await captureScreen(page, 'reviews-form-errors');
  await fillReview(
    page,
    '4 stars',
    'Fitted in an afternoon. Firm, but fine on the street.',
  );
  await captureScreen(page, 'reviews-form');
  await pressButton(page, 'Post review');
  await pressButton(page, 'Delete your review');
  await captureSheetFooter(page, 'reviews-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Report this listing');
  await page.getByRole('radio', { name: 'Counterfeit' }).click();
  await captureSheetFooter(page, 'report-listing');
  await pressButton(page, 'Send report');

  await page.getByRole('link', { name: /South Bay Performance/ }).click();
  await expect(page.getByRole('link', { name: /big brake kit/ })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'seller-listings');
  await page.getByRole('radio', { name: 'Reviews' }).click();
  await captureScreen(page, 'seller-reviews');
});

test('extreme seller', async ({ page }) => {
  const seller = await createUser({
    businessName:
      '森ガレージ Performance Import Parts and Restoration of Greater Los Angeles County',
    businessType: 'salvage_yard',
  });
  const listing = await createListing(seller);
  await openApp(page, { path: `/listings/${listing.id}` });
  await page
    .getByRole('button', { name: 'Report this listing' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-empty');

  await page.getByRole('link', { name: /森ガレージ/ }).click();
  await page.getByRole('radio', { name: 'Reviews' }).click();
  await expect(page.getByText('Reviews from buyers')).toBeVisible();
  await captureScreen(page, 'seller-extreme');
});

test('hidden listing', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('andre') });
  await openTab(page, 'My Listings');
  await page.getByRole('radio', { name: /Hidden/ }).click();
  const link = page.getByRole('link', { name: /serial number removed/ });
  await expect(link).toBeVisible();
  await captureScreen(page, 'moderation-owner-list');

  await link.click();
  await expect(page.getByText(/Reason: /)).toBeVisible();
  await captureScreen(page, 'moderation-owner-detail');
});

test('moderation', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('moderator') });
  await openModeration(page);
  const card = findModerationCard(page, 'GT3076').first();
  await expect(card).toBeVisible();
  await captureScreen(page, 'moderation-reports');

  await card.getByRole('button', { name: /GT3076/ }).click();
  await page
    .getByRole('button', { name: /Suspend Andre/ })
    .scrollIntoViewIfNeeded();
  await captureSheetFooter(page, 'moderation-context');
  await page.getByRole('button', { name: /Suspend Andre/ }).click();
  await pressButton(page, 'Scamming buyers');
  await captureSheetFooter(page, 'moderation-suspend');
  await pressButton(page, 'Suspend user');

  await card.getByRole('button', { name: 'Hide' }).click();
  await pressButton(page, 'Looks like a scam');
  await captureSheetFooter(page, 'moderation-hide');
  await pressButton(page, 'Hide listing');

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await captureScreen(page, 'moderation-history');
});

test('moderation while loading, failed and empty', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests();
  const emptyPage = { json: { items: [], nextCursor: null } };
  const queueRoute = new Promise<Route>(
    resolve => void page.route(QUEUE_URL, resolve),
  );
  await page.route(/\/moderation\/actions/, route => route.fulfill(emptyPage));
  await openApp(page, { user: await signInDemoUser('moderator') });
  await openModeration(page);
  const route = await queueRoute;
  await captureScreen(page, 'moderation-loading');

  await route.fulfill({ status: 500 });
  await expect(page.getByText('Couldn’t load reports')).toBeVisible();
  await captureScreen(page, 'moderation-error');

  await page.route(QUEUE_URL, nextRoute => nextRoute.fulfill(emptyPage));
  await pressButton(page, 'Retry');
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen(page, 'moderation-empty');
});
