import type { Page } from '@playwright/test';

import {
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  test,
} from './support';
import {
  countUnfinishedTransactions,
  payForFeature,
  pressOwnerAction,
} from './support/selling';

const TITLE = 'Miata hardtop';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function getFeaturedEndInOneWeek(page: Page) {
  const date = new Date(Date.now() + WEEK_MS).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: test.info().project.use.timezoneId,
  });
  return page.getByText(new RegExp(`^Featured until ${date}\\b`));
}

/** A recycling list positions its cards absolutely, so their document order proves nothing. */
async function getCardTop(page: Page, title: string) {
  return (await page.getByRole('link', { name: title }).boundingBox())!.y;
}

/** Posts the TITLE listing and then a newer one. */
async function openMyListings(page: Page) {
  const user = await createUser();
  await createListing(user, { title: TITLE });
  await createListing(user, { title: 'Miata roll bar' });
  await openApp(page, { user });
  await openTab(page, 'My Listings');
}

test(
  'a verified 7-day purchase puts the listing first and shows its end date',
  { tag: '@acceptance-09' },
  async ({ page }) => {
    await openMyListings(page);

    await pressOwnerAction(page, TITLE, 'Feature');
    await payForFeature(page);
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(getFeaturedEndInOneWeek(page)).toBeVisible();
    await openTab(page, 'Browse');
    await expect(page.getByRole('link', { name: TITLE })).toContainText(
      'Featured ad',
    );
    expect(await getCardTop(page, TITLE)).toBeLessThan(
      await getCardTop(page, 'Miata roll bar'),
    );
  },
);

test(
  'a listing marked as sold leaves search and appears under Sold',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await openMyListings(page);

    await pressOwnerAction(page, TITLE, 'Mark Sold');

    await page.getByRole('radio', { name: 'Sold 1' }).click();
    await expect(page.getByRole('link')).toHaveText([new RegExp(TITLE)]);
    await openTab(page, 'Search');
    await page.getByRole('searchbox').fill('miata');
    await page.getByRole('searchbox').press('Enter');
    await expect(page.getByRole('link')).toHaveText([/Miata roll bar/]);
  },
);

test('a purchase interrupted after payment completes at the next launch', async ({
  page,
}) => {
  await openMyListings(page);
  await pressOwnerAction(page, TITLE, 'Feature');
  await payForFeature(page, 'interrupted');
  await expect.poll(() => countUnfinishedTransactions(page)).toBe(1);

  await page.goto('/');

  await expect.poll(() => countUnfinishedTransactions(page)).toBe(0);
  await openTab(page, 'My Listings');
  await expect(getFeaturedEndInOneWeek(page)).toBeVisible();
});

test('deleting from Listing Detail returns to My Listings without the listing', async ({
  page,
}) => {
  await openMyListings(page);
  await page.getByRole('link', { name: TITLE }).click();

  await pressOwnerAction(page, TITLE, 'More actions');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete listing' }).click();

  await expect(page.getByRole('link')).toHaveText([/Miata roll bar/]);
});
