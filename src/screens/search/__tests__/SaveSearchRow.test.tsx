import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildSavedSearch } from '../../../../test/factories/savedSearches';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import { pressControl } from '../../../../test/interactions';
import { mockResults, renderSearch } from '../../../../test/searchScreen';
import { networkChanged } from '../../../store/connectivitySlice';

const URL = '/me/saved-searches';
const AREA = {
  lat: 33.84,
  lng: -118.34,
  radiusKm: 50,
  placeName: 'Torrance, CA',
};

function renderResults(items: unknown[] = []) {
  mockResults();
  server.onGet(URL).reply(200, { items });
  return renderSearch(
    { q: 'Forged', category: 'wheels', sort: 'nearest' },
    { user: buildCurrentUser() },
  );
}

it('saves the keyword, filters and area, without the sort', async () => {
  server.onPost(URL).reply(200, buildSavedSearch());
  await renderResults();

  await pressControl('Save search');

  expect(listRequestBodies('post', URL)).toEqual([
    {
      name: 'Forged',
      filters: { q: 'Forged', category: 'wheels' },
      area: AREA,
    },
  ]);
});

it.each([
  ['Save as corrected', 'coilovers'],
  ['Save as I typed it', 'coilovrs'],
])('saves the spelling chosen with "%s"', async (label, q) => {
  mockResults({ correctedQuery: 'coilovers' });
  server.onGet(URL).reply(200, { items: [] });
  server.onPost(URL).reply(200, buildSavedSearch());
  await renderSearch({ q: 'coilovrs' }, { user: buildCurrentUser() });
  await pressControl('Save search');

  await pressControl(label);

  expect(listRequestBodies('post', URL)).toEqual([
    { name: q, filters: { q }, area: AREA },
  ]);
});

it('recognizes a search that is already saved', async () => {
  await renderResults([buildSavedSearch({ area: AREA })]);

  expect(screen.getByText('Search saved. Alerts are on.')).toBeOnTheScreen();
});

it('offers to save the same filters in another area', async () => {
  await renderResults([buildSavedSearch()]);

  expect(screen.getByRole('button', { name: 'Save search' })).toBeEnabled();
});

it('explains the limit', async () => {
  server.onPost(URL).reply(409, buildErrorBody('saved_search_limit_reached'));
  await renderResults();

  await pressControl('Save search');

  expect(screen.getByText(/up to 25 searches/)).toBeOnTheScreen();
});

it('is disabled offline', async () => {
  const { store } = await renderResults();

  act(() => void store.dispatch(networkChanged(false)));

  expect(screen.getByRole('button', { name: 'Save search' })).toBeDisabled();
});
