import {
  createListing,
  createUser,
  expect,
  listOutboxMessages,
  openApp,
  test,
} from './support';
import { API_URL } from './support/settings';

test('Share sends a link that opens the public page', async ({ page }) => {
  const listing = await createListing(await createUser());
  await openApp(page);
  await page.getByRole('link', { name: listing.title }).click();

  await page.getByRole('button', { name: 'Share' }).click();
  const sharedLink = await page.evaluate(() =>
    localStorage.getItem('preview.sharedLink'),
  );
  await page.goto((JSON.parse(sharedLink!) as { url: string }).url);

  await expect(
    page.getByRole('heading', { name: listing.title }),
  ).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'Open in Boltyard' }),
  ).toHaveAttribute('href', `boltyard://listings/${listing.id}`);
});

test('the worker posts a new listing to each network', async () => {
  const listing = await createListing(await createUser());

  for (const network of ['facebook', 'x', 'tumblr', 'pinterest']) {
    await expect
      .poll(async () => (await listOutboxMessages(network))[0]?.body)
      .toContain(`${API_URL}/public/listings/${listing.id}`);
  }
});

test('a link opens its listing, with a way back to the tabs', async ({
  page,
}) => {
  const listing = await createListing(await createUser());

  await openApp(page, { path: `/listings/${listing.id}?fbclid=1` });
  await expect(page.getByText(listing.description)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await expect(page.getByText(listing.description)).toBeHidden();
});

test('a reload on Listing Detail restarts the preview at Browse', async ({
  page,
}) => {
  const listing = await createListing(await createUser());
  await openApp(page);
  await page.getByRole('link', { name: listing.title }).click();
  await expect(page.getByText(listing.description)).toBeVisible();

  await page.reload();

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('link', { name: listing.title })).toBeVisible();
});
