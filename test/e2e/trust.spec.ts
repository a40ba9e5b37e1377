import {
  createListing,
  createUser,
  expect,
  openApp,
  pressButton,
  signInDemoUser,
  test,
} from './support';
import {
  fillReview,
  findModerationCard,
  openModeration,
  postReview,
} from './support/trust';

const REVIEW_TEXT = 'Straight core, and it held pressure.';

test(
  'a user reviews a listing once, and its seller cannot',
  { tag: '@acceptance-10' },
  async ({ page, openSecondApp }) => {
    const seller = await createUser();
    const buyer = await createUser({ displayName: 'Dani R.' });
    const listing = await createListing(seller);
    const path = `/listings/${listing.id}`;
    await openApp(page, { user: buyer, path });

    await pressButton(page, 'Write Review');
    await fillReview(page, '4 stars', REVIEW_TEXT);
    await pressButton(page, 'Post review');
    await expect(page.getByTestId('review-card')).toContainText(REVIEW_TEXT);
    await expect(page.getByLabel('Rated 4.0 from 1 review')).toHaveCount(2);

    await pressButton(page, 'Write Review');
    await expect(page.getByRole('status')).toHaveText(
      'You’ve already reviewed this listing.',
    );
    await expect(postReview(buyer, listing.id, REVIEW_TEXT)).rejects.toThrow(
      'already_reviewed',
    );

    const sellerPage = await openSecondApp({ user: seller, path });
    await expect(sellerPage.getByTestId('review-card')).toContainText(
      'Dani R.',
    );
    await expect(sellerPage.getByText('Write Review')).toHaveCount(0);
  },
);

test.describe('with a moderator', () => {
  test.use({ withDemoData: true });

  test('a reported listing is hidden with a reason, then restored', async ({
    page,
    openSecondApp,
    request,
  }) => {
    const seller = await signInDemoUser('tess');
    const listing = await createListing(seller, {
      title: 'Radiator, deposit first',
    });
    const path = `/listings/${listing.id}`;
    const getPhotoStatus = async () =>
      (await request.get(listing.coverUrl!)).status();

    await openApp(page, { user: await signInDemoUser('buyer'), path });
    await pressButton(page, 'Report this listing');
    await page.getByRole('radio', { name: 'Scam' }).click();
    await page.getByLabel('Details (optional)').fill('Wants money up front');
    await pressButton(page, 'Send report');
    await expect(page.getByRole('status')).toContainText('Report sent');

    const moderatorPage = await openSecondApp({
      user: await signInDemoUser('moderator'),
    });
    await openModeration(moderatorPage);
    const card = findModerationCard(moderatorPage, listing.title);
    await expect(card).toContainText('Wants money up front');
    await card.getByRole('button', { name: 'Hide' }).click();
    await pressButton(moderatorPage, 'Looks like a scam');
    await pressButton(moderatorPage, 'Hide listing');
    await expect(moderatorPage.getByRole('status')).toContainText(
      'Listing hidden',
    );
    expect(await getPhotoStatus()).toBe(404);

    await openApp(page, { user: seller, path });
    await expect(page.getByText('Reason: Looks like a scam')).toBeVisible();

    await moderatorPage.getByRole('radio', { name: 'History' }).click();
    await card.getByRole('button', { name: 'Restore' }).click();
    await expect(moderatorPage.getByRole('status')).toContainText(
      'Listing restored',
    );
    expect(await getPhotoStatus()).toBe(200);
    await expect(page.getByText('Reason: Looks like a scam')).toBeHidden();
  });
});
