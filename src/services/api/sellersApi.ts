import { type Cursor, CURSOR_PAGINATION } from './pagination';
import { reviewsApi } from './reviewsApi';
import type { Schemas } from './types';

const sellersApi = reviewsApi.injectEndpoints({
  endpoints: build => ({
    getSeller: build.query<Schemas['SellerProfile'], string>({
      query: sellerId => ({ url: `/sellers/${sellerId}` }),
      // The counts change whenever a listing is published, sold or deleted.
      providesTags: ['Seller', 'ListingList'],
    }),
    listSellerReviews: build.infiniteQuery<
      Schemas['ReviewPage'],
      string,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: `/sellers/${queryArg}/reviews`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Reviews'],
    }),
  }),
});

export const { useGetSellerQuery, useListSellerReviewsInfiniteQuery } =
  sellersApi;
