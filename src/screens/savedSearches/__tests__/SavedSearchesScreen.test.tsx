import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildSavedSearch } from '../../../../test/factories/savedSearches';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { getLastParams, mockResults } from '../../../../test/searchScreen';

const URL = '/me/saved-searches';
const search = buildSavedSearch();
const SEARCH_PARAMS = {
  q: 'forged',
  category: 'wheels',
  lat: 32.72,
  lng: -117.16,
  radiusKm: 100,
  cursor: null,
};

async function renderList(savedSearchId?: string) {
  mockResults();
  await renderScreen(
    'SavedSearches',
    { savedSearchId },
    { user: buildCurrentUser() },
  );
  await flushRequests();
}

beforeEach(() => void server.onGet(URL).reply(200, { items: [search] }));

it.each(['3 new', 'Wheels', 'San Diego · 100 km'])('shows "%s"', async text => {
  await renderList();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens Search with the saved keyword, filters and area', async () => {
  await renderList();

  await pressControl(/forged/, 'link');

  expect(getLastParams('/listings')).toEqual(SEARCH_PARAMS);
});

it('resets the count of an opened search', async () => {
  await renderList();

  await pressControl(/forged/, 'link');

  expect(listRequestBodies('post', `${URL}/${search.id}/open`)).toHaveLength(1);
});

it('opens the search that a notification targets', async () => {
  await renderList(search.id);
  await flushRequests();

  expect(getLastParams('/listings')).toEqual(SEARCH_PARAMS);
});

it('says that a targeted search was deleted', async () => {
  await renderList('deleted-search');

  expect(screen.getByText('That saved search was deleted.')).toBeOnTheScreen();
});

it('mutes before the server answers', async () => {
  server.onPatch().reply(() => new Promise(() => {}));
  await renderList();

  await pressControl('Mute forged');

  expect(
    screen.getByRole('button', { name: 'Unmute forged' }),
  ).toBeOnTheScreen();
});

it('keeps a search whose deletion fails', async () => {
  server.onDelete().reply(500);
  await renderList();
  await pressControl('Delete forged');

  await pressControl('Delete search');

  expect(screen.getByText('forged')).toBeOnTheScreen();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

it('deletes a search after confirmation', async () => {
  server.onDelete().reply(204, '');
  await renderList();
  await pressControl('Delete forged');

  await pressControl('Delete search');

  expect(server.history.delete.map(({ url }) => url)).toEqual([
    `${URL}/${search.id}`,
  ]);
});

it('keeps a search whose deletion is canceled', async () => {
  await renderList();
  await pressControl('Delete forged');

  await pressControl('Cancel');

  expect(server.history.delete).toEqual([]);
});
