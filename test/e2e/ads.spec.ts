import type { Locator, Page } from '@playwright/test';

import { expect, openApp, test } from './support';
import { addBanner } from './support/banners';

const PAGE_SIZE = 20;
const CARD_GAP = 12;

// Tall enough to render every page of the feed at once.
test.use({ withDemoData: true, viewport: { width: 390, height: 6000 } });

async function openWholeFeed(page: Page, usesBanners: boolean) {
  await openApp(page, { usesBanners });
  await page.getByRole('radio', { name: 'Worldwide' }).click();
  await expect(page.getByRole('link').nth(PAGE_SIZE)).toBeAttached();
}

/** From top to bottom, which in a recycling list is not the order of the elements. */
async function listBounds(locator: Locator) {
  const bounds = await locator.evaluateAll(elements =>
    elements.map(element => {
      const { top, bottom } = element.getBoundingClientRect();
      return { top, bottom };
    }),
  );
  return bounds.sort((first, second) => first.top - second.top);
}

async function listCardCountsAboveAds(page: Page) {
  const cards = await listBounds(page.getByRole('link'));
  const ads = await listBounds(page.getByTestId('ad-card'));
  return ads.map(ad => cards.filter(card => card.top < ad.top).length);
}

async function measureLargestCardGap(page: Page) {
  const cards = await listBounds(page.getByRole('link'));
  const gaps = cards
    .slice(1)
    .map((card, index) => card.top - cards[index]!.bottom);
  return Math.round(Math.max(...gaps));
}

test('an ad follows every 8 cards, across pages', async ({ page }) => {
  await openWholeFeed(page, false);

  await expect
    .poll(() => listCardCountsAboveAds(page))
    .toEqual([8, 16, 24, 32]);
});

test('a release build shows the operator’s banner', async ({ page }) => {
  addBanner({
    '--headline': 'Dyno day on Saturday',
    '--action-label': 'Sign up',
    '--url': 'https://shop.example/dyno',
  });

  await openWholeFeed(page, true);

  await expect(page.getByText('Dyno day on Saturday')).toHaveCount(4);
});

test('a release build leaves no gap without a banner', async ({ page }) => {
  await openWholeFeed(page, true);

  await expect.poll(() => measureLargestCardGap(page)).toBe(CARD_GAP);
});
