import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { tw } from '../../constants/theme';

export type PhotoCounterProps = { index: number; count: number };

export function PhotoCounter({
  index,
  count,
}: PhotoCounterProps): ReactElement | null {
  if (count < 2) {
    return null;
  }
  return (
    <View style={tw`rounded-full bg-scrim px-2.5 py-1`}>
      <Text variant="specification" style={tw`font-figure`}>
        {index + 1} / {count}
      </Text>
    </View>
  );
}
