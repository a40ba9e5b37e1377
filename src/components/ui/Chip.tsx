import type { ReactElement } from 'react';

import { tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  leadingIcon?: IconGlyph;
  trailingIcon?: IconGlyph;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: 5, bottom: 5 }}
      onPress={() => onPress()}
      style={[
        tw`min-h-8.5 max-w-full shrink flex-row items-center gap-1.5 rounded-full border px-3.5`,
        isSelected
          ? tw`border-accent-glow bg-accent-tint`
          : tw`border-border bg-surface`,
      ]}
    >
      {leadingIcon && <Icon glyph={leadingIcon} size={15} color="accent" />}
      <Text
        variant="control"
        color={isSelected ? 'accent' : 'primary'}
        numberOfLines={1}
        style={tw`shrink`}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon
          glyph={trailingIcon}
          size={14}
          color={isSelected ? 'accent' : 'secondary'}
        />
      )}
    </Touchable>
  );
}
