import type { Schemas } from '../../src/services/api/types';
import { server } from '../fakeServer';

type SavedVehicle = Schemas['SavedVehicleDetail'];

export function buildSavedVehicle(
  overrides: Partial<SavedVehicle> = {},
): SavedVehicle {
  return {
    id: 'vehicle-1',
    year: 1995,
    make: 'Nissan',
    model: '240SX',
    isSelected: true,
    ...overrides,
  };
}

export function mockSavedVehicles(...items: SavedVehicle[]) {
  server.onGet('/me/vehicles').reply(200, { items });
}

export const S14_LABEL = 'Nissan 240SX · S14 · 1995–1998';

export function mockS14Suggestion() {
  const suggestion: Schemas['VehicleSuggestion'] = {
    make: 'Nissan',
    model: '240SX',
    chassisCode: 'S14',
    firstYear: 1995,
    lastYear: 1998,
  };
  server.onGet('/vehicles/suggestions').reply(200, { items: [suggestion] });
}
