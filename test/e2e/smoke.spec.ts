import { createListing, createUser, expect, openApp, test } from './support';

test('the app opens on the Browse tab', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Browse',
  );
});

test('the photo of a newly verified seller is served to a guest', async ({
  request,
}) => {
  const listing = await createListing(await createUser());

  const response = await request.get(listing.thumbnailUrl!);

  await expect(response).toBeOK();
  expect(response.headers()['content-type']).toBe('image/jpeg');
});
