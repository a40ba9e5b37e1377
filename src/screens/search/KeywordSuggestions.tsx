import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSuggestKeywordsQuery } from '../../services/api/suggestionsApi';
import { useAppSelector } from '../../store/hooks';
import { selectRecentQueries } from '../../store/searchSlice';
import { QueryRow } from './QueryRow';

const SUGGESTION_DELAY_MS = 120;

export type KeywordSuggestionsProps = {
  text: string;
  onSelect: (query: string) => void;
};

/** The typed text, the recent searches that continue it, then the server's completions if it answers. */
export function KeywordSuggestions({
  text,
  onSelect,
}: KeywordSuggestionsProps): ReactElement {
  const q = useDebouncedValue(text, SUGGESTION_DELAY_MS);
  const { data, isError } = useSuggestKeywordsQuery({ q });
  const prefix = text.toLowerCase();
  const recentQueries = useAppSelector(selectRecentQueries)
    .map(query => query.toLowerCase())
    .filter(query => query.startsWith(prefix));
  const completions = isError ? [] : (data?.items ?? []);
  const suggestions = new Set([...recentQueries, ...completions]);
  suggestions.delete(prefix);
  return (
    <View>
      <QueryRow
        label={`Search for “${text}”`}
        icon={Search}
        onPress={() => onSelect(text)}
      />
      {Array.from(suggestions, suggestion => (
        <QueryRow
          key={suggestion}
          label={suggestion}
          icon={recentQueries.includes(suggestion) ? Clock : Search}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}
