import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import type { Schemas } from './types';

type Listing = Schemas['ListingDetail'];

type MutationLifecycle = {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Listing }>;
};

/**
 * The `onQueryStarted` of a mutation that returns a listing: Listing Detail
 * shows the result without a request. The mutation's caller reports a failure.
 */
export async function cacheSavedListing(
  _argument: unknown,
  { dispatch, queryFulfilled }: MutationLifecycle,
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    const listing = result.data;
    dispatch(
      listingsApi.util.upsertQueryEntries([
        { endpointName: 'getListing', arg: listing.id, value: listing },
      ]),
    );
  }
}

/** `Listing` tags one detail by id. Every endpoint that returns cards provides `ListingList`. */
export const listingsApi = api
  .enhanceEndpoints({ addTagTypes: ['Listing', 'ListingList'] })
  .injectEndpoints({
    endpoints: build => ({
      getListing: build.query<Listing, string>({
        query: listingId => ({ url: `/listings/${listingId}` }),
        providesTags: (_listing, _error, id) => [{ type: 'Listing', id }],
      }),
      createListing: build.mutation<Listing, Schemas['ListingCreation']>({
        query: data => ({ url: '/listings', method: 'POST', data }),
        onQueryStarted: cacheSavedListing,
        invalidatesTags: listing => (listing ? ['ListingList'] : []),
      }),
      updateListing: build.mutation<
        Listing,
        { listingId: string; changes: Schemas['ListingChanges'] }
      >({
        query: ({ listingId, changes }) => ({
          url: `/listings/${listingId}`,
          method: 'PATCH',
          data: changes,
        }),
        onQueryStarted: cacheSavedListing,
        invalidatesTags: listing => (listing ? ['ListingList'] : []),
      }),
    }),
  });

export const {
  useGetListingQuery,
  useCreateListingMutation,
  useUpdateListingMutation,
} = listingsApi;
