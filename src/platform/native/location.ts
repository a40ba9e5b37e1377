import Geolocation from '@react-native-community/geolocation';

import type { Location } from '../types';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
});

export const location: Location = {
  // Positions are rounded to about 1 km, so approximate location is enough.
  getPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        error =>
          reject(
            new Error(
              `Geolocation failed with code ${error.code}: ${error.message}`,
            ),
          ),
        {
          enableHighAccuracy: false,
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
        },
      );
    }),
};
