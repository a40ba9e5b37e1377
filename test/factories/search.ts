import type { Schemas } from '../../src/services/api/types';

export function buildMapPin(
  overrides: Partial<Schemas['MapPin']> = {},
): Schemas['MapPin'] {
  return {
    id: 'listing-1',
    lat: 33.89,
    lng: -118.31,
    priceType: 'fixed',
    priceCents: 68_000,
    currency: 'USD',
    isFeatured: false,
    ...overrides,
  };
}
