import { server } from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import { api } from '../../services/api/api';
import { networkChanged, selectIsOffline } from '../connectivitySlice';

const selectHealth = api.endpoints.getHealth.select();

it('is offline after a request times out', async () => {
  const { store } = await createTestStore();
  server.onGet('/health').timeout();

  await store.dispatch(api.endpoints.getHealth.initiate());

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('stays online after an error response', async () => {
  const { store } = await createTestStore();
  server.onGet('/health').reply(500);

  await store.dispatch(api.endpoints.getHealth.initiate());

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('is online again once an unreachable server answers the health check', async () => {
  const { store } = await createTestStore();
  server.onGet('/health').networkErrorOnce().onGet('/health').reply(200, {});
  await store.dispatch(api.endpoints.getHealth.initiate());

  await jest.advanceTimersByTimeAsync(6000);

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('refetches subscribed queries when the network returns', async () => {
  const { store } = await createTestStore();
  server
    .onGet('/health')
    .replyOnce(200, 'before')
    .onGet('/health')
    .reply(200, 'after');
  await store.dispatch(api.endpoints.getHealth.initiate());

  store.dispatch(networkChanged(false));
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectHealth(store.getState()).data).toBe('after');
});

it('keeps an unsubscribed entry without refetching it when the network returns', async () => {
  const { store } = await createTestStore();
  server.onGet('/health').reply(200, 'before');
  const subscription = store.dispatch(api.endpoints.getHealth.initiate());
  await subscription;
  subscription.unsubscribe();
  server.onGet('/health').reply(200, 'after');

  store.dispatch(networkChanged(false));
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectHealth(store.getState()).data).toBe('before');
});
