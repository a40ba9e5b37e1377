import type { AppStartListening } from '../../store/types';
import { chatApi } from '../api/chatApi';

/** Each is fetched again when it is next shown, or by the catch-up. */
const RETAINED_ENDPOINT_NAMES = [
  'getConversation',
  'getMessageHistory',
  'listConversations',
];

type CacheEntries = Parameters<typeof chatApi.util.upsertQueryEntries>[0];

/**
 * On reconnect, RTK Query deletes every entry that is not on screen. This restores the
 * conversations, so that they stay readable on a connection that comes and goes.
 */
export function listenForCacheEviction(
  startListening: AppStartListening,
): void {
  startListening({
    type: chatApi.internalActions.onOnline.type,
    effect: (_action, listener) => {
      const { queries } = listener.getState().api;
      const entries = Object.entries(listener.getOriginalState().api.queries)
        .filter(([key]) => !(key in queries))
        .map(([, entry]) => ({
          endpointName: entry?.endpointName ?? '',
          arg: entry?.originalArgs,
          value: entry?.data,
        }))
        .filter(
          ({ endpointName, value }) =>
            value && RETAINED_ENDPOINT_NAMES.includes(endpointName),
        );
      listener.dispatch(
        chatApi.util.upsertQueryEntries(entries as CacheEntries),
      );
    },
  });
}
