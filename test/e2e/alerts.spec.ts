import type { Page } from '@playwright/test';

import {
  createListing,
  createUser,
  expect,
  getButton,
  openApp,
  openTab,
  pressButton,
  test,
} from './support';
import { getCards, submitKeyword } from './support/search';

async function openNotification(page: Page, title: string) {
  await openTab(page, 'Browse');
  await pressButton(page, /^Notifications/);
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
  await pressButton(page, 'Add to favorites');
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
  await openTab(page, 'Search');
  await submitKeyword(page, 'miata hardtop');
  await pressButton(page, 'Save search');
  await expect(getButton(page, 'Manage')).toBeVisible();

  await createListing(seller, { title: 'Miata roll bar' });
  await createListing(seller, { title: 'Red hardtop for Miata NA' });

  await openNotification(page, 'New match for “miata hardtop”');
  await expect(page.getByRole('searchbox')).toHaveValue('miata hardtop');
  await expect(getCards(page, 'Red hardtop')).toBeVisible();
});
