import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export type StackHeaderProps = PropsWithChildren<{
  title?: string;
  onBack?: () => void;
}>;

/** The header of a pushed screen. The children follow the title. */
export function StackHeader({
  title,
  onBack,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center gap-3 px-margin pb-3 pt-1.5`}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        onPress={onBack ?? navigation.goBack}
      />
      {title ? (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
