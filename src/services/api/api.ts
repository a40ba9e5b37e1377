import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { sendRequest } from './baseQuery';

export const API_CACHE_KEY = 'apiCache';

/** Unused entries stay in memory, and so in storage, for this long. */
const CACHE_LIFETIME_SECONDS = 24 * 60 * 60;
/** A screen that opens shows older data at once, and refetches it. */
const FRESHNESS_SECONDS = 10;

/** Each resource injects its endpoints from its own file, and adds its tag types there. */
export const api = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: FRESHNESS_SECONDS,
  extractRehydrationInfo(action, { reducerPath }) {
    if (action.type === REHYDRATE && action.key === API_CACHE_KEY) {
      return (action.payload as Record<string, never> | undefined)?.[
        reducerPath
      ];
    }
  },
  endpoints: build => ({
    getHealth: build.query<unknown, void>({
      query: () => ({ url: '/health' }),
    }),
  }),
});
