import type { TagDescription } from '@reduxjs/toolkit/query';

import { listingsApi } from './listingsApi';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { Schemas } from './types';

export type Review = Schemas['ReviewDetail'];

/** A review changes the review lists, the seller's rating and the listing's. */
function listReviewTags({
  listingId,
}: {
  listingId: string;
}): TagDescription<'Reviews' | 'Seller' | 'Listing'>[] {
  return ['Reviews', 'Seller', { type: 'Listing', id: listingId }];
}

export const reviewsApi = listingsApi
  .enhanceEndpoints({ addTagTypes: ['Reviews', 'Seller'] })
  .injectEndpoints({
    endpoints: build => ({
      listListingReviews: build.infiniteQuery<
        Schemas['ListingReviewPage'],
        // The response holds the viewer's own review, so each viewer has a cache entry.
        { listingId: string; viewerId: string | null },
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: `/listings/${queryArg.listingId}/reviews`,
          params: { cursor: pageParam },
        }),
        providesTags: ['Reviews'],
      }),
      createReview: build.mutation<
        Review,
        { listingId: string } & Schemas['ReviewCreation']
      >({
        query: ({ listingId, ...data }) => ({
          url: `/listings/${listingId}/reviews`,
          method: 'POST',
          data,
        }),
        invalidatesTags: (_review, _error, request) => listReviewTags(request),
      }),
      deleteReview: build.mutation<void, Pick<Review, 'id' | 'listingId'>>({
        query: ({ id }) => ({ url: `/reviews/${id}`, method: 'DELETE' }),
        invalidatesTags: (_result, _error, review) => listReviewTags(review),
      }),
    }),
  });

export const {
  useListListingReviewsInfiniteQuery,
  useCreateReviewMutation,
  useDeleteReviewMutation,
} = reviewsApi;
