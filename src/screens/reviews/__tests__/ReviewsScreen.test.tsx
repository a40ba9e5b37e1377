import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildReview, buildReviewPage } from '../../../../test/factories/trust';
import { server } from '../../../../test/fakeServer';
import { advanceTimers } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const NEWER_REVIEW = buildReview();
const OLDER_REVIEW = buildReview({ id: 'review-2', text: 'Arrived bent.' });
const REVIEWS_URL = `/listings/${NEWER_REVIEW.listingId}/reviews`;

it('adds the next page at the end of the list', async () => {
  server
    .onGet(REVIEWS_URL, { params: { cursor: 'page-2' } })
    .reply(200, buildReviewPage([OLDER_REVIEW]));
  server
    .onGet(REVIEWS_URL)
    .reply(200, buildReviewPage([NEWER_REVIEW], { nextCursor: 'page-2' }));
  await renderScreen('Reviews', { listingId: NEWER_REVIEW.listingId });
  await advanceTimers();

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await advanceTimers();

  expect(screen.getByText(NEWER_REVIEW.text)).toBeOnTheScreen();
  expect(screen.getByText(OLDER_REVIEW.text)).toBeOnTheScreen();
});
