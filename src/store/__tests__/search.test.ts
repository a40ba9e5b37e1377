import { createFakePlatform } from '../../../test/fakePlatform';
import { createTestStore } from '../../../test/testStore';
import {
  MAX_RECENT_QUERY_COUNT,
  searchSubmitted,
  selectRecentQueries,
} from '../searchSlice';
import { privateDataCleared } from '../sessionSlice';

async function submitQueries(
  queries: string[],
  platform = createFakePlatform(),
) {
  const handle = await createTestStore(platform);
  queries.forEach(q => handle.store.dispatch(searchSubmitted({ q })));
  return handle;
}

test('a repeated search moves to the top whatever its case', async () => {
  const { store } = await submitQueries(['turbo', 'wheels', 'Turbo']);

  expect(selectRecentQueries(store.getState())).toEqual(['Turbo', 'wheels']);
});

test('the number of recent searches is bounded', async () => {
  const { store } = await submitQueries([...'abcdefghijkl']);

  expect(selectRecentQueries(store.getState())).toHaveLength(
    MAX_RECENT_QUERY_COUNT,
  );
});

test('recent searches survive a restart', async () => {
  const platform = createFakePlatform();
  const { persistor } = await submitQueries(['turbo'], platform);
  await persistor.flush();

  const { store } = await createTestStore(platform);

  expect(selectRecentQueries(store.getState())).toEqual(['turbo']);
});

test('recent searches are cleared with the private data', async () => {
  const { store } = await submitQueries(['turbo']);

  store.dispatch(privateDataCleared());

  expect(selectRecentQueries(store.getState())).toEqual([]);
});
