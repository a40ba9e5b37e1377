import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildListing } from '../../../../test/factories/listings';
import { server } from '../../../../test/fakeServer';
import {
  enterText,
  flushRequests,
  pressControl,
} from '../../../../test/interactions';
import {
  buildResults,
  getLastParams,
  mockResults,
  renderSearch,
  submitKeyword,
} from '../../../../test/searchScreen';

beforeEach(() => mockResults());
afterEach(() => jest.restoreAllMocks());

test('a keyword is searched in the current area', async () => {
  await renderSearch();

  await submitKeyword('  coilovers ');

  expect(screen.getByText('Street coilovers for S13')).toBeOnTheScreen();
  expect(getLastParams('/listings')).toMatchObject({
    q: 'coilovers',
    radiusKm: 50,
  });
});

test('a slow earlier response does not replace a newer one', async () => {
  const buildReply = (title: string) =>
    buildResults({ items: [buildListing({ title })] });
  let finishSlowRequest = () => {};
  server.onGet('/listings').reply(async ({ params }) => {
    const { q } = params as { q: string };
    if (q === 'turbo') {
      await new Promise<void>(resolve => (finishSlowRequest = resolve));
    }
    return [200, buildReply(`Used ${q}`)];
  });
  await renderSearch({ q: 'turbo' });
  await submitKeyword('wheels');

  finishSlowRequest();
  await flushRequests();

  expect(screen.getByText('Used wheels')).toBeOnTheScreen();
  expect(screen.queryByText('Used turbo')).toBeNull();
});

test('a suggestion is searched when pressed', async () => {
  server.onGet('/search/suggestions').reply(200, { items: ['coilovers'] });
  await renderSearch();
  await enterText('Search listings', 'coil');

  await pressControl('coilovers');

  expect(getLastParams('/listings')).toMatchObject({ q: 'coilovers' });
});

test('a category is searched when pressed', async () => {
  await renderSearch();

  await pressControl(/^Car audio/);

  expect(getLastParams('/listings')).toMatchObject({ category: 'car_audio' });
});

test('a recent search can be removed', async () => {
  await renderSearch();
  await submitKeyword('turbo');
  await pressControl('Clear search');

  await pressControl('Remove turbo from recent searches');

  expect(screen.queryByText('Recent searches')).toBeNull();
});

test('cancelling an edit restores the keyword', async () => {
  await renderSearch({ q: 'turbo' });
  await enterText('Search listings', 'whe');

  await pressControl('Cancel');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('turbo');
});

test('the back button of Android cancels an edit', async () => {
  await renderSearch({ q: 'turbo' });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await enterText('Search listings', 'whe');

  await act(() => addListener.mock.lastCall?.[1]({} as never));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('turbo');
});

test('a corrected query is named', async () => {
  mockResults({ correctedQuery: 'coilovers' });

  await renderSearch({ q: 'coilvoers' });

  expect(screen.getByText('Showing results for “coilovers”')).toBeOnTheScreen();
});

test('partial matches follow their heading', async () => {
  const items = ['Part A', 'Part B'].map(title =>
    buildListing({ id: title, title }),
  );
  mockResults({ items, firstPartialIndex: 1 });

  await renderSearch({ q: 'forged wheels' });

  const texts = screen.getAllByText(/^Part/);
  expect(texts.map(text => text.children[0])).toEqual([
    'Part A',
    'Partial matches',
    'Part B',
  ]);
});

test('a capped count ends in a plus', async () => {
  mockResults({}, { count: 1000, isCapped: true });

  await renderSearch({});

  expect(screen.getByText('1,000+ results')).toBeOnTheScreen();
});

test('a price sort sends the currency of the device', async () => {
  await renderSearch({});
  await pressControl('Sort: Newest');

  await pressControl(/^Lowest price/, 'radio');

  expect(getLastParams('/listings')).toMatchObject({
    sort: 'price_asc',
    currency: 'USD',
  });
});

test('a worldwide search sorted by distance keeps its origin', async () => {
  await renderSearch({ sort: 'nearest' });

  await pressControl(/^Remove filter .*50 km/);

  expect(getLastParams('/listings')).toEqual({
    sort: 'nearest',
    lat: 33.84,
    lng: -118.34,
    cursor: null,
  });
});

test('an empty result offers the filter to remove', async () => {
  const removal = { parameters: ['priceType'], count: 3, isCapped: false };
  mockResults({ items: [] }, { filterRemovals: [removal] });
  await renderSearch({ category: 'oem', priceType: 'free' });

  await pressControl('Remove “Free”');

  expect(getLastParams('/listings')).not.toHaveProperty('priceType');
});

test('an empty result offers a wider radius', async () => {
  const widerArea = { radiusKm: 250, count: 3, isCapped: false };
  mockResults({ items: [] }, { widerArea });
  await renderSearch({ q: 'turbo' });

  await pressControl('Widen to 250 km');

  expect(getLastParams('/listings')).toMatchObject({ radiusKm: 250 });
});

test('a failed search can be retried', async () => {
  server.onGet('/listings').reply(500);
  await renderSearch({ q: 'coilovers' });
  mockResults();

  await pressControl('Retry');

  expect(screen.getByText('Street coilovers for S13')).toBeOnTheScreen();
});
