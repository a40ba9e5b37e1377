import {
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
import { getCards, submitKeyword } from './support/search';

const NISSAN = { make: 'Nissan', model: '240SX' };

test('a saved car filters the feed to the parts that fit', async ({ page }) => {
  const seller = await createUser();
  await createListing(seller, {
    title: 'S14 coilovers',
    fitments: [{ ...NISSAN, firstYear: 1995, lastYear: 1998 }],
  });
  await createListing(seller, {
    title: 'S13 coilovers',
    fitments: [{ ...NISSAN, lastYear: 1994 }],
  });
  await createListing(seller, { title: 'Unknown coilovers' });
  await openApp(page, { user: await createUser() });

  await page.getByRole('checkbox', { name: 'Fits my car' }).click();
  await pressButton(page, 'Add a car');
  await getTextbox(page, 'Make').fill('s14');
  await pressButton(page, 'Nissan 240SX · S14 · 1995–1998');
  await pressButton(page, '1995');
  await pressButton(page, 'Save car');

  await expect(getCards(page)).toHaveText([/S14 coilovers.*Fits your car/]);
  await getCards(page).click();
  await expect(
    page.getByText('Seller says it fits your 1995 240SX'),
  ).toBeVisible();
});

test('5x114.3 wheels are found by typing 5x4.5', async ({ page }) => {
  const seller = await createUser();
  const wheels = {
    category: 'wheels',
    wheelPieces: 'one',
    wheelDiameter: 18,
    wheelWidth: 9.5,
    wheelOffset: 15,
  } as const;
  await createListing(seller, {
    ...wheels,
    title: 'Mesh wheels',
    boltPatterns: ['5×114,3'],
  });
  await createListing(seller, {
    ...wheels,
    title: 'Spoke wheels',
    boltPatterns: ['5x115'],
  });
  await openApp(page);
  await openTab(page, 'Search');

  await submitKeyword(page, '5x4.5');

  await expect(getCards(page)).toHaveText([
    /Mesh wheels.*18×9\.5 \+15 · 5×114\.3/,
  ]);
});

test('a parted-out car and its part link to each other', async ({ page }) => {
  await openSellForm(page, { user: await createUser() });
  await addGalleryPhotos(page, [PHOTO_PATHS[0]]);
  await getTextbox(page, 'Title').fill('Crashed Accord');
  await chooseCategory(page, 'Vehicles');
  await pressButton(page, 'Fill in from a VIN');
  await getTextbox(page, 'VIN').fill('1HGCM82633A004352');
  await pressButton(page, 'Fill in');
  await expect(getTextbox(page, 'Model')).toHaveValue('Accord');
  await page.getByRole('switch', { name: 'Parting out' }).click();
  await getTextbox(page, 'Price').fill('900');
  await chooseDeviceLocation(page);
  await pressButton(page, 'Publish for free');

  await pressButton(page, 'Add a part');
  await addGalleryPhotos(page, [PHOTO_PATHS[1]]);
  await getTextbox(page, 'Title').fill('Accord radiator');
  await getTextbox(page, 'Price').fill('60');
  await pressButton(page, 'Publish for free');

  await expect(
    page.getByRole('heading', { name: 'Seller says it fits' }),
  ).toBeVisible();
  await getCards(page, 'Crashed Accord').click();
  await expect(getCards(page, 'Accord radiator')).toContainText('$60');
});
