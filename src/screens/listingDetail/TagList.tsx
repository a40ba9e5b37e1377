import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenSearch } from '../../components/search/useOpenSearch';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';

export type TagListProps = { tags: string[] };

export function TagList({ tags }: TagListProps): ReactElement {
  const openSearch = useOpenSearch();
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {tags.map(tag => (
        <Touchable
          key={tag}
          aria-label={`Search for #${tag}`}
          hitSlop={{ top: 7, bottom: 7 }}
          onPress={() => openSearch({ q: tag })}
          style={tw`min-h-7.5 max-w-full justify-center rounded-full border border-border bg-surface px-3`}
        >
          <Text variant="control" color="secondary">
            #{tag}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
