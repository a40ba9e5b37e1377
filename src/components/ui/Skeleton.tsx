import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { tw } from '../../constants/theme';

export type SkeletonProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** Wraps the SkeletonBlocks of one loading area. Reanimated honours Reduce Motion by default. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export type SkeletonBlockProps = { style: StyleProp<ViewStyle> };

export function SkeletonBlock({ style }: SkeletonBlockProps): ReactElement {
  return <View style={[tw`rounded-md bg-surface-elevated`, style]} />;
}
