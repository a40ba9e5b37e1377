import {
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from './support';
import { getCards, submitKeyword } from './support/search';

test(
  'a listing is found by its tag in any case',
  { tag: '@acceptance-07' },
  async ({ page }) => {
    const seller = await createUser();
    await createListing(seller, { title: 'Tein Flex Z', tags: ['coilovers'] });
    await createListing(seller, { title: 'Miata hardtop' });
    await openApp(page);
    await openTab(page, 'Search');

    await submitKeyword(page, 'Coilovers');

    await expect(getCards(page)).toHaveText([/Tein Flex Z/]);
  },
);

test('a misspelled keyword is corrected', async ({ page }) => {
  await createListing(await createUser(), { title: 'Street coilovers' });
  await openApp(page);
  await pressButton(page, /^Search Parts/);

  await page.keyboard.type('coilvoers\n');

  await expect(page.getByText(/Showing results for “coilover/)).toBeVisible();
  await expect(getCards(page)).toHaveText([/Street coilovers/]);
});

test('cancelling an edit returns to the results', async ({ page }) => {
  await createListing(await createUser(), { title: 'Small turbo' });
  await openApp(page);
  await openTab(page, 'Search');
  await submitKeyword(page, 'turbo');
  await page.getByRole('searchbox').fill('wheels');

  await pressButton(page, 'Cancel');

  await expect(getCards(page, 'Small turbo')).toBeInViewport();
});

test('the list is sorted by price', async ({ page }) => {
  const seller = await createUser();
  await createListing(seller, { title: 'Small turbo', priceCents: 20_000 });
  await createListing(seller, { title: 'Large turbo', priceCents: 90_000 });
  await openApp(page);
  await openTab(page, 'Search');
  await submitKeyword(page, 'turbo');

  await pressButton(page, 'Sort: Newest');
  await page.getByRole('radio', { name: 'Lowest price' }).click();

  await expect(getCards(page)).toHaveText([/Small turbo/, /Large turbo/]);
});

test('a filter narrows the list until its chip is removed', async ({
  page,
}) => {
  const seller = await createUser();
  await createListing(seller, { title: 'Small turbo', priceCents: 20_000 });
  await createListing(seller, { title: 'Large turbo', priceCents: 90_000 });
  await openApp(page);

  await pressButton(page, 'Filters');
  await page.getByLabel('Max price').fill('500');
  await pressButton(page, 'Show 1 result');
  await expect(getCards(page)).toHaveText([/Small turbo/]);

  await pressButton(page, 'Remove filter Up to $500');
  await expect(getCards(page)).toHaveCount(2);
});

test('an empty result widens the radius to the nearest match', async ({
  page,
}) => {
  const sanDiego = { lat: 32.72, lng: -117.16, placeName: 'San Diego, CA' };
  await createListing(await createUser(), {
    title: 'Large turbo',
    ...sanDiego,
  });
  await openApp(page, { position: { lat: 33.84, lng: -118.34 } });
  await page.getByRole('radio', { name: 'Local' }).click();
  await openTab(page, 'Search');
  await submitKeyword(page, 'turbo');

  await pressButton(page, 'Widen to 250 km');

  await expect(getCards(page)).toHaveText([/Large turbo/]);
});

test('a tag on Listing Detail searches for it', async ({ page }) => {
  const seller = await createUser();
  await createListing(seller, { title: 'Angle kit', tags: ['drift'] });
  await createListing(seller, {
    title: 'Hydraulic handbrake',
    tags: ['drift'],
  });
  await openApp(page);
  await getCards(page, 'Angle kit').click();

  await page.getByRole('button', { name: 'drift' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('drift');
  await expect(page.getByText('2 results')).toBeVisible();
});
