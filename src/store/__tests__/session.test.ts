import {
  createFakePlatform,
  createMemoryStorage,
} from '../../../test/fakePlatform';
import { buildErrorBody, server } from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import { api } from '../../services/api/api';
import { selectToken, selectUserId } from '../sessionSlice';
import { endSession, startSession } from '../sessionThunks';

async function createSignedInStore(platform = createFakePlatform()) {
  const { store, persistor } = await createTestStore(platform);
  await store.dispatch(startSession('user-1', 'token-1'));
  await persistor.flush();
  return { store, platform };
}

it('restores the session after a restart', async () => {
  const { platform } = await createSignedInStore();

  const { store } = await createTestStore(platform);

  expect(store.getState().session).toMatchObject({
    userId: 'user-1',
    token: 'token-1',
  });
});

it('keeps the token out of ordinary storage', async () => {
  const values = new Map<string, string>();

  await createSignedInStore(
    createFakePlatform({ storage: createMemoryStorage(values) }),
  );

  expect([...values.values()].join()).not.toContain('token-1');
});

it('starts as a guest when only the keychain survived a reinstall', async () => {
  const { platform } = await createSignedInStore();

  const { store } = await createTestStore({
    ...platform,
    storage: createMemoryStorage(),
  });

  expect(selectToken(store.getState())).toBeNull();
});

it('starts as a guest when the token left by a reinstall cannot be deleted', async () => {
  const { platform } = await createSignedInStore();
  jest
    .spyOn(platform.tokenStorage, 'deleteToken')
    .mockRejectedValue(new Error('Keychain is unavailable'));

  const { store } = await createTestStore({
    ...platform,
    storage: createMemoryStorage(),
  });

  expect(selectToken(store.getState())).toBeNull();
});

it('starts as a guest when the keychain is unreadable', async () => {
  const { platform } = await createSignedInStore();
  jest
    .spyOn(platform.tokenStorage, 'loadToken')
    .mockRejectedValue(new Error('Keychain is unavailable'));

  const { store } = await createTestStore(platform);

  expect(selectUserId(store.getState())).toBeNull();
});

it('starts as a guest when the stored session is invalid', async () => {
  const { platform } = await createSignedInStore();
  await platform.storage.setItem(
    'persist:session',
    JSON.stringify({ userId: '7' }),
  );

  const { store } = await createTestStore(platform);

  expect(selectUserId(store.getState())).toBeNull();
});

it('sends the token with a request', async () => {
  const { store } = await createSignedInStore();

  await store.dispatch(api.endpoints.getHealth.initiate());

  expect(server.history.get.at(-1)?.headers?.Authorization).toBe(
    'Bearer token-1',
  );
});

it('becomes a guest when the server refuses the token', async () => {
  const { store } = await createSignedInStore();
  server.onGet('/health').reply(401, buildErrorBody('authentication_required'));

  await store.dispatch(api.endpoints.getHealth.initiate());

  expect(selectUserId(store.getState())).toBeNull();
});

it('deletes the token on sign-out', async () => {
  const { store, platform } = await createSignedInStore();

  await store.dispatch(endSession());

  expect(await platform.tokenStorage.loadToken()).toBeNull();
});
