import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionRowProps = Omit<Option<unknown>, 'value'> & {
  /** Undefined for a suggestion or an action, which has no selected state. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function OptionRow({
  label,
  description,
  icon,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        tw`min-h-13 flex-row items-center gap-3 py-2`,
        isDisabled && tw`opacity-40`,
      ]}
    >
      {icon && (
        <Icon glyph={icon} color={isSelected ? 'accent' : 'secondary'} />
      )}
      <View style={tw`flex-1`}>
        <Text variant="input" color={isSelected ? 'accent' : 'primary'}>
          {label}
        </Text>
        {description ? (
          <Text variant="secondary" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon glyph={Check} color="accent" />}
    </Touchable>
  );
}
