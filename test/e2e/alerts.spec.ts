import type { Page } from '@playwright/test';

import { createListing, createUser, expect, openApp, test } from './support';
import {
  getButton,
  getCards,
  openSearchTab,
  submitKeyword,
} from './support/search';

async function openNotification(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Browse' }).click();
  await getButton(page, /^Notifications/).click();
  await page.getByText(title).filter({ visible: true }).click();
}

test('a favorite notifies its price drop, which opens the listing', async ({
  page,
}) => {
  const seller = await createUser();
  const listing = await createListing(seller, { priceCents: 18_000 });
  await openApp(page, { user: await createUser() });
  const favoriteSaved = page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await getButton(page, 'Add to favorites').click();
  await favoriteSaved;

  await seller.api.PATCH('/listings/{listing_id}', {
    params: { path: { listing_id: listing.id } },
    body: { priceCents: 15_000 },
  });

  await openNotification(page, 'Price drop: $150, was $180');
  await expect(
    page.getByRole('heading', { name: listing.title }),
  ).toBeVisible();
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
});

test('a saved search notifies when another user posts a match', async ({
  page,
}) => {
  const seller = await createUser();
  await openApp(page, { user: await createUser() });
  await openSearchTab(page);
  await submitKeyword(page, 'miata hardtop');
  await getButton(page, 'Save search').click();
  await expect(getButton(page, 'Manage')).toBeVisible();

  await createListing(seller, { title: 'Miata roll bar' });
  await createListing(seller, { title: 'Red hardtop for Miata NA' });

  await openNotification(page, 'New match for “miata hardtop”');
  await expect(page.getByRole('searchbox')).toHaveValue('miata hardtop');
  await expect(getCards(page, 'Red hardtop')).toBeVisible();
});
