import { buildListings } from '../../../test/factories/listings';
import { createFakePlatform } from '../../../test/fakePlatform';
import { buildPage, server } from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import type { PlatformServices } from '../../platform/types';
import { listingsApi } from '../../services/api/listingsApi';
import { flattenPages } from '../../services/api/pagination';
import { searchApi } from '../../services/api/searchApi';
import { MAX_CACHE_CHARACTER_COUNT } from '../apiCachePersistence';
import type { AppStore } from '../types';

const PAGE_SIZE = 20;
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const CACHE_STORAGE_KEY = 'persist:apiCache';
const { searchListings } = searchApi.endpoints;
const { getListing } = listingsApi.endpoints;

async function browseFeed(store: AppStore, listingCount: number) {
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
  const state = await restartAfter(store => browseFeed(store, 600));

  expect(selectFeed(state)).toEqual(buildListings(2 * PAGE_SIZE));
});

it('restores a feed that was stored during its refetch', async () => {
  const state = await restartAfter(async store => {
    await browseFeed(store, PAGE_SIZE);
    server.onGet('/listings').reply(() => new Promise(() => undefined));
    void store.dispatch(searchListings.initiate({}, { forceRefetch: true }));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('restores a feed whose last refetch failed', async () => {
  const state = await restartAfter(async store => {
    await browseFeed(store, PAGE_SIZE);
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
    await browseFeed(store, PAGE_SIZE);
    await openListings(store, 120, 'x'.repeat(5000));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('keeps older entries when a newer one exceeds the size limit', async () => {
  const state = await restartAfter(async store => {
    await browseFeed(store, PAGE_SIZE);
    await openListings(store, 1, 'x'.repeat(MAX_CACHE_CHARACTER_COUNT));
  });

  expect(selectFeed(state)).toHaveLength(PAGE_SIZE);
});

it('starts with an empty cache when the stored value is truncated', async () => {
  const platform = createFakePlatform();
  await platform.storage.setItem(CACHE_STORAGE_KEY, '{"api":"{');

  const { store } = await createTestStore(platform);

  expect(store.getState().api.queries).toEqual({});
});
