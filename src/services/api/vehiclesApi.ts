import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { listingsApi } from './listingsApi';
import type { QueryOf, Schemas } from './types';

export type SavedVehicle = Schemas['SavedVehicleDetail'];
type VehicleList = Schemas['SavedVehicleList'];
type Dispatch = ThunkDispatch<unknown, unknown, UnknownAction>;

/** Every typed prefix is a new cache entry. */
const SUGGESTION_LIFETIME_SECONDS = 60;

/** Each change returns the whole list, and can change which listings fit. */
const LIST_MUTATION_OPTIONS = {
  async onQueryStarted(
    _argument: unknown,
    lifecycle: {
      dispatch: Dispatch;
      queryFulfilled: Promise<{ data: VehicleList }>;
    },
  ): Promise<void> {
    const result = await lifecycle.queryFulfilled.catch(() => null);
    if (result) {
      lifecycle.dispatch(
        vehiclesApi.util.upsertQueryEntries([
          {
            endpointName: 'listSavedVehicles',
            arg: undefined,
            value: result.data,
          },
        ]),
      );
    }
  },
  invalidatesTags: (list?: VehicleList): ('Listing' | 'ListingList')[] =>
    list ? ['Listing', 'ListingList'] : [],
};

const vehiclesApi = listingsApi.injectEndpoints({
  endpoints: build => ({
    suggestVehicles: build.query<
      Schemas['VehicleSuggestionList'],
      QueryOf<'suggestVehicles'>
    >({
      query: params => ({ url: '/vehicles/suggestions', params }),
      keepUnusedDataFor: SUGGESTION_LIFETIME_SECONDS,
    }),
    suggestBoltPatterns: build.query<Schemas['BoltPatternList'], string>({
      query: q => ({ url: '/vehicles/bolt-patterns', params: { q } }),
      keepUnusedDataFor: SUGGESTION_LIFETIME_SECONDS,
    }),
    decodeVin: build.mutation<Schemas['DecodedVin'], Schemas['VinDecoding']>({
      query: data => ({ url: '/vehicles/vin-decoding', method: 'POST', data }),
    }),
    listListingParts: build.query<Schemas['ListingPartList'], string>({
      query: listingId => ({ url: `/listings/${listingId}/parts` }),
      providesTags: ['ListingList'],
    }),
    listSavedVehicles: build.query<VehicleList, void>({
      query: () => ({ url: '/me/vehicles' }),
    }),
    saveVehicle: build.mutation<VehicleList, Schemas['SavedVehicleCreation']>({
      query: data => ({ url: '/me/vehicles', method: 'POST', data }),
      ...LIST_MUTATION_OPTIONS,
    }),
    selectSavedVehicle: build.mutation<VehicleList, string>({
      query: id => ({ url: `/me/vehicles/${id}/select`, method: 'POST' }),
      ...LIST_MUTATION_OPTIONS,
    }),
    deleteSavedVehicle: build.mutation<VehicleList, string>({
      query: id => ({ url: `/me/vehicles/${id}`, method: 'DELETE' }),
      ...LIST_MUTATION_OPTIONS,
    }),
  }),
});

export const {
  useSuggestVehiclesQuery,
  useSuggestBoltPatternsQuery,
  useDecodeVinMutation,
  useListListingPartsQuery,
  useListSavedVehiclesQuery,
  useSaveVehicleMutation,
  useSelectSavedVehicleMutation,
  useDeleteSavedVehicleMutation,
} = vehiclesApi;
