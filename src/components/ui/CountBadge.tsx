import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export type CountBadgeProps = { count: number };

export function CountBadge({ count }: CountBadgeProps): ReactElement {
  return (
    <View
      style={tw`min-h-4.5 min-w-4.5 items-center justify-center rounded-full bg-accent px-1`}
    >
      <Text variant="badge" color="on-accent">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
