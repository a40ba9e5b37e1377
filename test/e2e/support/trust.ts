import type { Page } from '@playwright/test';

import type { TestUser } from './users';

export async function openModeration(page: Page) {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Moderation' }).click();
}

export function findModerationCard(page: Page, title: string) {
  return page.getByTestId('moderation-card').filter({ hasText: title });
}

export async function fillReview(page: Page, starLabel: string, text: string) {
  await page.getByRole('radio', { name: starLabel }).click();
  await page.getByLabel('Your review', { exact: true }).fill(text);
}

export function postReview(author: TestUser, listingId: string, text: string) {
  return author.api.POST('/listings/{listing_id}/reviews', {
    params: { path: { listing_id: listingId } },
    body: { stars: 1, text },
  });
}
