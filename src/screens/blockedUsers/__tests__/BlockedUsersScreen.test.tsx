import { screen } from '@testing-library/react-native';

import {
  buildCurrentUser,
  buildPublicUser,
} from '../../../../test/factories/accounts';
import { buildPage, server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

async function renderBlockedUser() {
  const user = buildPublicUser({ id: 'user-2', displayName: 'Dani Rivera' });
  server.onGet('/me/blocks').replyOnce(200, buildPage([user]));
  server.onGet('/me/blocks').reply(200, buildPage([]));
  await renderScreen('BlockedUsers', undefined, { user: buildCurrentUser() });
  await flushRequests();
}

it('removes an unblocked user from the list', async () => {
  server.onDelete('/me/blocks/user-2').reply(204, '');
  await renderBlockedUser();

  await pressControl('Unblock');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

it('reports a failed unblock', async () => {
  server.onDelete('/me/blocks/user-2').reply(500);
  await renderBlockedUser();

  await pressControl('Unblock');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});
