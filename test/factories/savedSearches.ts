import type { Schemas } from '../../src/services/api/types';

export function buildSavedSearch(
  overrides: Partial<Schemas['SavedSearchItem']> = {},
): Schemas['SavedSearchItem'] {
  return {
    id: 'search-1',
    name: 'forged',
    filters: { q: 'forged', category: 'wheels', make: null },
    area: {
      lat: 32.72,
      lng: -117.16,
      radiusKm: 100,
      placeName: 'San Diego, CA',
    },
    isMuted: false,
    newMatchCount: 3,
    ...overrides,
  };
}
