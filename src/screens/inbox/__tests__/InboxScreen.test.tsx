import { screen } from '@testing-library/react-native';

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
  serveConversation,
} from '../../../../test/fakeChat';
import { buildPage, server } from '../../../../test/fakeServer';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import type { Conversation } from '../../../services/api/chatApi';

async function openInbox(conversations: Conversation[]) {
  server.onGet('/conversations').reply(200, buildPage(conversations));
  await renderScreen('Tabs', { screen: 'Inbox' }, { user: buildCurrentUser() });
  await connectSocket();
  server.resetHistory();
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
