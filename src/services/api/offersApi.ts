import { listingsApi } from './listingsApi';
import type { Schemas } from './types';

export type OfferResolution = 'accept' | 'decline' | 'withdraw';

type OfferRequest = {
  conversationId: string;
  /** The open offer that the new one replaces. */
  counteredOfferId?: string;
  offer: Schemas['OfferCreation'];
};

type ReservationChange = {
  conversationId: string;
  listingId: string;
  isReserved: boolean;
};

export const offersApi = listingsApi.injectEndpoints({
  endpoints: build => ({
    makeOffer: build.mutation<Schemas['ChatMessage'], OfferRequest>({
      query: ({ conversationId, counteredOfferId, offer }) => ({
        url: counteredOfferId
          ? `/offers/${counteredOfferId}/counter`
          : `/conversations/${conversationId}/offers`,
        method: 'POST',
        data: offer,
      }),
    }),
    resolveOffer: build.mutation<
      Schemas['ChatMessage'],
      { offerId: string; resolution: OfferResolution }
    >({
      query: ({ offerId, resolution }) => ({
        url: `/offers/${offerId}/${resolution}`,
        method: 'POST',
      }),
    }),
    setReservation: build.mutation<void, ReservationChange>({
      query: ({ conversationId, listingId, isReserved }) =>
        isReserved
          ? {
              url: `/conversations/${conversationId}/reservation`,
              method: 'POST',
            }
          : { url: `/listings/${listingId}/reservation`, method: 'DELETE' },
      invalidatesTags: (_result, error, { listingId }) =>
        error ? [] : [{ type: 'Listing', id: listingId }, 'ListingList'],
    }),
  }),
});

export const {
  useMakeOfferMutation,
  useResolveOfferMutation,
  useSetReservationMutation,
} = offersApi;
