import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
} from '../../../../test/factories/chat';
import { buildListing } from '../../../../test/factories/listings';
import {
  connectSocket,
  receiveEvent,
  refuseMessage,
  serveConversation,
} from '../../../../test/fakeChat';
import { buildErrorBody, buildPage, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import type { Conversation } from '../../../services/api/chatApi';
import { queueText } from '../../../services/chat/messageQueue';

async function openInbox(conversations: Conversation[]) {
  server.onGet('/conversations').reply(200, buildPage(conversations));
  const { store } = await renderScreen(
    'Tabs',
    { screen: 'Inbox' },
    { user: buildCurrentUser() },
  );
  await connectSocket();
  server.resetHistory();
  return store;
}

function listInboxRequests() {
  return server.history.get.filter(({ url }) => url === '/conversations');
}

it('counts a repeated live message once, without refetching the list', async () => {
  await openInbox([buildConversation()]);

  await receiveEvent('message:new', buildMessage(2));
  await receiveEvent('message:new', buildMessage(2));

  expect(
    screen.getByRole('link', { name: /1 unread.*Message 2/ }),
  ).toBeOnTheScreen();
  expect(listInboxRequests()).toEqual([]);
});

it('adds a new conversation', async () => {
  await openInbox([]);
  serveConversation();

  await receiveEvent('message:new', buildMessage(1));

  expect(screen.getByRole('link', { name: /Message 1/ })).toBeOnTheScreen();
});

it('lists a conversation whose first message was refused', async () => {
  const store = await openInbox([]);
  serveConversation(
    buildConversation({ lastSequence: 0, lastMessage: null }),
    [],
  );
  act(() => void store.dispatch(queueText(CONVERSATION_ID, 'Hello')));
  await advanceTimers();

  await refuseMessage(buildErrorBody('listing_unavailable'));

  expect(
    screen.getByRole('link', { name: /Message not sent/ }),
  ).toBeOnTheScreen();
});

it('clears the unread count when another device reads the conversation', async () => {
  await openInbox([buildConversation({ unreadCount: 1, readSequence: 0 })]);

  await receiveEvent('conversation:read', {
    conversationId: CONVERSATION_ID,
    userId: 'user-1',
    sequence: 1,
  });

  expect(screen.getByRole('link')).not.toHaveAccessibleName(/unread/);
});

it('asks the server for the Selling conversations', async () => {
  await openInbox([]);

  await pressControl('Selling', 'radio');

  expect(listInboxRequests()).toMatchObject([{ params: { role: 'seller' } }]);
});

it('says that a conversation’s listing is sold', async () => {
  const listing = buildListing({ status: 'sold' });

  await openInbox([buildConversation({ listing })]);

  expect(screen.getByText(`Sold · ${listing.title}`)).toBeOnTheScreen();
});
