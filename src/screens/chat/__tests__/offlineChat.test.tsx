import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildConversation,
  CONVERSATION_ID,
} from '../../../../test/factories/chat';
import { buildListing } from '../../../../test/factories/listings';
import { connectSocket, listSentPayloads } from '../../../../test/fakeChat';
import { buildPage, server } from '../../../../test/fakeServer';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const user = buildCurrentUser();

beforeEach(() => {
  server.onGet(new RegExp(CONVERSATION_ID)).networkError();
});

it('queues a first message about a cached listing, and sends it on connecting', async () => {
  server.onGet('/listings/listing-1').reply(200, buildListing());
  await renderScreen('ListingDetail', { listingId: 'listing-1' }, { user });
  await advanceTimers();
  await pressControl('Message Seller');

  await enterText('Message', 'Hello');
  await pressControl('Send');
  await connectSocket();

  expect(listSentPayloads()).toMatchObject([
    { conversationId: CONVERSATION_ID, text: 'Hello' },
  ]);
});

it('opens a conversation of the cached Inbox at its last message', async () => {
  server.onGet('/conversations').reply(200, buildPage([buildConversation()]));
  await renderScreen('Tabs', { screen: 'Inbox' }, { user });
  await screen.findByRole('link', { name: /Message 1/ });

  await pressControl(/Message 1/, 'link');

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
