import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { pressButton } from './controls';
import { createListing } from './listings';
import { createUser, type TestUser } from './users';

/** A seller with a negotiable listing at $180, and a buyer who has not written yet. */
export async function createNegotiation() {
  const seller = await createUser({ displayName: 'Kai Morgan' });
  const buyer = await createUser({ displayName: 'Dani Rivera' });
  const listing = await createListing(seller, { priceType: 'negotiable' });
  const conversationId = `${listing.id}_${buyer.id}`;
  const path = `/conversations/${conversationId}`;
  return { seller, buyer, listing, conversationId, path };
}

export async function postMessage(
  sender: TestUser,
  conversationId: string,
  content: { text?: string; imageId?: string },
) {
  await sender.api.POST('/conversations/{conversation_id}/messages', {
    params: { path: { conversation_id: conversationId } },
    body: { clientId: randomUUID(), ...content },
  });
}

export function getMessageList(page: Page) {
  return page.getByTestId('message-list');
}

/** Top to bottom. FlashList recycles its cells, so the document's order can differ. */
export function listShownTexts(page: Page, pattern: RegExp) {
  return getMessageList(page)
    .getByText(pattern)
    .evaluateAll(elements =>
      elements
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(element => element.textContent),
    );
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export async function submitOffer(page: Page, amount: string) {
  await page.getByRole('textbox', { name: 'Your offer' }).fill(amount);
  await pressButton(page, 'Send offer');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Call before opening the app. Resolves to the token that the app registers. */
export async function waitForPushToken(page: Page) {
  const response = await page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/me/push-tokens') &&
      candidate.request().method() === 'POST',
  );
  return (response.request().postDataJSON() as { token: string }).token;
}
