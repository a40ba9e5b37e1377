import { screen } from '@testing-library/react-native';

import { server } from '../../../../test/fakeServer';
import { enterText, pressControl } from '../../../../test/interactions';
import {
  getLastParams,
  mockResults,
  renderSearch,
} from '../../../../test/searchScreen';
import type { SearchCriteria } from '../../../store/searchSlice';

beforeEach(() => mockResults());

async function openFilters(criteria: SearchCriteria) {
  await renderSearch(criteria);
  await pressControl('Filters');
}

test('the button counts the results of the draft', async () => {
  await openFilters({});
  mockResults({}, { count: 14 });

  await pressControl('Wheels', 'checkbox');

  expect(screen.getByRole('button', { name: 'Show 14 results' })).toBeEnabled();
});

test('the button drops the old count while the new one loads', async () => {
  await openFilters({});
  server.onGet('/search/count').reply(() => new Promise(() => {}));

  await pressControl('Wheels', 'checkbox');

  expect(screen.getByRole('button', { name: 'Show results' })).toBeEnabled();
});

test('a typed price is applied in minor units with its currency', async () => {
  await openFilters({});
  await enterText('Max price', '$2,500');

  await pressControl('Show 1 result');

  expect(getLastParams('/listings')).toMatchObject({
    maxPriceCents: 250_000,
    currency: 'USD',
  });
});

test('a typed price keeps its number in another currency', async () => {
  await openFilters({});
  await enterText('Max price', '90,000');
  await pressControl('Currency: USD');
  await pressControl(/^JPY/, 'radio');

  await pressControl('Show 1 result');

  expect(getLastParams('/listings')).toMatchObject({
    maxPriceCents: 90_000,
    currency: 'JPY',
  });
});

test('a mileage is applied with the chosen unit', async () => {
  await openFilters({ category: 'vehicles' });
  await enterText('Max mileage', '150,000');
  await pressControl('km', 'radio');

  await pressControl('Show 1 result');

  expect(getLastParams('/listings')).toMatchObject({
    maxMileage: 150_000,
    mileageUnit: 'km',
  });
});

test.each([
  ['To year', '1990', 'Can’t be before 1995'],
  ['To year', '95', 'Enter a year, such as 1995'],
  ['Max price', '50', 'Can’t be below the min price'],
  ['Max price', 'cheap', 'Enter an amount in USD, such as 1250'],
  ['Max mileage', '-5', 'Enter a number up to 2,000,000'],
])('%s of "%s" is refused at the field', async (label, text, expectedError) => {
  await openFilters({
    category: 'vehicles',
    minYear: 1995,
    minPriceCents: 10_000,
    currency: 'USD',
  });

  await enterText(label, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
});

test('Reset empties the fields', async () => {
  await openFilters({ maxPriceCents: 10_000, currency: 'USD' });

  await pressControl('Reset');

  expect(screen.getByLabelText('Max price')).toHaveDisplayValue('');
});

test('removing a category removes the filters that belong to it', async () => {
  await renderSearch({ category: 'wheels', wheelPieces: 'three' });

  await pressControl('Remove filter Wheels');

  expect(getLastParams('/listings')).not.toHaveProperty('wheelPieces');
});

test.each<[SearchCriteria, string]>([
  [{ minYear: 1995, maxYear: 1999 }, '1995–1999'],
  [{ minYear: 1995, maxYear: 1995 }, '1995'],
  [{ minPriceCents: 0, currency: 'USD' }, 'From $0'],
  [{ maxPriceCents: 2500, currency: 'JPY' }, 'Up to ¥2,500'],
  [{ maxMileage: 90_000, mileageUnit: 'mi' }, 'Up to 90,000 mi'],
])('the chip of %j reads "%s"', async (criteria, expectedLabel) => {
  await renderSearch({ category: 'vehicles', ...criteria });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
