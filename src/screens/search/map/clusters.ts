import Supercluster from 'supercluster';

import { MAX_ZOOM, TILE_SIZE } from '../../../components/map/projection';
import type { Coordinates } from '../../../platform/types';
import type { Schemas } from '../../../services/api/types';

type Pin = Schemas['MapPin'];

/** In points: about the width of a price pin. */
const CLUSTER_RADIUS = 60;

/** One marker: a single pin, or pins that would overlap. */
export type PinGroup = {
  pins: [Pin, ...Pin[]];
  coordinates: Coordinates;
  /** The zoom level that splits the group. Null when none does. */
  expansionZoom: number | null;
};

export function groupPins(pins: Pin[], zoom: number): PinGroup[] {
  const index = new Supercluster<{ pin: Pin }, { pin?: undefined }>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], Math.round(zoom))
    .map(({ properties, geometry }) => {
      const [lng, lat] = geometry.coordinates as [number, number];
      const coordinates = { lat, lng };
      if (properties.pin) {
        return { pins: [properties.pin], coordinates, expansionZoom: null };
      }
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        pins: leaves.map(leaf => leaf.properties.pin) as PinGroup['pins'],
        coordinates,
        expansionZoom: splitZoom <= MAX_ZOOM ? splitZoom : null,
      };
    });
}
