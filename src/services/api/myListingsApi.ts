import { cacheSavedListing, listingsApi } from './listingsApi';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { QueryOf, Schemas } from './types';

type Listing = Schemas['ListingDetail'];

export type MyListingFilter = Required<
  Omit<QueryOf<'listMyListings'>, 'cursor'>
>;

/** The lists also reload after a refusal, which means that they show an outdated status. */
export const myListingsApi = listingsApi.injectEndpoints({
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
      onQueryStarted: cacheSavedListing,
      invalidatesTags: ['ListingList'],
    }),
    relistListing: build.mutation<Listing, string>({
      query: listingId => ({
        url: `/listings/${listingId}/relist`,
        method: 'POST',
      }),
      onQueryStarted: cacheSavedListing,
      invalidatesTags: ['ListingList'],
    }),
    deleteListing: build.mutation<void, string>({
      query: listingId => ({ url: `/listings/${listingId}`, method: 'DELETE' }),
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
