import { listingsApi } from './listingsApi';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { QueryOf, Schemas } from './types';

export type ListingSearch = Omit<QueryOf<'searchListings'>, 'cursor'>;

export const searchApi = listingsApi.injectEndpoints({
  endpoints: build => ({
    searchListings: build.infiniteQuery<
      Schemas['SearchPage'],
      ListingSearch,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['ListingList'],
    }),
    countListings: build.query<
      Schemas['SearchCount'],
      QueryOf<'countListings'>
    >({
      query: params => ({ url: '/search/count', params }),
      providesTags: ['ListingList'],
    }),
  }),
});

export const { useSearchListingsInfiniteQuery, useCountListingsQuery } =
  searchApi;
