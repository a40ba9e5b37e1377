import { fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '../../../../test/factories/listings';
import { buildMapPin } from '../../../../test/factories/search';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import type { RenderOptions } from '../../../../test/render';
import {
  getLastParams,
  mockResults,
  renderSearch,
} from '../../../../test/searchScreen';

beforeEach(() => {
  mockResults({ items: [] });
  server
    .onGet('/search/pins')
    .reply(200, { items: [buildMapPin()], isCapped: false });
});

async function openMap(options?: RenderOptions) {
  await renderSearch({ q: 'coilovers', sort: 'nearest' }, options);
  await pressControl('Map', 'radio');
  fireEvent(screen.getByTestId('tile-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await flushRequests();
}

test('the visible bounds replace the radius and the sort', async () => {
  await openMap();

  expect(Object.keys(getLastParams('/search/pins') as object).sort()).toEqual([
    'east',
    'north',
    'q',
    'south',
    'west',
  ]);
});

test('a pressed pin shows its card', async () => {
  server.onGet('/search/cards').reply(200, { items: [buildListing()] });
  await openMap();

  await pressControl('Listing, $680');

  expect(screen.getByText('Street coilovers for S13')).toBeOnTheScreen();
});

test('the pin of a listing that has just been sold says so', async () => {
  server.onGet('/search/cards').reply(200, { items: [] });
  await openMap();

  await pressControl('Listing, $680');

  expect(screen.getByText(/no longer for sale/)).toBeOnTheScreen();
});

test('a failure to load the pins is shown', async () => {
  server.onGet('/search/pins').reply(500);

  await openMap();

  expect(screen.getByText('Couldn’t load this area.')).toBeOnTheScreen();
});

test('the locate button leads to Settings when location is denied', async () => {
  const platform = createFakePlatform();
  jest.mocked(platform.permissions.getStatus).mockResolvedValue('denied');
  await openMap({ platform });
  await pressControl('Show my location');

  await pressControl('Settings');

  expect(platform.permissions.openSettings).toHaveBeenCalled();
});
