import type { Coordinates, PlatformServices } from '../platform/types';
import { geoApi } from '../services/api/geoApi';
import { computeDistanceKm, roundCoordinates } from '../utils/geo';
import {
  type AreaPlace,
  devicePlaceUpdated,
  locatingFailed,
  locatingStarted,
  locationFailureCleared,
  placeSelected,
  worldwideSelected,
} from './areaSlice';
import type { AppThunk } from './types';

/** A smaller change is position noise, and would discard the cached feed for nothing. */
const MIN_MOVEMENT_KM = 2;

function findPosition(platform: PlatformServices): Promise<Coordinates | null> {
  return platform.location.getPosition().then(roundCoordinates, () => null);
}

/** Offline, the stored place stays, and with it the cached feed. */
function updateDevicePlace(position: Coordinates): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data } = await dispatch(
      geoApi.endpoints.reverseGeocode.initiate(position, { subscribe: false }),
    );
    if (data) {
      const { placeName } = data;
      dispatch(
        devicePlaceUpdated({ ...position, placeName, source: 'device' }),
      );
    }
  };
}

/** Selects the position before it is named, so that the feed waits for no other request. */
function locateDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    dispatch(locatingStarted());
    const position = await findPosition(platform);
    const isCancelled = !getState().area.isLocating;
    if (isCancelled) {
      return;
    }
    if (position === null) {
      dispatch(locatingFailed('unavailable'));
      return;
    }
    dispatch(placeSelected({ ...position, placeName: null, source: 'device' }));
    await dispatch(updateDevicePlace(position));
  };
}

function refreshDevicePlace(place: AreaPlace): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    const position = await findPosition(platform);
    if (position && computeDistanceKm(place, position) >= MIN_MOVEMENT_KM) {
      await dispatch(updateDevicePlace(position));
    } else if (place.placeName === null) {
      await dispatch(updateDevicePlace(roundCoordinates(place)));
    }
  };
}

/** Returns to the remembered place. Without one, it asks for the location permission. */
export function activateLocalScope(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const { place } = getState().area;
    if (place) {
      dispatch(placeSelected(place));
    } else if ((await platform.permissions.request('location')) === 'granted') {
      await dispatch(locateDevice());
    } else {
      dispatch(locatingFailed('denied'));
    }
  };
}

/** Applies the device's current permission and position. It never shows a system prompt. */
export function synchronizeArea(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const status = await platform.permissions.getStatus('location');
    const { scope, place, isLocating } = getState().area;
    if (isLocating || place?.source === 'typed') {
      return;
    }
    if (status === 'denied') {
      dispatch(locatingFailed('denied'));
    } else if (scope === null && status === 'granted') {
      await dispatch(locateDevice());
    } else if (scope === null) {
      dispatch(worldwideSelected());
    } else if (status === 'granted') {
      dispatch(locationFailureCleared());
      if (place) {
        await dispatch(refreshDevicePlace(place));
      }
    }
  };
}
