import path from 'node:path';

import {
  captureScreen,
  expect,
  getButton,
  getTextbox,
  openApp,
  openTab,
  PHOTO_PATHS,
  pressButton,
  signInDemoUser,
  test,
} from '../e2e/support';
import {
  addGalleryPhotos,
  chooseCategory,
  openSellForm,
} from '../e2e/support/listingForm';
import { getCards, submitKeyword } from '../e2e/support/search';

const WHEEL_PHOTO_PATHS = [1, 2].map(number =>
  path.join(
    path.dirname(PHOTO_PATHS[0]),
    `bronze-six-spoke-wheels-${number}.jpg`,
  ),
);

test('browse and listing', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await page.getByText('Fits your car').first().waitFor();
  await captureScreen(page, 'main-browse');

  await getCards(page, '3-piece mesh').click();
  await expect(page.getByText(/^Verified/)).toBeAttached();
  await captureScreen(page, 'main-listing');
  await getButton(page, 'Report this listing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'main-listing-end');

  await pressButton(page, 'Back');
  await pressButton(page, 'Profile');
  await page.getByRole('switch').first().waitFor();
  await captureScreen(page, 'main-profile');
});

test('search', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await page.getByRole('radio', { name: 'Local' }).click();
  await openTab(page, 'Search');
  await submitKeyword(page, '');
  await page.getByRole('heading', { name: /\d results/ }).waitFor();
  await captureScreen(page, 'main-search');

  await page.getByRole('radio', { name: 'Map' }).click();
  await pressButton(page, 'Zoom in');
  await getButton(page, 'Listing, $18,500').click();
  await expect(getCards(page)).toBeVisible();
  await captureScreen(page, 'main-map');

  await pressButton(page, /^Filters/);
  await getButton(page, /^Show \d/).hover();
  await captureScreen(page, 'main-filters');
});

test('listings and conversations of a seller', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('seller') });
  await openTab(page, 'My Listings');
  await page.getByText(/^Featured until/).waitFor();
  await captureScreen(page, 'main-my-listings');

  await openTab(page, 'Inbox');
  const conversation = page.getByRole('link', { name: /Offered/ }).first();
  await conversation.waitFor();
  await captureScreen(page, 'main-inbox');

  await conversation.click();
  await getButton(page, 'Counter').waitFor();
  await captureScreen(page, 'main-chat');
});

test('sell', async ({ page }) => {
  await openSellForm(page, { user: await signInDemoUser('seller') });
  await addGalleryPhotos(page, WHEEL_PHOTO_PATHS);
  await getTextbox(page, 'Title').fill('Bronze 6-spoke forged set');
  await chooseCategory(page, 'Wheels');
  await page.getByRole('radio', { name: '1-piece' }).click();
  await page.getByText('Cover', { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'main-sell');
});
