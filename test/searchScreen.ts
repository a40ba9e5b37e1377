import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../src/services/api/types';
import { criteriaChanged, type SearchCriteria } from '../src/store/searchSlice';
import { buildListing } from './factories/listings';
import { server } from './fakeServer';
import { enterText, flushRequests } from './interactions';
import { type RenderOptions, renderScreen } from './render';

export function buildResults(
  overrides: Partial<Schemas['SearchPage']> = {},
): Schemas['SearchPage'] {
  return {
    items: [buildListing()],
    nextCursor: null,
    firstPartialIndex: null,
    correctedQuery: null,
    ...overrides,
  };
}

export function mockResults(
  page: Partial<Schemas['SearchPage']> = {},
  count: Partial<Schemas['SearchCount']> = {},
) {
  const results = buildResults(page);
  server.onGet('/listings').reply(200, results);
  server
    .onGet('/search/count')
    .reply(200, { count: results.items.length, isCapped: false, ...count });
}

/** Opens the Search tab in Torrance, with a radius of 50 km. */
export async function renderSearch(
  criteria: SearchCriteria | null = null,
  options?: RenderOptions,
) {
  server.onGet('/geocode/reverse').reply(200, { placeName: 'Torrance, CA' });
  const result = await renderScreen('Tabs', { screen: 'Search' }, options);
  act(() => void result.store.dispatch(criteriaChanged(criteria)));
  await flushRequests();
  return result;
}

export async function submitKeyword(text: string) {
  await enterText('Search listings', text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await flushRequests();
}

export function getLastParams(url: string): unknown {
  return server.history.get.filter(request => request.url === url).at(-1)
    ?.params;
}
