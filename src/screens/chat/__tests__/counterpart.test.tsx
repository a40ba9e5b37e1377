import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildConversation,
  CONVERSATION_ID,
} from '../../../../test/factories/chat';
import { connectSocket, serveConversation } from '../../../../test/fakeChat';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const { counterpart } = buildConversation();

async function openChat() {
  serveConversation();
  const result = await renderScreen(
    'Chat',
    { conversationId: CONVERSATION_ID },
    { user: buildCurrentUser() },
  );
  await connectSocket();
  await advanceTimers();
  return result;
}

it('opens the other member’s page from the header', async () => {
  const { navigation } = await openChat();

  await pressControl(new RegExp(counterpart.displayName), 'link');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Seller',
    params: { sellerId: counterpart.id },
  });
});

it('reports the other member together with the conversation', async () => {
  server.onPost('/reports').reply(204, '');
  await openChat();

  await pressControl('More options');
  await pressControl('Report');
  await pressControl('Abusive', 'radio');
  await pressControl('Send report');

  expect(listRequestBodies('post', '/reports')).toMatchObject([
    {
      targetType: 'user',
      targetId: counterpart.id,
      conversationId: CONVERSATION_ID,
    },
  ]);
});
