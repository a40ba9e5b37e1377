import {
  captureScreen,
  captureSheet,
  createListing,
  expect,
  getTextbox,
  openApp,
  PHOTO_PATHS,
  pressButton,
  signInDemoUser,
  test,
} from '../e2e/support';
import {
  addGalleryPhotos,
  chooseCategory,
  chooseDeviceLocation,
  openSellForm,
} from '../e2e/support/listingForm';

test('empty form and errors', async ({ page }) => {
  await openSellForm(page, { user: await signInDemoUser('seller') });
  await getTextbox(page, 'Title').waitFor();
  await captureScreen(page, 'sell-empty');
  await chooseCategory(page, 'Vehicles');
  await pressButton(page, 'Publish for free');
  await expect(page.getByText('Add at least one photo')).toBeInViewport();
  await captureScreen(page, 'sell-errors');
  await page.context().setOffline(true);
  await page.getByText('Connect to post').waitFor();
  await captureScreen(page, 'sell-offline');
});

test('filled form', async ({ page }) => {
  await openSellForm(page, { user: await signInDemoUser('seller') });
  await addGalleryPhotos(page, [...PHOTO_PATHS]);
  await getTextbox(page, 'Title').fill('1995 Skyline GT-R V-Spec');
  await chooseCategory(page, 'Vehicles');
  await getTextbox(page, 'Year').fill('1995');
  await getTextbox(page, 'Make').fill('Nissan');
  await getTextbox(page, 'Model').fill('Skyline GT-R');
  await getTextbox(page, 'Mileage').fill('142,000');
  await page.getByText('Cover', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sell-photos');
  await getTextbox(page, 'Price').fill('48000');
  await captureScreen(page, 'sell-price');
  await getTextbox(page, 'Tags').fill('r33, rb26, right-hand drive,');
  await getTextbox(page, 'YouTube link').fill('youtu.be/abcdefghijk');
  await chooseDeviceLocation(page);
  await captureScreen(page, 'sell-details');
  await pressButton(page, 'Arrange photo 2');
  await captureSheet(page, 'sell-photo-order');
  await pressButton(page, 'Make it the cover');
  await pressButton(page, 'Discard draft');
  await page.getByText('Discard this draft?').waitFor();
  await captureSheet(page, 'sell-discard');
});

test('uploads', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/images/);
  await page.route('**/images', route => route.fulfill({ status: 429 }));
  await openSellForm(page, { user: await signInDemoUser('seller') });
  await addGalleryPhotos(page, [...PHOTO_PATHS]);
  await page.getByLabel('Retry photo 2').waitFor();
  await captureScreen(page, 'sell-upload-failed');
  await page.unroute('**/images');
  await pressButton(page, 'Retry photo 1');
  await page.getByText('Cover', { exact: true }).waitFor();
  // A request that is never answered keeps the upload running.
  await page.route('**/images', () => undefined);
  await pressButton(page, 'Retry photo 2');
  await getTextbox(page, 'Title').fill('Aluminium radiator');
  await chooseCategory(page, 'Aftermarket');
  await getTextbox(page, 'Price').fill('180');
  await chooseDeviceLocation(page);
  await pressButton(page, 'Publish for free');
  await page.getByText('Cover', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sell-publishing');
});

test('camera', async ({ page }) => {
  await openSellForm(page, { user: await signInDemoUser('seller') });
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Take a photo');
  await page.getByLabel('Shutter').hover();
  await captureScreen(page, 'sell-camera');
});

test('denied permissions', async ({ page }) => {
  await openSellForm(page, {
    user: await signInDemoUser('seller'),
    deniedPermissions: ['camera', 'location'],
  });
  await pressButton(page, 'Add photos');
  await captureSheet(page, 'sell-camera-denied');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Location:/);
  await getTextbox(page, 'Town or ZIP code').fill('Spring');
  await page.getByText('Springfield').first().waitFor();
  await captureSheet(page, 'sell-location-denied');
});

test('edit', async ({ page }) => {
  const user = await signInDemoUser('seller');
  const listing = await createListing(user);
  await openApp(page, { user });
  await page.getByRole('link', { name: listing.title }).click();
  await pressButton(page, /^Edit/);
  await getTextbox(page, 'Price').fill('160');
  await captureScreen(page, 'edit-listing');
  await pressButton(page, 'Back');
  await captureSheet(page, 'edit-listing-discard');
});
