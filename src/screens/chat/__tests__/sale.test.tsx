import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildConversation,
  CONVERSATION_ID,
} from '../../../../test/factories/chat';
import { buildListing } from '../../../../test/factories/listings';
import { buildReview, buildReviewPage } from '../../../../test/factories/trust';
import { connectSocket, serveConversation } from '../../../../test/fakeChat';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import type { Schemas } from '../../../services/api/types';

const SOLD_LISTING = buildListing({ status: 'sold' });
const REVIEWS_URL = '/listings/listing-1/reviews';
const SALE_URL = '/listings/listing-1/mark-sold';

async function openChat(overrides: Partial<Schemas['ConversationDetail']>) {
  serveConversation(buildConversation(overrides));
  const result = await renderScreen(
    'Chat',
    { conversationId: CONVERSATION_ID },
    { user: buildCurrentUser() },
  );
  await connectSocket();
  await advanceTimers();
  return result;
}

it('marks the listing as sold to the conversation’s buyer', async () => {
  server.onPost(SALE_URL).reply(200, SOLD_LISTING);
  await openChat({ role: 'seller', buyerId: 'buyer-1' });

  await pressControl('More options');
  await pressControl('Mark Sold');
  await pressControl('Mark as sold');

  expect(listRequestBodies('post', SALE_URL)).toEqual([{ buyerId: 'buyer-1' }]);
});

it('warns that the sale ends a featured period', async () => {
  const listing = buildListing({
    isFeatured: true,
    featuredUntil: '2030-01-15T12:00:00Z',
  });
  server.onGet('/listings/listing-1').reply(200, listing);
  await openChat({ role: 'seller', listing });

  await pressControl('More options');
  await pressControl('Mark Sold');
  await advanceTimers();

  expect(screen.getByText(/featured until Jan 15/)).toBeOnTheScreen();
});

it('leads a buyer from a sold listing’s chat to the review form', async () => {
  server.onGet(REVIEWS_URL).reply(200, buildReviewPage([]));
  const { navigation } = await openChat({ listing: SOLD_LISTING });

  await pressControl('Write Review');

  expect(navigation.getCurrentRoute()?.name).toBe('WriteReview');
});

it('asks for no second review', async () => {
  const ownReview = buildReview();
  server.onGet(REVIEWS_URL).reply(200, buildReviewPage([], { ownReview }));

  await openChat({ listing: SOLD_LISTING });

  expect(screen.queryByText('Write Review')).not.toBeOnTheScreen();
});
