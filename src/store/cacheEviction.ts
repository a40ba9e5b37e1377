import { type QueryCacheKey, QueryStatus } from '@reduxjs/toolkit/query';

import { api } from '../services/api/api';
import { hasSubscribers } from '../services/api/liveQueries';
import type { AppStartListening, RootState } from './types';

/** For each endpoint, so that browsing listings evicts no conversation. */
export const MAX_UNUSED_ENTRY_COUNT = 100;

/** The keys of an endpoint's entries that no screen shows, most recently fetched first. */
function listUnusedKeys(
  apiState: RootState['api'],
  endpointName: string,
): string[] {
  const { queries } = apiState;
  const getFetchTime = (key: string): number =>
    queries[key]?.fulfilledTimeStamp ?? 0;
  return Object.keys(queries)
    .filter(
      key =>
        queries[key]?.endpointName === endpointName &&
        queries[key].status !== QueryStatus.pending &&
        !hasSubscribers(apiState, key),
    )
    .sort((keyA, keyB) => getFetchTime(keyB) - getFetchTime(keyA));
}

type FulfilledQuery = { meta: { arg: { endpointName: string } } };

/** RTK Query limits the age of its entries, but not their number. */
export function listenForCacheGrowth(startListening: AppStartListening): void {
  startListening({
    type: `${api.reducerPath}/executeQuery/fulfilled`,
    effect: (action, listener) => {
      const { endpointName } = (action as unknown as FulfilledQuery).meta.arg;
      const unusedKeys = listUnusedKeys(listener.getState().api, endpointName);
      for (const key of unusedKeys.slice(MAX_UNUSED_ENTRY_COUNT)) {
        const queryCacheKey = key as QueryCacheKey;
        listener.dispatch(
          api.internalActions.removeQueryResult({ queryCacheKey }),
        );
      }
    },
  });
}
