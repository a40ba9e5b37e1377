import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';

export type TagListProps = { tags: string[] };

export function TagList({ tags }: TagListProps): ReactElement {
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {tags.map(tag => (
        <View
          key={tag}
          style={tw`min-h-7.5 max-w-full justify-center rounded-full border border-border bg-surface px-3`}
        >
          <Text variant="control" color="secondary">
            #{tag}
          </Text>
        </View>
      ))}
    </View>
  );
}
