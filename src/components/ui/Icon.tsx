import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, colors } from '../../constants/theme';

export type IconGlyph = LucideIcon;

export type IconProps = {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
};

/** Decorative: the surrounding control carries the label. */
export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'primary',
  isFilled = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
