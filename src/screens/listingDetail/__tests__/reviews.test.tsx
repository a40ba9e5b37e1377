import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import { buildReview, buildReviewPage } from '../../../../test/factories/trust';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import {
  enterText,
  flushRequests,
  pressControl,
} from '../../../../test/interactions';
import { type RenderOptions, renderScreen } from '../../../../test/render';

const LISTING = buildListing({ ratingSum: 9, ratingCount: 2 });
const REVIEWS_URL = `/listings/${LISTING.id}/reviews`;
const USER = buildCurrentUser({ id: 'buyer-1' });
const OWN_REVIEW = buildReview({ id: 'own', authorId: USER.id, stars: 4 });

async function renderDetail(
  options: RenderOptions = { user: USER },
  listing = LISTING,
) {
  server.onGet(`/listings/${LISTING.id}`).reply(200, listing);
  const result = await renderScreen(
    'ListingDetail',
    { listingId: LISTING.id },
    options,
  );
  await flushRequests();
  return result;
}

beforeEach(() => {
  server
    .onGet(REVIEWS_URL)
    .reply(
      200,
      buildReviewPage([buildReview({ isByBuyer: true }), OWN_REVIEW]),
    );
});

function replyWithOwnReview(ownReview = OWN_REVIEW) {
  server.onGet(REVIEWS_URL).reply(200, buildReviewPage([], { ownReview }));
}

it('shows the average in the summary and above the reviews', async () => {
  await renderDetail();

  expect(screen.getAllByLabelText('Rated 4.5 from 2 reviews')).toHaveLength(2);
});

it('marks the review of the buyer', async () => {
  await renderDetail();

  expect(screen.getAllByText('Buyer')).toHaveLength(1);
});

it('offers the seller neither Write Review nor Report', async () => {
  await renderDetail({ user: buildCurrentUser({ id: LISTING.sellerId }) });

  expect(screen.getByText('Reviews')).toBeOnTheScreen();
  expect(screen.queryByText('Write Review')).toBeNull();
  expect(screen.queryByText('Report this listing')).toBeNull();
});

it.each(['Write Review', 'Report this listing'])(
  'leads a guest from %s to sign-up',
  async label => {
    const { navigation } = await renderDetail({});

    await pressControl(label);

    expect(navigation.getCurrentRoute()?.name).toBe('Auth');
  },
);

it('refuses a second review before the form opens', async () => {
  replyWithOwnReview();
  await renderDetail();

  await pressControl('Write Review');

  expect(
    screen.getByText('You’ve already reviewed this listing.'),
  ).toBeOnTheScreen();
});

it('deletes the user’s own review after a confirmation', async () => {
  server.onDelete('/reviews/own').reply(204, '');
  await renderDetail();

  await pressControl('Delete your review');
  await pressControl('Delete review');

  expect(screen.getByText('Review deleted.')).toBeOnTheScreen();
});

it('tells the author why their review is hidden', async () => {
  replyWithOwnReview({ ...OWN_REVIEW, status: 'hidden', hideReason: 'Spam' });

  await renderDetail();

  expect(screen.getByText('Hidden by a moderator: Spam')).toBeOnTheScreen();
});

it('tells the seller why the listing is hidden', async () => {
  await renderDetail(
    { user: USER },
    { ...LISTING, status: 'hidden', hideReason: 'May be stolen' },
  );

  expect(screen.getByText(/Reason: May be stolen/)).toBeOnTheScreen();
});

it('distinguishes a failed load from no reviews', async () => {
  server.onGet(REVIEWS_URL).reply(500);

  await renderDetail();

  expect(screen.getByText(/Couldn’t load the reviews/)).toBeOnTheScreen();
  expect(screen.queryByText(/No reviews yet/)).toBeNull();
});

it('shows three reviews, and the rest on their own screen', async () => {
  const reviews = ['a', 'b', 'c', 'd'].map(id =>
    buildReview({ id, text: `Review ${id}` }),
  );
  server.onGet(REVIEWS_URL).reply(200, buildReviewPage(reviews));
  await renderDetail();
  expect(screen.queryByText('Review d')).toBeNull();

  await pressControl('See all 4 reviews');

  expect(screen.getByText('Review d')).toBeOnTheScreen();
});

it.each([
  ['Report this listing', 'listing', LISTING.id],
  ['Report the review by Dani R.', 'review', 'review-1'],
])('sends a report from %s', async (label, targetType, targetId) => {
  server.onPost('/reports').reply(204, '');
  await renderDetail();

  await pressControl(label);
  await pressControl('Spam', 'radio');
  await enterText('Details (optional)', 'Posted ten times');
  await pressControl('Send report');

  expect(listRequestBodies('post', '/reports')).toEqual([
    { targetType, targetId, reason: 'spam', note: 'Posted ten times' },
  ]);
});

it('asks for the reason of a report', async () => {
  await renderDetail();

  await pressControl('Report this listing');
  await pressControl('Send report');

  expect(screen.getByText('Choose a reason')).toBeOnTheScreen();
});

it('keeps the note of a refused report, and shows the error at it', async () => {
  server
    .onPost('/reports')
    .reply(422, buildErrorBody('validation_failed', { note: 'Too long' }));
  await renderDetail();

  await pressControl('Report this listing');
  await pressControl('Scam', 'radio');
  await enterText('Details (optional)', 'My note');
  await pressControl('Send report');

  expect(screen.getByText('Too long')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('My note')).toBeOnTheScreen();
});
