import { api } from '../services/api/api';
import {
  REFETCH_OPTIONS,
  refetchSubscribedQueries,
} from '../services/api/liveQueries';
import { selectIsOffline } from './connectivitySlice';
import type { AppStartListening, RootState } from './types';

const HEALTH_CHECK_INTERVAL_MS = 5000;
/** RTK Query copies its subscriptions to the state at this interval. */
const SUBSCRIPTION_SYNC_INTERVAL_MS = 500;

function isServerUnreachable({ connectivity }: RootState): boolean {
  return connectivity.isNetworkConnected && !connectivity.isServerReachable;
}

export function hasReconnected(
  _action: unknown,
  state: RootState,
  previousState: RootState,
): boolean {
  return selectIsOffline(previousState) && !selectIsOffline(state);
}

/** Polls an unreachable server, and refetches the visible data when the connection returns. */
export function listenForConnectivity(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      isServerUnreachable(state) && !isServerUnreachable(previousState),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(HEALTH_CHECK_INTERVAL_MS);
      while (isServerUnreachable(listener.getState())) {
        await listener.dispatch(
          api.endpoints.getHealth.initiate(undefined, REFETCH_OPTIONS),
        );
        await listener.delay(HEALTH_CHECK_INTERVAL_MS);
      }
    },
  });
  startListening({
    predicate: hasReconnected,
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(SUBSCRIPTION_SYNC_INTERVAL_MS);
      listener.dispatch(refetchSubscribedQueries());
    },
  });
}
