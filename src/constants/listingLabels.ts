import type { Schemas } from '../services/api/types';

/** In the order in which the categories are offered. */
export const CATEGORY_LABELS: Record<Schemas['Category'], string> = {
  wheels: 'Wheels',
  vehicles: 'Vehicles',
  oem_jdm: 'OEM JDM',
  oem: 'OEM',
  aftermarket: 'Aftermarket',
  custom: 'Custom',
  car_audio: 'Car audio',
};

export const PRICE_TYPE_LABELS: Record<Schemas['PriceType'], string> = {
  fixed: 'Fixed',
  negotiable: 'Negotiable',
  free: 'Free',
};

export const WHEEL_PIECES_LABELS: Record<Schemas['WheelPieces'], string> = {
  one: '1-piece',
  two: '2-piece',
  three: '3-piece',
};

export const CONDITION_LABELS: Record<Schemas['PartCondition'], string> = {
  new: 'New',
  used: 'Used',
  rebuilt: 'Rebuilt',
  damaged: 'Damaged',
};

export const TRANSMISSION_LABELS: Record<Schemas['Transmission'], string> = {
  manual: 'Manual',
  automatic: 'Automatic',
};
