import type { AppThunk } from '../../store/types';
import { api } from './api';

/** The options of `initiate` that fetch an entry again without keeping it subscribed. */
export const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** A response that is on its way may predate a socket event, and RTK Query starts no second request meanwhile. */
export function waitForQueries(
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
