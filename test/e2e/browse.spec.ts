import {
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  PHOTO_PATHS,
  test,
  uploadPhoto,
} from './support';

const POSITION = { lat: 33.84, lng: -118.34 };
const KM_PER_LATITUDE_DEGREE = 111.2;

function computePositionNorth(distanceKm: number) {
  return {
    lat: POSITION.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
    lng: POSITION.lng,
  };
}

test(
  'an empty app invites the user to sell',
  { tag: '@acceptance-01' },
  async ({ page }) => {
    await openApp(page);

    await expect(
      page.getByText('No listings yet — be the first to sell'),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Sell', exact: true }),
    ).toBeVisible();
  },
);

test(
  'Local shows only the listings within the radius',
  { tag: '@acceptance-06' },
  async ({ page }) => {
    const seller = await createUser();
    await createListing(seller, {
      title: 'Nearby radiator',
      ...computePositionNorth(5),
    });
    await createListing(seller, {
      title: 'Distant radiator',
      ...computePositionNorth(80),
    });
    await openApp(page, { position: POSITION });
    await page.getByRole('button', { name: /50 km/ }).click();
    await page.getByRole('radio', { name: '25 km' }).click();
    await page.getByRole('button', { name: 'Show listings' }).click();
    await page.getByRole('radio', { name: 'Worldwide' }).click();
    await expect(page.getByText('Distant radiator')).toBeVisible();

    await page.getByRole('radio', { name: 'Local' }).click();

    await expect(page.getByRole('link')).toHaveText([/Nearby radiator/]);
  },
);

test('a guest opens a listing and its photos', async ({ page }) => {
  const seller = await createUser({ displayName: 'Dani Reyes' });
  const images = await Promise.all(
    PHOTO_PATHS.map(photoPath => uploadPhoto(seller, photoPath)),
  );
  const listing = await createListing(seller, {
    imageIds: images.map(image => image.id),
  });
  await openApp(page);

  await page.getByRole('link', { name: listing.title }).click();

  await expect(page.getByText(listing.description)).toBeVisible();
  await expect(page.getByText('Dani Reyes')).toBeVisible();

  await page.getByRole('button', { name: 'Enlarge photo 2 of 2' }).click();

  await expect(
    page.getByRole('dialog', { name: 'Photos' }).getByText('2 / 2'),
  ).toBeVisible();
});

test.describe('with demo data', () => {
  test.use({ withDemoData: true });

  test('pressing the selected tab scrolls to the top', async ({ page }) => {
    await openApp(page);
    await page.getByRole('link').first().hover();
    await page.mouse.wheel(0, 1000);
    const allChip = page.getByRole('radio', { name: 'All' });
    await expect(allChip).not.toBeInViewport();

    await openTab(page, 'Browse');

    await expect(allChip).toBeInViewport();
  });
});
