import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  openApp,
  openTab,
  PHOTO_PATHS,
  pressButton,
  signInDemoUser,
  test,
  uploadPhoto,
} from '../e2e/support';
import {
  createNegotiation,
  getComposer,
  postMessage,
  sendText,
  submitOffer,
} from '../e2e/support/chat';

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test.use({ withDemoData: false });

test('empty inbox and notifications', async ({ page }) => {
  const { buyer } = await createNegotiation();
  await openApp(page);
  await openTab(page, /^Inbox/);
  await captureWithText(page, 'Talk to buyers', 'inbox-guest');
  await openApp(page, { user: buyer });
  await pressButton(page, 'Notifications');
  await captureWithText(page, 'Nothing new', 'notifications-empty');
  await pressButton(page, 'Back');
  await openTab(page, /^Inbox/);
  await captureWithText(page, 'No messages yet', 'inbox-empty');
});

test('loading and errors', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/conversations/);
  const { buyer, path } = await createNegotiation();
  let startRefusing = () => {};
  const refusal = new Promise<void>(resolve => {
    startRefusing = resolve;
  });
  await page.route(/\/conversations/, async route => {
    if (route.request().isNavigationRequest()) {
      return route.continue();
    }
    await refusal;
    const headers = { 'Access-Control-Allow-Origin': '*' };
    return route.fulfill({ status: 500, headers });
  });
  await openApp(page, { user: buyer, path });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');
  await pressButton(page, 'Back');
  await openTab(page, /^Inbox/);
  await captureScreen(page, 'inbox-loading');
  startRefusing();
  await captureWithText(page, 'Couldn’t load conversations', 'inbox-error');
  await page.goto(path);
  await captureWithText(page, 'Couldn’t load this', 'chat-error');
});

test('buyer', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  const { seller, buyer, listing } = await createNegotiation();
  await openApp(page, { user: buyer, path: `/listings/${listing.id}` });
  await captureWithText(page, 'Message Seller', 'listing-buyer-actions');
  await pressButton(page, 'Message Seller');
  await captureWithText(page, 'Is this still available?', 'chat-new');
  await pressButton(page, 'Make an offer');
  await pressButton(page, '$162');
  await captureScreen(page, 'chat-offer-sheet');
  await submitOffer(page, '160');
  await getComposer(page).fill('Far too long. '.repeat(150));
  await captureWithText(page, /characters too long/, 'chat-too-long');

  await page.context().setOffline(true);
  await sendText(page, 'Can you hold it until Saturday?');
  await captureWithText(page, 'Waiting for a connection', 'chat-offline');
  await seller.api.PUT('/me/blocks/{user_id}', {
    params: { path: { user_id: buyer.id } },
  });
  await page.context().setOffline(false);
  await captureWithText(page, /^Not sent/, 'chat-failed');
});

test('first message offline', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests();
  const { buyer, listing } = await createNegotiation();
  await openApp(page, { user: buyer, path: `/listings/${listing.id}` });
  await expect(page.getByText('Message Seller')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Message Seller');
  await sendText(page, 'Is this still available?');
  await captureWithText(page, 'Waiting for a connection', 'chat-new-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, /^Inbox/);
  await captureWithText(page, 'Waiting to send', 'inbox-unstarted');
});

test('seller', async ({ page }) => {
  const { seller, buyer, conversationId, path } = await createNegotiation();
  const { id: imageId } = await uploadPhoto(seller, PHOTO_PATHS[1]);
  await postMessage(buyer, conversationId, {
    text: 'Could you show the mark on the top tank?',
  });
  await postMessage(seller, conversationId, { imageId });
  await postMessage(seller, conversationId, {
    text: 'Here it is. It would polish out.',
  });
  await buyer.api.POST('/conversations/{conversation_id}/offers', {
    params: { path: { conversation_id: conversationId } },
    body: { clientId: 'offer-1', amountCents: 15_000 },
  });
  await openApp(page, { user: seller, path });
  await captureWithText(page, 'Counter', 'chat');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'chat-photo');
  await pressButton(page, 'Close photos');
  await pressButton(page, 'Accept');
  await captureWithText(page, 'You agreed on a price', 'chat-accepted');
  await pressButton(page, 'Reserve');
  await captureWithText(page, 'Reserved for this buyer', 'chat-reserved');
  await pressButton(page, 'More options');
  await pressButton(page, 'Block User');
  await page.getByRole('button', { name: 'Cancel' }).click({ trial: true });
  await captureScreen(page, 'chat-block');
  await pressButton(page, 'Block');
  await captureWithText(page, 'You blocked this user', 'chat-blocked');
});

test('sale', async ({ page }) => {
  const { seller, buyer, conversationId, path } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'I’ll take it.' });
  await openApp(page, { user: seller, path });
  await pressButton(page, 'More options');
  await pressButton(page, 'Mark Sold');
  await page.getByRole('button', { name: 'Cancel' }).click({ trial: true });
  await captureScreen(page, 'chat-sale');
  await pressButton(page, 'Mark as sold');
  await expect(page.getByText('Marked as sold')).toBeVisible();
  await openApp(page, { user: buyer, path });
  await captureWithText(page, 'Write Review', 'chat-review-prompt');
});

test.describe('with demo data', () => {
  test.use({ withDemoData: true });

  test('inbox and notifications', async ({ page }) => {
    await openApp(page, { user: await signInDemoUser('seller') });
    await page.getByRole('button', { name: /^Notifications, / }).click();
    await captureWithText(page, 'Mark all read', 'notifications');
    await pressButton(page, 'Back');
    await openTab(page, /^Inbox/);
    await expect(
      page.getByRole('link', { name: /unread/ }).first(),
    ).toBeVisible();
    await captureScreen(page, 'inbox');
  });
});
