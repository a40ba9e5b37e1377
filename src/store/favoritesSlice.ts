import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FavoriteChange } from '../services/api/favoritesApi';
import { privateDataCleared } from './sessionSlice';

/** The user's latest choice by listing id, until the server has answered. */
type FavoritesState = { pendingValues: Record<string, boolean | undefined> };

const initialState: FavoritesState = { pendingValues: {} };

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    favoriteRequested(state, { payload }: PayloadAction<FavoriteChange>) {
      state.pendingValues[payload.listingId] = payload.isFavorite;
    },
    favoriteSettled(state, { payload: listingId }: PayloadAction<string>) {
      delete state.pendingValues[listingId];
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectPendingFavorite: (state, listingId: string) =>
      state.pendingValues[listingId],
  },
});

export const { favoriteRequested, favoriteSettled } = favoritesSlice.actions;
export const { selectPendingFavorite } = favoritesSlice.selectors;
