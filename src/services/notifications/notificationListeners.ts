import { isAnyOf } from '@reduxjs/toolkit';

import { socketConnected } from '../../store/chatSlice';
import { messageQueued } from '../../store/messageQueueSlice';
import { selectToken } from '../../store/sessionSlice';
import type { AppStartListening, AppThunk } from '../../store/types';
import { favoritesApi } from '../api/favoritesApi';
import { listingsApi } from '../api/listingsApi';
import { notificationsApi } from '../api/notificationsApi';
import { offersApi } from '../api/offersApi';
import { savedSearchesApi } from '../api/savedSearchesApi';
import { markCachedNotificationsRead } from './notificationCache';

const { endpoints } = notificationsApi;

/** After these, the user expects an answer, so the system's prompt makes sense. */
const isPermissionOccasion = isAnyOf(
  messageQueued,
  offersApi.endpoints.makeOffer.matchFulfilled,
  listingsApi.endpoints.createListing.matchFulfilled,
  favoritesApi.endpoints.saveFavorite.matchFulfilled,
  savedSearchesApi.endpoints.saveSearch.matchFulfilled,
);

/** Resolves to whether the server now has this phone's token. */
function registerPushToken(canPrompt: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { platform: { push, permissions } }) => {
    if (!push) {
      return false;
    }
    let status = await permissions.getStatus('notifications');
    if (status === 'undetermined' && canPrompt) {
      status = await permissions.request('notifications');
    }
    const registration = status === 'granted' && (await push.getToken());
    if (!registration) {
      return false;
    }
    const { error } = await dispatch(
      endpoints.registerPushToken.initiate(registration, { track: false }),
    );
    return error === undefined;
  };
}

/** A token belongs to one session. Each new connection retries until that session has one. */
function listenForPushRegistration(startListening: AppStartListening): void {
  let registeredSessionToken: string | null = null;
  startListening({
    predicate: (action, state) =>
      (socketConnected.match(action) || isPermissionOccasion(action)) &&
      selectToken(state) !== registeredSessionToken,
    effect: async (action, listener) => {
      const sessionToken = selectToken(listener.getState());
      if (
        await listener.dispatch(registerPushToken(isPermissionOccasion(action)))
      ) {
        registeredSessionToken = sessionToken;
      }
    },
  });
}

export function listenForNotifications(
  startListening: AppStartListening,
): void {
  listenForPushRegistration(startListening);
  startListening({
    matcher: endpoints.markNotificationRead.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(
        markCachedNotificationsRead(({ id }) => id === meta.arg.originalArgs),
      ),
  });
  const { openSavedSearch, deleteSavedSearch } = savedSearchesApi.endpoints;
  for (const { matchFulfilled } of [openSavedSearch, deleteSavedSearch]) {
    startListening({
      matcher: matchFulfilled,
      effect: ({ meta }, { dispatch }) =>
        dispatch(
          markCachedNotificationsRead(
            ({ target }) => target.id === meta.arg.originalArgs,
          ),
        ),
    });
  }
  startListening({
    matcher: endpoints.markAllNotificationsRead.matchFulfilled,
    effect: (_action, { dispatch }) =>
      dispatch(markCachedNotificationsRead(() => true)),
  });
}
