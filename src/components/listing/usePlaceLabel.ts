import type { Schemas } from '../../services/api/types';
import { RADIUS_OPTIONS_KM, selectAreaPlace } from '../../store/areaSlice';
import { useAppSelector } from '../../store/hooks';
import {
  computeDistanceKm,
  formatDistance,
  getTownName,
} from '../../utils/geo';

const MAX_RADIUS_KM = Math.max(...RADIUS_OPTIONS_KM);

export type PlaceLabel = { name: string; distance?: string };

/** "Carson" and "9 km". Beyond the largest radius the region says more: "Osaka, Japan". */
export function usePlaceLabel(listing: Schemas['ListingCard']): PlaceLabel {
  const origin = useAppSelector(selectAreaPlace);
  const distanceKm = origin ? computeDistanceKm(origin, listing) : Infinity;
  return distanceKm > MAX_RADIUS_KM
    ? { name: listing.placeName }
    : {
        name: getTownName(listing.placeName),
        distance: formatDistance(distanceKm),
      };
}
