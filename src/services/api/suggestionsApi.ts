import { api } from './api';
import type { QueryOf, Schemas } from './types';

/** Every typed prefix is a new cache entry. */
const SUGGESTION_LIFETIME_SECONDS = 60;

const suggestionsApi = api.injectEndpoints({
  endpoints: build => ({
    suggestKeywords: build.query<
      Schemas['KeywordSuggestionList'],
      QueryOf<'suggestKeywords'>
    >({
      query: params => ({ url: '/search/suggestions', params }),
      keepUnusedDataFor: SUGGESTION_LIFETIME_SECONDS,
    }),
  }),
});

export const { useSuggestKeywordsQuery } = suggestionsApi;
