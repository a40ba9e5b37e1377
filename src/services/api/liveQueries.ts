import type { AppThunk, RootState } from '../../store/types';
import { api } from './api';

/** The options of `initiate` that fetch an entry again without keeping it subscribed. */
export const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

type QueryEndpoints = Record<
  string,
  { initiate: (args: unknown, options: typeof REFETCH_OPTIONS) => AppThunk }
>;

export function hasSubscribers(
  { subscriptions }: RootState['api'],
  cacheKey: string,
): boolean {
  return Object.keys(subscriptions[cacheKey] ?? {}).length > 0;
}

/** Unlike `refetchOnReconnect`, this keeps the other entries for the next offline period. */
export function refetchSubscribedQueries(): AppThunk {
  return (dispatch, getState) => {
    const apiState = getState().api;
    // The type of `api` omits the injected endpoints.
    const endpoints = api.endpoints as unknown as QueryEndpoints;
    for (const [cacheKey, entry] of Object.entries(apiState.queries)) {
      const endpoint = endpoints[entry?.endpointName ?? ''];
      if (endpoint && hasSubscribers(apiState, cacheKey)) {
        dispatch(endpoint.initiate(entry?.originalArgs, REFETCH_OPTIONS));
      }
    }
  };
}

/** A response that is on its way may predate a socket event, and RTK Query starts no second request meanwhile. */
function waitForQueries(
  ...endpointNames: string[]
): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all(
      dispatch(api.util.getRunningQueriesThunk()).filter(query =>
        endpointNames.some(name => query.queryCacheKey.startsWith(`${name}(`)),
      ),
    );
}

/** Applies an idempotent `update` now, and again after the responses that could overwrite it. */
export function applyLiveUpdate(
  endpointNames: string[],
  update: AppThunk,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(update);
    await dispatch(waitForQueries(...endpointNames));
    dispatch(update);
  };
}

/** Dispatches `refetch` after the running requests of its endpoint, unless the session ended meanwhile. */
export function refetchAfterPending(
  endpointName: string,
  refetch: AppThunk<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    await dispatch(waitForQueries(endpointName));
    if (token !== null && token === getState().session.token) {
      await dispatch(refetch);
    }
  };
}
