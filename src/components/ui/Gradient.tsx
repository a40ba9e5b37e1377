import { type ReactElement, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, colors, tw } from '../../constants/theme';

export type GradientStop = { color: ColorName; opacity?: number };

export type GradientProps = {
  from: GradientStop;
  to: GradientStop;
  direction?: 'down' | 'right';
  /** Fills its parent by default. */
  style?: StyleProp<ViewStyle>;
};

export function Gradient({
  from,
  to,
  direction = 'down',
  style = tw`absolute inset-0`,
}: GradientProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden pointerEvents="none" style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={id}
            x1={0}
            y1={0}
            x2={direction === 'right' ? 1 : 0}
            y2={direction === 'down' ? 1 : 0}
          >
            <Stop
              offset={0}
              stopColor={colors[from.color]}
              stopOpacity={from.opacity ?? 1}
            />
            <Stop
              offset={1}
              stopColor={colors[to.color]}
              stopOpacity={to.opacity ?? 1}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
