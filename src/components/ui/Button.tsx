import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'on-accent' },
  secondary: { background: 'surface-elevated', content: 'primary' },
  featured: { background: 'featured', content: 'on-accent' },
  featuredSecondary: { background: 'surface-elevated', content: 'featured' },
  danger: { background: 'danger-tint', content: 'danger' },
  plain: { background: 'transparent', content: 'secondary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconGlyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { background, content } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isLarge ? 0 : 2}
      onPress={() => onPress()}
      style={[
        tw`items-center justify-center rounded-full`,
        isLarge ? tw`min-h-13 px-5` : tw`min-h-10 px-3.5`,
        { backgroundColor: colors[background] },
        isDisabled && tw`opacity-55`,
        style,
      ]}
    >
      <View
        style={[
          tw`max-w-full flex-row items-center gap-2`,
          isLoading && tw`opacity-0`,
        ]}
      >
        {icon && <Icon glyph={icon} size={isLarge ? 20 : 16} color={content} />}
        <Text
          variant={isLarge ? 'button' : 'control'}
          color={content}
          style={tw`shrink text-center`}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View style={tw`absolute`}>
          <Spinner color={content} />
        </View>
      )}
    </Touchable>
  );
}
