import { listingsApi } from './listingsApi';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { Schemas } from './types';

export type FavoriteChange = { listingId: string; isFavorite: boolean };

export const favoritesApi = listingsApi
  .enhanceEndpoints({ addTagTypes: ['FavoriteList'] })
  .injectEndpoints({
    endpoints: build => ({
      listFavoriteIds: build.query<Schemas['FavoriteIds'], void>({
        query: () => ({ url: '/me/favorite-ids' }),
      }),
      listFavorites: build.infiniteQuery<Schemas['FavoritePage'], void, Cursor>(
        {
          infiniteQueryOptions: CURSOR_PAGINATION,
          query: ({ pageParam }) => ({
            url: '/me/favorites',
            params: { cursor: pageParam },
          }),
          providesTags: ['FavoriteList', 'ListingList'],
        },
      ),
      saveFavorite: build.mutation<void, FavoriteChange>({
        query: ({ listingId, isFavorite }) => ({
          url: `/me/favorites/${listingId}`,
          method: isFavorite ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: ['FavoriteList'],
      }),
    }),
  });

export const { useListFavoriteIdsQuery, useListFavoritesInfiniteQuery } =
  favoritesApi;
