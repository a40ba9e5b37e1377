import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as s from 'superstruct';

import type { ListingSearch } from '../services/api/searchApi';
import type { AreaQuery } from './areaSlice';
import { privateDataCleared } from './sessionSlice';

export const MAX_RECENT_QUERY_COUNT = 8;

/** The keyword, filters and sort of a search. The area slice supplies the rest of the request. */
export type SearchCriteria = Omit<ListingSearch, keyof AreaQuery>;

export const storedSearchSchema = s.object({
  /** Newest first. */
  recentQueries: s.size(s.array(s.string()), 0, MAX_RECENT_QUERY_COUNT),
});

type SearchState = s.Infer<typeof storedSearchSchema> & {
  /** Null before the first search. */
  criteria: SearchCriteria | null;
};

const initialState: SearchState = { recentQueries: [], criteria: null };

function excludeQuery(queries: string[], excludedQuery: string): string[] {
  return queries.filter(
    query => query.toLowerCase() !== excludedQuery.toLowerCase(),
  );
}

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    /** Unlike `criteriaChanged`, it records the keyword as a recent search. */
    searchSubmitted(state, { payload }: PayloadAction<SearchCriteria>) {
      state.criteria = payload;
      if (payload.q) {
        state.recentQueries = [
          payload.q,
          ...excludeQuery(state.recentQueries, payload.q),
        ].slice(0, MAX_RECENT_QUERY_COUNT);
      }
    },
    criteriaChanged(state, action: PayloadAction<SearchCriteria | null>) {
      state.criteria = action.payload;
    },
    recentQueryRemoved(state, action: PayloadAction<string>) {
      state.recentQueries = excludeQuery(state.recentQueries, action.payload);
    },
    recentQueriesCleared(state) {
      state.recentQueries = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectCriteria: state => state.criteria,
    selectRecentQueries: state => state.recentQueries,
  },
});

export const {
  searchSubmitted,
  criteriaChanged,
  recentQueryRemoved,
  recentQueriesCleared,
} = searchSlice.actions;
export const { selectCriteria, selectRecentQueries } = searchSlice.selectors;
