import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { cacheSavedListing, listingsApi } from './listingsApi';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { QueryOf, Schemas } from './types';

type Listing = Schemas['ListingDetail'];

export type MyListingFilter = Required<
  Omit<QueryOf<'listMyListings'>, 'cursor'>
>;

const listApi = listingsApi.injectEndpoints({
  endpoints: build => ({
    listMyListings: build.infiniteQuery<
      Schemas['MyListingPage'],
      MyListingFilter,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['ListingList'],
    }),
  }),
});

const { selectCachedArgsForQuery, updateQueryData } = listApi.util;

type ApiState = Parameters<typeof selectCachedArgsForQuery>[0];

type MutationLifecycle = {
  dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>;
  getState: () => ApiState;
  queryFulfilled: Promise<unknown>;
};

/** A refetch requests every loaded page in turn, so the card leaves its group without waiting for it. */
async function removeCachedCard(
  listingId: string,
  { dispatch, getState, queryFulfilled }: MutationLifecycle,
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (!result) {
    return;
  }
  for (const filter of selectCachedArgsForQuery(getState(), 'listMyListings')) {
    dispatch(
      updateQueryData('listMyListings', filter, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.filter(({ id }) => id !== listingId);
        }
      }),
    );
  }
}

/** The lists also reload after a refusal, which means that they show an outdated status. */
const myListingsApi = listApi.injectEndpoints({
  endpoints: build => ({
    listListingBuyers: build.query<Schemas['ListingBuyerList'], string>({
      query: listingId => ({ url: `/listings/${listingId}/buyers` }),
    }),
    markListingSold: build.mutation<
      Listing,
      { listingId: string } & Schemas['Sale']
    >({
      query: ({ listingId, ...data }) => ({
        url: `/listings/${listingId}/mark-sold`,
        method: 'POST',
        data,
      }),
      async onQueryStarted({ listingId }, lifecycle) {
        await cacheSavedListing(listingId, lifecycle);
        await removeCachedCard(listingId, lifecycle);
      },
      invalidatesTags: ['ListingList'],
    }),
    relistListing: build.mutation<Listing, string>({
      query: listingId => ({
        url: `/listings/${listingId}/relist`,
        method: 'POST',
      }),
      async onQueryStarted(listingId, lifecycle) {
        await cacheSavedListing(listingId, lifecycle);
        await removeCachedCard(listingId, lifecycle);
      },
      invalidatesTags: ['ListingList'],
    }),
    deleteListing: build.mutation<void, string>({
      query: listingId => ({ url: `/listings/${listingId}`, method: 'DELETE' }),
      onQueryStarted: removeCachedCard,
      invalidatesTags: ['ListingList'],
    }),
  }),
});

export const {
  useListMyListingsInfiniteQuery,
  useLazyListListingBuyersQuery,
  useMarkListingSoldMutation,
  useRelistListingMutation,
  useDeleteListingMutation,
} = myListingsApi;
