import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_TARGET, tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_STYLES = {
  surface: tw`border border-border bg-surface`,
  elevated: tw`bg-surface-elevated`,
  accent: tw`bg-accent`,
  overlay: tw`bg-scrim`,
  plain: null,
};

export type IconButtonProps = {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_TARGET,
  color = variant === 'accent' ? 'on-accent' : 'primary',
  isFilled,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      onPress={() => onPress()}
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size },
        VARIANT_STYLES[variant],
        isDisabled && tw`opacity-40`,
        style,
      ]}
    >
      <Icon
        glyph={icon}
        size={size < 32 ? 16 : 20}
        color={color}
        isFilled={isFilled}
      />
    </Touchable>
  );
}
