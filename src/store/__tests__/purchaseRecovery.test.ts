import { buildPurchase } from '../../../test/factories/selling';
import { createFakePlatform } from '../../../test/fakePlatform';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import type { PlatformServices } from '../../platform/types';
import { networkChanged } from '../connectivitySlice';
import { startSession } from '../sessionThunks';

const RECEIPT_URL = '/feature-purchases/purchase-1/receipt';

let platform: PlatformServices;

function waitForRequests() {
  return jest.advanceTimersByTimeAsync(10);
}

async function createSignedInStore() {
  const handle = await createTestStore(platform);
  await handle.store.dispatch(startSession('seller-1', 'token'));
  await waitForRequests();
  return handle;
}

function purchaseFeature() {
  return platform.billing.purchase('featured_7_days', 'purchase-1');
}

beforeEach(() => {
  platform = createFakePlatform();
  server.onPost(RECEIPT_URL).reply(200, buildPurchase());
});

it('submits and finishes an interrupted purchase at the next launch', async () => {
  const { persistor } = await createSignedInStore();
  await persistor.flush();
  await purchaseFeature();

  await createTestStore(platform);
  await waitForRequests();

  expect(listRequestBodies('post', RECEIPT_URL)).toHaveLength(1);
  expect(await platform.billing.listUnfinished()).toEqual([]);
});

it('completes a purchase when the connection returns', async () => {
  const { store } = await createSignedInStore();
  store.dispatch(networkChanged(false));
  await purchaseFeature();

  store.dispatch(networkChanged(true));
  await waitForRequests();

  expect(await platform.billing.listUnfinished()).toEqual([]);
});

it('submits a deferred payment when the store delivers it', async () => {
  const subscribe = jest.spyOn(platform.billing, 'subscribe');
  await createSignedInStore();

  subscribe.mock.lastCall?.[0]({
    purchaseId: 'purchase-1',
    store: 'app_store',
    transactionId: '42',
  });
  await waitForRequests();

  expect(listRequestBodies('post', RECEIPT_URL)).toEqual([
    { store: 'app_store', transactionId: '42' },
  ]);
});

it('leaves another account’s transaction with the store', async () => {
  server.onPost(RECEIPT_URL).reply(404);
  await purchaseFeature();

  await createSignedInStore();

  expect(await platform.billing.listUnfinished()).toHaveLength(1);
});

it.each([
  ['app_store', 1],
  ['google_play', 0],
] as const)(
  'finishes a rejected %s transaction %i times',
  async (store, expectedCount) => {
    server.onPost(RECEIPT_URL).reply(422, buildErrorBody('purchase_rejected'));
    jest
      .spyOn(platform.billing, 'listUnfinished')
      .mockResolvedValue([
        { purchaseId: 'purchase-1', store, transactionId: '42' },
      ]);
    const finish = jest.spyOn(platform.billing, 'finish');

    await createSignedInStore();

    expect(finish).toHaveBeenCalledTimes(expectedCount);
  },
);

it('submits nothing for a guest', async () => {
  await purchaseFeature();

  await createTestStore(platform);
  await waitForRequests();

  expect(server.history.post).toEqual([]);
});
