import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildNotification,
  CONVERSATION_ID,
} from '../../../../test/factories/chat';
import { connectSocket, receiveEvent } from '../../../../test/fakeChat';
import { buildPage, server } from '../../../../test/fakeServer';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

async function openNotifications() {
  server.onGet('/notifications').reply(200, buildPage([buildNotification()]));
  const user = buildCurrentUser();
  const result = await renderScreen('Notifications', undefined, { user });
  await connectSocket();
  return result;
}

it('opens a notification’s target', async () => {
  const { navigation } = await openNotifications();

  await pressControl(/Still for sale/, 'link');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { conversationId: CONVERSATION_ID },
  });
});

it('marks all as read', async () => {
  server.onPost('/notifications/read-all').reply(204, '');
  await openNotifications();

  await pressControl('Mark all read');

  expect(screen.getByRole('link')).not.toHaveAccessibleName(/Unread/);
});

it('replaces a notification whose group grew', async () => {
  await openNotifications();

  await receiveEvent('notification:new', buildNotification({ body: 'Hello?' }));

  expect(screen.getByRole('link')).toHaveAccessibleName(/Hello\?/);
});
