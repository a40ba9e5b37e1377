import { api } from './api';
import type { Schemas } from './types';

export type SavedSearch = Schemas['SavedSearchItem'];

type ListPatch = ReturnType<typeof savedSearchesApi.util.updateQueryData>;

type MutationLifecycle = {
  dispatch: (patch: ListPatch) => { undo: () => void };
  queryFulfilled: Promise<unknown>;
};

type ListUpdate = (searches: SavedSearch[]) => SavedSearch[];

function buildListUpdate(update: ListUpdate): ListPatch {
  return savedSearchesApi.util.updateQueryData(
    'listSavedSearches',
    undefined,
    ({ items }) => ({ items: update(items) }),
  );
}

/** Shows the change at once and reverts it on failure, which the mutation's caller reports. */
async function updateOptimistically(
  { dispatch, queryFulfilled }: MutationLifecycle,
  update: ListUpdate,
): Promise<void> {
  const patch = dispatch(buildListUpdate(update));
  await queryFulfilled.catch(patch.undo);
}

function changeSearch(id: string, changes: Partial<SavedSearch>): ListUpdate {
  return searches =>
    searches.map(item => (item.id === id ? { ...item, ...changes } : item));
}

export const savedSearchesApi = api
  .enhanceEndpoints({ addTagTypes: ['SavedSearchList'] })
  .injectEndpoints({
    endpoints: build => ({
      listSavedSearches: build.query<Schemas['SavedSearchList'], void>({
        query: () => ({ url: '/me/saved-searches' }),
        providesTags: ['SavedSearchList'],
      }),
      saveSearch: build.mutation<SavedSearch, Schemas['SavedSearchCreation']>({
        query: data => ({ url: '/me/saved-searches', method: 'POST', data }),
        async onQueryStarted(
          _data,
          { dispatch, queryFulfilled },
        ): Promise<void> {
          const saved = (await queryFulfilled.catch(() => null))?.data;
          if (saved) {
            dispatch(
              buildListUpdate(searches => [
                saved,
                ...searches.filter(({ id }) => id !== saved.id),
              ]),
            );
          }
        },
        invalidatesTags: ['SavedSearchList'],
      }),
      updateSavedSearch: build.mutation<
        void,
        { id: string } & Schemas['SavedSearchChanges']
      >({
        query: ({ id, ...data }) => ({
          url: `/me/saved-searches/${id}`,
          method: 'PATCH',
          data,
        }),
        onQueryStarted: ({ id, ...changes }, lifecycle): Promise<void> =>
          updateOptimistically(lifecycle, changeSearch(id, changes)),
        invalidatesTags: ['SavedSearchList'],
      }),
      openSavedSearch: build.mutation<void, string>({
        query: id => ({ url: `/me/saved-searches/${id}/open`, method: 'POST' }),
        onQueryStarted: (id, lifecycle): Promise<void> =>
          updateOptimistically(
            lifecycle,
            changeSearch(id, { newMatchCount: 0 }),
          ),
        invalidatesTags: ['SavedSearchList'],
      }),
      deleteSavedSearch: build.mutation<void, string>({
        query: id => ({ url: `/me/saved-searches/${id}`, method: 'DELETE' }),
        onQueryStarted: (id, lifecycle): Promise<void> =>
          updateOptimistically(lifecycle, searches =>
            searches.filter(search => search.id !== id),
          ),
        invalidatesTags: ['SavedSearchList'],
      }),
    }),
  });

export const {
  useListSavedSearchesQuery,
  useSaveSearchMutation,
  useUpdateSavedSearchMutation,
  useOpenSavedSearchMutation,
  useDeleteSavedSearchMutation,
} = savedSearchesApi;
