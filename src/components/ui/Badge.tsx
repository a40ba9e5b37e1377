import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: { background: 'surface-elevated', content: 'secondary' },
  accent: { background: 'accent-tint', content: 'accent' },
  success: { background: 'success-tint', content: 'success' },
  danger: { background: 'danger-tint', content: 'danger' },
  featured: { background: 'featured', content: 'on-accent' },
  overlay: { background: 'scrim', content: 'primary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONE_COLORS;

export type BadgeProps = { label: string; tone?: BadgeTone; icon?: IconGlyph };

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { background, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        tw`min-h-5.5 shrink flex-row items-center gap-1 rounded-full px-2`,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && (
        <Icon
          glyph={icon}
          size={12}
          color={content}
          isFilled={tone === 'featured'}
        />
      )}
      <Text
        variant="badge"
        color={content}
        numberOfLines={1}
        style={tw`shrink`}
      >
        {label}
      </Text>
    </View>
  );
}
