import type { Page } from '@playwright/test';

import {
  choosePhotos,
  createListing,
  createUser,
  expect,
  getTextbox,
  openApp,
  openTab,
  PHOTO_PATHS,
  pressButton,
  test,
} from './support';
import {
  addGalleryPhotos,
  chooseCategory,
  chooseDeviceLocation,
  openSellForm,
} from './support/listingForm';

const TITLE = 'Bronze mesh wheels 17x9';

async function fillFreeWheels(page: Page) {
  await getTextbox(page, 'Title').fill(TITLE);
  await chooseCategory(page, 'Wheels');
  await page.getByRole('radio', { name: '3-piece' }).click();
  await page.getByRole('radio', { name: 'Free' }).click();
  await chooseDeviceLocation(page);
}

async function publishListing(page: Page) {
  const response = page.waitForResponse(
    candidate =>
      candidate.request().method() === 'POST' &&
      candidate.url().endsWith('/listings'),
  );
  await page.getByRole('button', { name: 'Publish for free' }).click();
  await expect(page.getByText('Your listing is live')).toBeVisible();
  return (await (await response).json()) as { images: unknown[] };
}

test(
  'a free wheels listing with three photos appears on Browse',
  { tag: '@acceptance-03' },
  async ({ page }) => {
    await openSellForm(page, { user: await createUser() });
    await addGalleryPhotos(page, [...PHOTO_PATHS]);
    await pressButton(page, 'Add photos');
    await page.getByRole('button', { name: 'Take a photo' }).click();
    await choosePhotos(
      page,
      () => page.getByRole('button', { name: 'Shutter' }).click(),
      PHOTO_PATHS.slice(0, 1),
    );
    await page.getByRole('button', { name: 'Done' }).click();
    await fillFreeWheels(page);

    const listing = await publishListing(page);
    await page.getByRole('button', { name: 'Back' }).click();
    await openTab(page, 'Browse');

    const card = page.getByRole('link', { name: TITLE });
    await expect(card).toContainText('Free');
    await expect(card).toContainText('3-piece');
    expect(listing.images).toHaveLength(3);
  },
);

test(
  'a vehicle without a year is not saved',
  { tag: '@acceptance-04' },
  async ({ page }) => {
    const user = await createUser();
    await openSellForm(page, { user });
    await addGalleryPhotos(page, [...PHOTO_PATHS]);
    await getTextbox(page, 'Title').fill('Skyline GT-R, one owner');
    await chooseCategory(page, 'Vehicles');
    await getTextbox(page, 'Make').fill('Nissan');
    await getTextbox(page, 'Model').fill('Skyline');
    await getTextbox(page, 'Price').fill('$48,000');
    await chooseDeviceLocation(page);

    await page.getByRole('button', { name: 'Publish for free' }).click();

    await expect(page.getByText(/^Enter a year from 1900/)).toBeInViewport();
    expect((await user.api.GET('/listings')).data?.items).toEqual([]);
  },
);

test(
  'a YouTube link shows a preview, and another link an error',
  { tag: '@acceptance-05' },
  async ({ page }) => {
    await openSellForm(page, { user: await createUser() });
    const preview = page.getByRole('img', { name: 'Video preview' });

    await getTextbox(page, 'YouTube link').fill('youtu.be/abcdefghijk');
    await expect(preview).toBeVisible();

    await getTextbox(page, 'YouTube link').fill('https://example.com/video');
    await expect(page.getByText('Not a valid YouTube link')).toBeVisible();
    await expect(preview).toBeHidden();
  },
);

test('a draft written offline is published after a restart', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests(/images/);
  await openSellForm(page, { user: await createUser() });
  await fillFreeWheels(page);
  await page.route('**/images', route => route.abort());
  await page.context().setOffline(true);
  await addGalleryPhotos(page, PHOTO_PATHS.slice(0, 1));
  await expect(
    page.getByRole('button', { name: 'Connect to post' }),
  ).toBeDisabled();
  await expect(page.getByLabel('Arrange photo 1').locator('img')).toBeVisible();
  await page.context().setOffline(false);

  await page.goto('about:blank');
  await page.unroute('**/images');
  await page.goto('/');
  await openTab(page, 'Sell');

  await expect(getTextbox(page, 'Title')).toHaveValue(TITLE);
  expect((await publishListing(page)).images).toHaveLength(1);
});

test('a seller edits the price of a listing', async ({ page }) => {
  const user = await createUser();
  const listing = await createListing(user);
  await openApp(page, { user });
  await page.getByRole('link', { name: listing.title }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();

  await getTextbox(page, 'Price').fill('1,250.50');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  await expect(getTextbox(page, 'Price')).toBeHidden();
  await expect(
    page.getByText('$1,250.50').filter({ visible: true }).first(),
  ).toBeVisible();
});
