import { api } from './api';
import type { QueryOf, Schemas } from './types';

export type Place = Schemas['PlaceResponse'];

/** Every typed prefix is a cache entry, so they expire sooner than other data. */
const SUGGESTION_LIFETIME_SECONDS = 5 * 60;

export const geoApi = api.injectEndpoints({
  endpoints: build => ({
    suggestPlaces: build.query<
      Schemas['PlaceListResponse'],
      QueryOf<'suggestPlaces'>
    >({
      query: params => ({ url: '/geocode', params }),
      keepUnusedDataFor: SUGGESTION_LIFETIME_SECONDS,
    }),
    reverseGeocode: build.query<Place, QueryOf<'reverseGeocode'>>({
      query: params => ({ url: '/geocode/reverse', params }),
    }),
  }),
});

export const { useSuggestPlacesQuery, useLazyReverseGeocodeQuery } = geoApi;
