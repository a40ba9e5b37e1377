import type { ReactElement } from 'react';

import { type ColorName, tw } from '../../constants/theme';
import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

export type TextButtonProps = {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: ColorName;
  isDisabled?: boolean;
};

/** A link-like action that takes only the space of its text. */
export function TextButton({
  label,
  onPress,
  variant = 'control',
  color = 'accent',
  isDisabled = false,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      hitSlop={13}
      onPress={() => onPress()}
      style={isDisabled && tw`opacity-40`}
    >
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
