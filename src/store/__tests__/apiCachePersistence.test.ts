import { buildListings } from '../../../test/factories/listings';
import { createFakePlatform } from '../../../test/fakePlatform';
import { buildPage, server } from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import type { PlatformServices } from '../../platform/types';
import { listingsApi } from '../../services/api/listingsApi';
import { flattenPages } from '../../services/api/pagination';
import { searchApi } from '../../services/api/searchApi';
import { MAX_CACHE_CHARACTER_COUNT } from '../apiCachePersistence';
import { MAX_UNUSED_ENTRY_COUNT } from '../cacheEviction';
import { draftSaved } from '../draftSlice';
import { createEmptyFormValues } from '../listingFormValues';
import { messageQueued } from '../messageQueueSlice';
import type { AppStore } from '../types';

const PAGE_SIZE = 20;
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const CACHE_STORAGE_KEY = 'persist:apiCache';
const { searchListings } = searchApi.endpoints;
const { getListing } = listingsApi.endpoints;

async function loadFeedPages(store: AppStore, listingCount: number) {
  for (let index = 0; index < listingCount; index += PAGE_SIZE) {
    const page = buildPage(buildListings(PAGE_SIZE, index), `after-${index}`);
    server.onGet('/listings').replyOnce(200, page);
    await store.dispatch(searchListings.initiate({}, { direction: 'forward' }));
  }
}

async function openListings(
  store: AppStore,
  count: number,
  description: string,
) {
  for (const listing of buildListings(count)) {
    server
      .onGet(`/listings/${listing.id}`)
      .replyOnce(200, { ...listing, description });
    jest.advanceTimersByTime(10);
    await store.dispatch(getListing.initiate(listing.id, { subscribe: false }));
  }
}

/** Runs `runApp`, then returns the state of a second launch on the same storage. */
async function restartAfter(
  runApp: (store: AppStore) => Promise<unknown>,
  platform: PlatformServices = createFakePlatform(),
) {
  const { store, persistor } = await createTestStore(platform);
  await runApp(store);
  await persistor.flush();
  return (await createTestStore(platform)).store.getState();
}

function selectFeed(state: ReturnType<AppStore['getState']>) {
  return flattenPages(searchListings.select({})(state as never).data);
}

it('restores the first two pages of a feed of 600 listings', async () => {
  const state = await restartAfter(store => loadFeedPages(store, 600));

  expect(selectFeed(state)).toEqual(buildListings(2 * PAGE_SIZE));
});

it('restores a feed that was stored during its refetch', async () => {
  const state = await restartAfter(async store => {
    await loadFeedPages(store, PAGE_SIZE);
    server.onGet('/listings').reply(() => new Promise(() => undefined));
    void store.dispatch(searchListings.initiate({}, { forceRefetch: true }));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('restores a feed whose last refetch failed', async () => {
  const state = await restartAfter(async store => {
    await loadFeedPages(store, PAGE_SIZE);
    await store.dispatch(searchListings.initiate({}, { forceRefetch: true }));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('stays under the size that Android can read after 600 opened listings', async () => {
  const platform = createFakePlatform();

  const state = await restartAfter(
    store => openListings(store, 600, '車'.repeat(5000)),
    platform,
  );

  const storedText = await platform.storage.getItem(CACHE_STORAGE_KEY);
  expect(Buffer.byteLength(storedText!)).toBeLessThan(
    ANDROID_VALUE_LIMIT_BYTES,
  );
  expect(getListing.select('listing-599')(state as never).data).toBeDefined();
});

it('keeps the feed on screen when newer listings fill the cache', async () => {
  const state = await restartAfter(async store => {
    await loadFeedPages(store, PAGE_SIZE);
    await openListings(store, 120, 'x'.repeat(5000));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('keeps older entries when a newer one exceeds the size limit', async () => {
  const state = await restartAfter(async store => {
    await loadFeedPages(store, PAGE_SIZE);
    await openListings(store, 1, 'x'.repeat(MAX_CACHE_CHARACTER_COUNT));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('keeps the draft and the message queue after 600 opened listings', async () => {
  const platform = createFakePlatform();
  const draft = { ...createEmptyFormValues(platform.locale), title: 'Hardtop' };
  const message = {
    clientId: 'client-1',
    conversationId: 'listing-1_user-1',
    text: 'Still for sale?',
    photoName: null,
    imageId: null,
    failureReason: null,
    createdAt: Date.now(),
  };

  const state = await restartAfter(async store => {
    store.dispatch(draftSaved(draft));
    store.dispatch(messageQueued(message));
    await openListings(store, 600, 'x'.repeat(5000));
  }, platform);

  expect(state.draft.values).toEqual(draft);
  expect(state.messageQueue.messages).toEqual([message]);
});

it('holds only the latest of 600 opened listings in memory', async () => {
  const { store } = await createTestStore();

  await openListings(store, 600, 'Used');

  const cachedIds = listingsApi.util.selectCachedArgsForQuery(
    store.getState() as never,
    'getListing',
  );
  const expectedListings = buildListings(600).slice(-MAX_UNUSED_ENTRY_COUNT);
  expect(cachedIds).toEqual(expectedListings.map(({ id }) => id));
});

it('never evicts a listing that is on screen', async () => {
  const { store } = await createTestStore();
  server.onGet('/listings/visible').reply(200, { id: 'visible' });
  await store.dispatch(getListing.initiate('visible'));

  await openListings(store, 2 * MAX_UNUSED_ENTRY_COUNT, 'Used');

  expect(getListing.select('visible')(store.getState() as never).data).toEqual({
    id: 'visible',
  });
});

it.each([
  ['truncated', '{"api":"{'],
  [
    'of another shape',
    JSON.stringify({ api: '{}', _persist: '{"version":1}' }),
  ],
])(
  'starts with an empty cache when the stored value is %s',
  async (_name, storedText) => {
    const platform = createFakePlatform();
    await platform.storage.setItem(CACHE_STORAGE_KEY, storedText);

    const { store } = await createTestStore(platform);

    expect(store.getState().api.queries).toEqual({});
  },
);
