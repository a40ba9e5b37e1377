import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';

export type IconCircleProps = {
  icon: IconGlyph;
  tone?: 'accent' | 'featured' | 'success' | 'danger';
  size?: number;
};

export function IconCircle({
  icon,
  tone = 'accent',
  size = 52,
}: IconCircleProps): ReactElement {
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor: colors[`${tone}-tint`] },
      ]}
    >
      <Icon glyph={icon} size={size * 0.44} color={tone} />
    </View>
  );
}
