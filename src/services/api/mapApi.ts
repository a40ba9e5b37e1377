import { listingsApi } from './listingsApi';
import type { QueryOf, Schemas } from './types';

/** Every resting position of the map is a new cache entry. */
const PIN_LIFETIME_SECONDS = 60;

const mapApi = listingsApi.injectEndpoints({
  endpoints: build => ({
    listMapPins: build.query<Schemas['MapPinList'], QueryOf<'listMapPins'>>({
      query: params => ({ url: '/search/pins', params }),
      keepUnusedDataFor: PIN_LIFETIME_SECONDS,
      providesTags: ['ListingList'],
    }),
    listListingCards: build.query<
      Schemas['SearchCardList'],
      QueryOf<'listListingCards'>
    >({
      query: params => ({ url: '/search/cards', params }),
      providesTags: ['ListingList'],
    }),
  }),
});

export const { useListMapPinsQuery, useListListingCardsQuery } = mapApi;
