import { createSelector } from '@reduxjs/toolkit';

import {
  type FavoriteChange,
  favoritesApi,
} from '../services/api/favoritesApi';
import {
  favoriteRequested,
  favoriteSettled,
  selectPendingFavorite,
} from './favoritesSlice';
import type { AppThunk, RootState } from './types';

const selectIdsResult = favoritesApi.endpoints.listFavoriteIds.select();

type FavoritesApiState = Parameters<typeof selectIdsResult>[0];

const selectStoredIds = createSelector(
  // RootState types the API state without the injected endpoints.
  (state: RootState) =>
    selectIdsResult(state as RootState & FavoritesApiState).data,
  data => new Set(data?.listingIds),
);

export function selectIsFavorite(state: RootState, listingId: string): boolean {
  return (
    selectPendingFavorite(state, listingId) ??
    selectStoredIds(state).has(listingId)
  );
}

function cacheChange({
  listingId,
  isFavorite,
}: FavoriteChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A response that predates the change would overwrite it.
    await dispatch(
      favoritesApi.util.getRunningQueryThunk('listFavoriteIds', undefined),
    );
    const otherIds = [...selectStoredIds(getState())].filter(
      id => id !== listingId,
    );
    const listingIds = isFavorite ? [listingId, ...otherIds] : otherIds;
    // Signing out clears the pending value, and the next user must not inherit the change.
    if (selectPendingFavorite(getState(), listingId) !== undefined) {
      dispatch(
        favoritesApi.util.upsertQueryEntries([
          {
            endpointName: 'listFavoriteIds',
            arg: undefined,
            value: { listingIds },
          },
        ]),
      );
    }
  };
}

/** Sends `change`, and then the opposite value if the user has tapped again meanwhile. */
function sendChange(change: FavoriteChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      favoritesApi.endpoints.saveFavorite.initiate(change, { track: false }),
    ).unwrap();
    await dispatch(cacheChange(change));
    const isFavorite = selectPendingFavorite(getState(), change.listingId);
    if (isFavorite === !change.isFavorite) {
      await dispatch(sendChange({ ...change, isFavorite }));
    }
  };
}

/**
 * Shows the change at once. One request per listing is in flight at a time, so that quick taps
 * reach the server in order. On failure it reverts to the server's value and rejects.
 */
export function changeFavorite(
  change: FavoriteChange,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSending =
      selectPendingFavorite(getState(), change.listingId) !== undefined;
    dispatch(favoriteRequested(change));
    if (isSending) {
      return;
    }
    try {
      await dispatch(sendChange(change));
    } finally {
      dispatch(favoriteSettled(change.listingId));
    }
  };
}
