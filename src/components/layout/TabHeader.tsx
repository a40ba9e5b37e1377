import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Text } from '../ui/Text';

export type TabHeaderProps = PropsWithChildren<{ title: string }>;

/** The large title of a tab. The children follow the title. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View
      style={tw`min-h-15.5 flex-row items-center gap-2 px-margin pb-3 pt-1.5`}
    >
      <Text role="heading" variant="title" numberOfLines={1} style={tw`flex-1`}>
        {title}
      </Text>
      {children}
    </View>
  );
}
