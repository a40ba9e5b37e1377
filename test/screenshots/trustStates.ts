import type { Page, Route } from '@playwright/test';

import {
  captureScreen,
  createUser,
  expect,
  openApp,
  pressButton,
  test,
} from '../e2e/support';
import { addBanner, scrollToAd } from '../e2e/support/banners';
import { createNegotiation, postMessage } from '../e2e/support/chat';
import { fillReview, postReview } from '../e2e/support/trust';

async function captureReportSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Send report' }).hover();
  await captureScreen(page, name);
}

test('Buyer mark', async ({ page }) => {
  const { seller, buyer, listing, conversationId } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'I’ll take it.' });
  await seller.api.POST('/listings/{listing_id}/mark-sold', {
    params: { path: { listing_id: listing.id } },
    body: { buyerId: buyer.id },
  });
  await postReview(buyer, listing.id, 'One bracket was cracked.');
  await openApp(page, { path: `/listings/${listing.id}` });
  await page.getByTestId('review-card').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-buyer');
});

test('reviews in each state', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  const { buyer, listing } = await createNegotiation();
  await postReview(await createUser(), listing.id, 'One bracket was cracked.');
  const reviewsRoute = new Promise<Route>(
    resolve => void page.route(`**/listings/${listing.id}/reviews*`, resolve),
  );
  await openApp(page, { user: buyer, path: `/listings/${listing.id}` });
  const route = await reviewsRoute;
  await page
    .getByRole('button', { name: 'Report this listing' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-loading');

  await route.fulfill({ status: 500 });
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await pressButton(page, 'Write Review');
  await fillReview(page, '4 stars', 'Fitted in an afternoon.');
  await page.context().setOffline(true);
  await expect(page.getByText(/^Connect to/).last()).toBeVisible();
  await captureScreen(page, 'reviews-form-offline');
});

test('report from a chat', async ({ page }) => {
  const { seller, buyer, conversationId, path } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'Send me your code.' });
  await openApp(page, { user: seller, path });
  await pressButton(page, 'More options');
  await pressButton(page, 'Report');
  await captureReportSheet(page, 'report-chat');
});

test('report of an ad', async ({ page }) => {
  addBanner({
    '--headline': 'Corner balancing this weekend',
    '--action-label': 'Book',
    '--url': 'https://shop.example/balancing',
  });
  await openApp(page, { user: await createUser(), usesBanners: true });
  await scrollToAd(page);
  await page.getByRole('button', { name: 'Report this ad' }).first().click();
  await captureReportSheet(page, 'report-ad');
});

test('suspended sign-in', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  const error = { code: 'account_suspended', message: 'Suspended' };
  await page.route(/\/auth\/sign-in/, route =>
    route.fulfill({ status: 403, json: { error } }),
  );
  await openApp(page);
  await pressButton(page, 'Sign in');
  await page.getByLabel('E-mail', { exact: true }).fill('kai@example.com');
  await page.getByLabel('Password', { exact: true }).fill('a-long-password');
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(page.getByText('Suspended by mistake?')).toBeVisible();
  await captureScreen(page, 'sign-in-suspended');
});
