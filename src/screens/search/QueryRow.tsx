import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';

export type QueryRowProps = PropsWithChildren<{
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}>;

/** A suggested or recent search. The children are buttons at the row's end. */
export function QueryRow({
  label,
  icon,
  onPress,
  children,
}: QueryRowProps): ReactElement {
  return (
    <View style={tw`flex-row items-center`}>
      <Touchable
        onPress={onPress}
        style={tw`min-h-12 flex-1 flex-row items-center gap-3`}
      >
        <Icon glyph={icon} size={18} color="tertiary" />
        <Text variant="input" numberOfLines={1} style={tw`flex-1`}>
          {label}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}
