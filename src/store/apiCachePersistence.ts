import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, persistReducer } from 'redux-persist';
import * as s from 'superstruct';

import type { KeyValueStorage } from '../platform/types';
import { api, API_CACHE_KEY } from '../services/api/api';
import { hasSubscribers } from '../services/api/liveQueries';
import { OFFLINE_ENDPOINT_NAMES } from './offlineEndpoints';

/** Raise it when a response's shape changes: a cache of another version is discarded. */
const CACHE_VERSION = 1;
/** Android fails to read a value near 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTER_COUNT = 500_000;
const MAX_STORED_PAGE_COUNT = 2;
const WRITE_INTERVAL_MS = 500;

const storedCacheSchema = s.type({
  _persist: s.type({ version: s.literal(CACHE_VERSION) }),
  api: s.type({
    queries: s.record(s.string(), s.type({ endpointName: s.string() })),
    mutations: s.type({}),
    provided: s.type({ tags: s.type({}), keys: s.type({}) }),
  }),
});

type ApiState = ReturnType<typeof api.reducer>;
type CacheEntry = NonNullable<ApiState['queries'][string]>;
type PagedData = { pages: unknown[]; pageParams: unknown[] };

function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** RTK Query discards an entry that was stored while pending, including its earlier data. */
function convertToStoredEntry(entry: CacheEntry): CacheEntry {
  const data = truncatePages(entry.data);
  return {
    ...entry,
    data,
    status: QueryStatus.fulfilled,
    error: undefined,
  } as CacheEntry;
}

function isStorable(
  item: [string, CacheEntry | undefined],
): item is [string, CacheEntry] {
  const [, entry] = item;
  return (
    entry?.data !== undefined &&
    OFFLINE_ENDPOINT_NAMES.includes(entry.endpointName ?? '')
  );
}

/** Keeps what fits in the size limit: first the entries on screen, then the most recently fetched. */
function selectStoredQueries(state: ApiState): ApiState['queries'] {
  const entries = Object.entries(state.queries)
    .filter(isStorable)
    .sort(
      ([keyA, a], [keyB, b]) =>
        Number(hasSubscribers(state, keyB)) -
          Number(hasSubscribers(state, keyA)) ||
        (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0),
    );
  const storedQueries: ApiState['queries'] = {};
  let characterCount = 0;
  for (const [key, entry] of entries) {
    const storedEntry = convertToStoredEntry(entry);
    const entryLength = key.length + JSON.stringify(storedEntry).length;
    // Such an entry, as of a long conversation, would displace all the others.
    if (entryLength > MAX_CACHE_CHARACTER_COUNT / 2) {
      continue;
    }
    characterCount += entryLength;
    if (characterCount > MAX_CACHE_CHARACTER_COUNT) {
      break;
    }
    storedQueries[key] = storedEntry;
  }
  return storedQueries;
}

function selectStoredState(state: ApiState): Partial<ApiState> {
  // Restored entries are stale, so they are refetched on first use and provide their tags then.
  return {
    queries: selectStoredQueries(state),
    mutations: {},
    provided: { tags: {}, keys: {} },
  };
}

/** Stores the `api` property of the root state, for offline use and a quick start. */
export function persistApiCache<State>(
  rootReducer: Reducer<State>,
  storage: KeyValueStorage,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: API_CACHE_KEY,
      storage,
      version: CACHE_VERSION,
      whitelist: [api.reducerPath],
      transforms: [
        createTransform(selectStoredState, null, {
          whitelist: [api.reducerPath],
        }),
      ],
      throttle: WRITE_INTERVAL_MS,
      timeout: 0,
      // The API's own reducer merges the stored entries, through extractRehydrationInfo.
      stateReconciler: false,
      migrate: state =>
        Promise.resolve(s.is(state, storedCacheSchema) ? state : undefined),
    },
    rootReducer,
  );
  return reducer as unknown as Reducer<State>;
}
