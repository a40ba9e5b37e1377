import { useCallback, useState } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { usePlatform } from '../../platform/PlatformContext';
import { getErrorMessage } from '../../services/api/errors';
import {
  type Place,
  useLazyReverseGeocodeQuery,
} from '../../services/api/geoApi';
import { roundCoordinates } from '../../utils/geo';

const NO_POSITION_MESSAGE =
  'We couldn’t find your position. Check that location is on, or type a place.';

export type DevicePlace = {
  /** Asks for the permission at first use. Resolves to null when denied or failed. */
  locate: () => Promise<Place | null>;
  isLocating: boolean;
  isDenied: boolean;
  /** Why the last attempt failed, unless it was the permission. */
  error: string | undefined;
  openSettings: () => void;
};

/** The device's rounded position, named after the nearest town. */
export function useDevicePlace(): DevicePlace {
  const { location } = usePlatform();
  const { status, request, openSettings } = usePermission('location');
  const [reverseGeocode] = useLazyReverseGeocodeQuery();
  const [isLocating, setIsLocating] = useState(false);
  const [error, setError] = useState<string>();

  const findPlace = useCallback(async () => {
    const position = await location.getPosition().catch(() => null);
    if (position === null) {
      setError(NO_POSITION_MESSAGE);
      return null;
    }
    const coordinates = roundCoordinates(position);
    try {
      const { placeName } = await reverseGeocode(coordinates, true).unwrap();
      return { placeName, ...coordinates };
    } catch (cause) {
      setError(getErrorMessage(cause));
      return null;
    }
  }, [location, reverseGeocode]);

  const locate = useCallback(async () => {
    setError(undefined);
    setIsLocating(true);
    try {
      return (await request()) ? await findPlace() : null;
    } finally {
      setIsLocating(false);
    }
  }, [request, findPlace]);

  return {
    locate,
    isLocating,
    isDenied: status === 'denied',
    error,
    openSettings,
  };
}
