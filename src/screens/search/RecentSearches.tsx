import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { tw } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recentQueriesCleared,
  recentQueryRemoved,
  selectRecentQueries,
} from '../../store/searchSlice';
import { QueryRow } from './QueryRow';

export type RecentSearchesProps = { onSelect: (query: string) => void };

export function RecentSearches({
  onSelect,
}: RecentSearchesProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentQueries);
  if (queries.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={tw`flex-row items-center justify-between pb-1 pt-2`}>
        <Text role="heading" variant="heading">
          Recent searches
        </Text>
        <TextButton
          label="Clear all"
          onPress={() => dispatch(recentQueriesCleared())}
        />
      </View>
      {queries.map(query => (
        <QueryRow
          key={query}
          label={query}
          icon={Clock}
          onPress={() => onSelect(query)}
        >
          <IconButton
            label={`Remove ${query} from recent searches`}
            icon={X}
            variant="plain"
            color="tertiary"
            onPress={() => dispatch(recentQueryRemoved(query))}
            style={tw`-mr-3`}
          />
        </QueryRow>
      ))}
    </View>
  );
}
