import { selectOpenConversationIds } from '../../store/chatSlice';
import type { AppThunk } from '../../store/types';
import { chatApi } from '../api/chatApi';
import { REFETCH_OPTIONS, refetchAfterPending } from '../api/liveQueries';
import { refreshNotifications } from '../notifications/notificationCache';
import { selectCachedInboxFilters } from './inboxCache';

const { endpoints } = chatApi;

export function refreshConversation(id: string): AppThunk<Promise<void>> {
  return refetchAfterPending(
    'getConversation',
    endpoints.getConversation.initiate(id, REFETCH_OPTIONS),
  );
}

export function fetchMissedMessages(id: string): AppThunk<Promise<void>> {
  return refetchAfterPending(
    'getMessageHistory',
    endpoints.getMessageHistory.initiate(id, REFETCH_OPTIONS),
  );
}

export function synchronizeConversation(
  id: string,
): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all([
      dispatch(refreshConversation(id)),
      dispatch(fetchMissedMessages(id)),
    ]);
}

export function refreshInboxUnreadCount(): AppThunk<Promise<void>> {
  return refetchAfterPending(
    'getInboxUnreadCount',
    endpoints.getInboxUnreadCount.initiate(undefined, REFETCH_OPTIONS),
  );
}

/** The server does not store events, so each new connection fetches what it may have missed. */
export function synchronizeChat(): AppThunk {
  return (dispatch, getState) => {
    for (const id of selectOpenConversationIds(getState())) {
      void dispatch(synchronizeConversation(id));
    }
    for (const filter of selectCachedInboxFilters(getState())) {
      void dispatch(
        refetchAfterPending(
          'listConversations',
          endpoints.listConversations.initiate(filter, REFETCH_OPTIONS),
        ),
      );
    }
    void dispatch(refreshInboxUnreadCount());
    dispatch(refreshNotifications());
  };
}
