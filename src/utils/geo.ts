import type { Coordinates } from '../platform/types';
import { formatNumber } from './text';

const EARTH_RADIUS_KM = 6371.0088;
/** Two decimals are about 1 km. A more exact position is never stored or sent. */
const COORDINATE_DECIMAL_COUNT = 2;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** At least 1 km, which is the precision of a stored position. */
export function formatDistance(distanceKm: number): string {
  return `${formatNumber(Math.max(1, Math.round(distanceKm)))} km`;
}

/** "Torrance" of "Torrance, California". */
export function getTownName(placeName: string): string {
  return placeName.replace(/,.*/, '');
}
