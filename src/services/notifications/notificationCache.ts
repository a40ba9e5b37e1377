import type { AppThunk } from '../../store/types';
import {
  applyLiveUpdate,
  REFETCH_OPTIONS,
  refetchAfterPending,
} from '../api/liveQueries';
import {
  type NotificationItem,
  notificationsApi,
} from '../api/notificationsApi';
import { flattenPages } from '../api/pagination';
import { reviewsApi } from '../api/reviewsApi';
import { savedSearchesApi } from '../api/savedSearchesApi';
import type { Schemas } from '../api/types';

const { endpoints, util } = notificationsApi;

function refreshUnreadCount(): AppThunk<Promise<void>> {
  return refetchAfterPending(
    'getNotificationUnreadCount',
    endpoints.getNotificationUnreadCount.initiate(undefined, REFETCH_OPTIONS),
  );
}

function updateList(
  recipe: (data: { pages: Schemas['NotificationPage'][] }) => void,
): AppThunk {
  return dispatch => {
    const update = util.updateQueryData('listNotifications', undefined, recipe);
    void dispatch(applyLiveUpdate(['listNotifications'], update));
    void dispatch(refreshUnreadCount());
  };
}

export function refreshNotifications(): AppThunk {
  return (dispatch, getState) => {
    void dispatch(refreshUnreadCount());
    if (util.selectCachedArgsForQuery(getState(), 'listNotifications').length) {
      void dispatch(
        refetchAfterPending(
          'listNotifications',
          endpoints.listNotifications.initiate(undefined, REFETCH_OPTIONS),
        ),
      );
    }
  };
}

/** A group that grew keeps its id, and moves to the top. */
function insertNotification(notification: NotificationItem): AppThunk {
  return updateList(({ pages }) => {
    for (const page of pages) {
      page.items = page.items.filter(item => item.id !== notification.id);
    }
    pages[0]?.items.unshift(notification);
  });
}

export function receiveNotification(notification: NotificationItem): AppThunk {
  return dispatch => {
    dispatch(insertNotification(notification));
    const { type, target } = notification;
    if (type === 'saved_search_match') {
      dispatch(savedSearchesApi.util.invalidateTags(['SavedSearchList']));
    }
    if (['review', 'moderation', 'price_drop'].includes(type)) {
      dispatch(
        reviewsApi.util.invalidateTags([
          'Reviews',
          'ListingList',
          { type: 'Listing', id: target.id },
        ]),
      );
    }
  };
}

/** Call after the server has marked the matching notifications as read. */
export function markCachedNotificationsRead(
  isMatch: (notification: NotificationItem) => boolean,
): AppThunk {
  return updateList(data => {
    for (const notification of flattenPages(data).filter(isMatch)) {
      notification.isRead = true;
    }
  });
}
