import { CONVERSATION_ID } from '../../../../test/factories/chat';
import { connectSocket } from '../../../../test/fakeChat';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { advanceTimers } from '../../../../test/interactions';
import { createTestStore } from '../../../../test/testStore';
import type { PermissionStatus } from '../../../platform/types';
import { signOut } from '../../../store/accountThunks';
import { startSession } from '../../../store/sessionThunks';
import { queueText } from '../../chat/messageQueue';

const PUSH_TOKEN = { token: 'device-1', platform: 'ios' } as const;

async function signIn(status: PermissionStatus) {
  server.onPost('/me/push-tokens').reply(204, '');
  const platform = createFakePlatform({
    push: {
      getToken: () => Promise.resolve(PUSH_TOKEN),
      subscribeToTaps: () => () => undefined,
    },
  });
  jest.mocked(platform.permissions.getStatus).mockResolvedValue(status);
  const { store } = await createTestStore(platform);
  await store.dispatch(startSession('user-1', 'token-1'));
  await connectSocket();
  return { store, platform };
}

it('shows no permission prompt at sign-in', async () => {
  const { platform } = await signIn('undetermined');

  expect(platform.permissions.request).not.toHaveBeenCalled();
});

it.each([
  ['undetermined', [PUSH_TOKEN]],
  ['granted', [PUSH_TOKEN]],
  ['denied', []],
] as const)(
  'with permission %s, has registered %j after the first message',
  async (status, expected) => {
    const { store } = await signIn(status);

    store.dispatch(queueText(CONVERSATION_ID, 'Hello'));
    await advanceTimers();

    expect(listRequestBodies('post', '/me/push-tokens')).toEqual(expected);
  },
);

it('moves the token to the next user of the phone', async () => {
  const { store } = await signIn('granted');
  await store.dispatch(signOut());

  await store.dispatch(startSession('user-2', 'token-2'));
  await connectSocket();

  expect(server.history.post.at(-1)).toMatchObject({
    url: '/me/push-tokens',
    headers: { Authorization: 'Bearer token-2' },
  });
});
