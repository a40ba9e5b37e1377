import type { Platform } from 'react-native';

import type { Coordinates } from '../../platform/types';

/** A link that the phone's maps app opens, or else its browser. */
export function getDirectionsUrl(
  { lat, lng }: Coordinates,
  operatingSystem: typeof Platform.OS,
): string {
  return operatingSystem === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}
