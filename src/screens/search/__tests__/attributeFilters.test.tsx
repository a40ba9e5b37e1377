import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildSavedVehicle,
  mockS14Suggestion,
  mockSavedVehicles,
  S14_LABEL,
} from '../../../../test/factories/vehicles';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import {
  getLastParams,
  mockResults,
  renderSearch,
} from '../../../../test/searchScreen';
import type { SearchCriteria } from '../../../store/searchSlice';
import { listAppliedFilters, normalizeCriteria } from '../filters/filters';

async function openFilters(criteria: SearchCriteria) {
  mockResults();
  const result = await renderSearch(criteria, { user: buildCurrentUser() });
  await pressControl('Filters');
  return result;
}

it('filters by the selected vehicle', async () => {
  mockSavedVehicles(buildSavedVehicle());
  await openFilters({ q: 'seat' });

  await pressControl('Fits my 1995 240SX', 'switch');
  await pressControl(/^Show /);

  expect(getLastParams('/listings')).toMatchObject({
    fitsYear: 1995,
    fitsMake: 'Nissan',
    fitsModel: '240SX',
  });
});

it('opens the garage when no vehicle is saved', async () => {
  mockSavedVehicles();
  const { navigation } = await openFilters({ q: 'seat' });

  await pressControl('Fits my car', 'switch');

  expect(navigation.getCurrentRoute()?.name).toBe('Garage');
});

it('fills the years from a chassis code', async () => {
  mockS14Suggestion();
  await openFilters({ category: 'vehicles' });

  await enterText('Make', 's14');
  await advanceTimers();
  await pressControl(S14_LABEL);

  expect(screen.getByLabelText('To year')).toHaveDisplayValue('1998');
});

it('refuses a reversed offset range', async () => {
  await openFilters({ category: 'wheels', minWheelOffset: 20 });

  await enterText('Max offset', '-5');

  expect(screen.getByText('Can’t be below the min offset')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Show / })).toBeDisabled();
});

it.each<[SearchCriteria, string]>([
  [{ boltPattern: '5x114.3' }, '5×114.3'],
  [{ minWheelWidth: 9, maxWheelWidth: 10.5 }, 'Width 9" to 10.5"'],
  [{ minWheelOffset: 0 }, 'Offset from +0'],
  [{ fitsYear: 2010, fitsMake: 'Mazda', fitsModel: '3' }, 'Fits 2010 Mazda 3'],
  [{ willShip: true }, 'Will ship'],
])('labels %j as %s', (criteria, expected) => {
  expect(listAppliedFilters(criteria).map(({ label }) => label)).toEqual([
    expected,
  ]);
});

it('drops the filters of parts for vehicles', () => {
  expect(
    normalizeCriteria({
      category: 'vehicles',
      condition: 'new',
      fitsModel: '240SX',
    }),
  ).toEqual({ category: 'vehicles' });
});
