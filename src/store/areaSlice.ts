import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as s from 'superstruct';

import { roundCoordinates } from '../utils/geo';

export const RADIUS_OPTIONS_KM = [10, 25, 50, 100, 250];

const placeSchema = s.object({
  lat: s.number(),
  lng: s.number(),
  /** Null until the server has named a device position. */
  placeName: s.nullable(s.string()),
  source: s.enums(['device', 'typed']),
});

export const storedAreaSchema = s.object({
  /** Null until the first launch has checked the location permission. */
  scope: s.nullable(s.enums(['local', 'worldwide'])),
  /** Kept in the worldwide scope too, as the origin of distances. */
  place: s.nullable(placeSchema),
  radiusKm: s.enums(RADIUS_OPTIONS_KM),
});

export type AreaPlace = s.Infer<typeof placeSchema>;
export type LocationFailure = 'denied' | 'unavailable';

type AreaState = s.Infer<typeof storedAreaSchema> & {
  /** The user has chosen Local, and the position is not known yet. */
  isLocating: boolean;
  locationFailure: LocationFailure | null;
};

const initialState: AreaState = {
  scope: null,
  place: null,
  radiusKm: 50,
  isLocating: false,
  locationFailure: null,
};

/** Where Browse and Search look for listings. */
export const areaSlice = createSlice({
  name: 'area',
  initialState,
  reducers: {
    worldwideSelected(state) {
      state.scope = 'worldwide';
      state.isLocating = false;
    },
    placeSelected(state, { payload }: PayloadAction<AreaPlace>) {
      state.scope = 'local';
      state.place = { ...payload, ...roundCoordinates(payload) };
      state.isLocating = false;
      state.locationFailure = null;
    },
    radiusSelected(state, action: PayloadAction<number>) {
      state.radiusKm = action.payload;
    },
    locatingStarted(state) {
      state.isLocating = true;
      state.locationFailure = null;
    },
    locatingFailed(state, action: PayloadAction<LocationFailure>) {
      state.scope = 'worldwide';
      state.place = null;
      state.isLocating = false;
      state.locationFailure = action.payload;
    },
    locationFailureCleared(state) {
      state.locationFailure = null;
    },
    devicePlaceUpdated(state, { payload }: PayloadAction<AreaPlace>) {
      if (state.place?.source === 'device') {
        state.place = payload;
      }
    },
  },
  selectors: {
    selectArea: state => state,
    selectAreaPlace: state => state.place,
  },
});

export const {
  worldwideSelected,
  placeSelected,
  radiusSelected,
  locatingStarted,
  locatingFailed,
  locationFailureCleared,
  devicePlaceUpdated,
} = areaSlice.actions;
export const { selectArea, selectAreaPlace } = areaSlice.selectors;

export type AreaQuery = { lat?: number; lng?: number; radiusKm?: number };

/** The area's parameters of GET /listings. Null while the area is not known yet. */
export const selectAreaQuery = createSelector(
  selectArea,
  ({ scope, place, radiusKm, isLocating }): AreaQuery | null => {
    if (scope === null || isLocating) {
      return null;
    }
    return scope === 'local' && place
      ? { lat: place.lat, lng: place.lng, radiusKm }
      : {};
  },
);
