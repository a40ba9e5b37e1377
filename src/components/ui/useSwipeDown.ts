import { useMemo, useState } from 'react';
import {
  Animated,
  type GestureResponderHandlers,
  PanResponder,
} from 'react-native';

const MIN_DRAG_DISTANCE = 6;
const DISMISS_DISTANCE = 80;
/** Points per millisecond. */
const DISMISS_VELOCITY = 0.6;

export type SwipeDown = {
  offset: Animated.Value;
  handlers: GestureResponderHandlers;
};

/** Tracks a downward drag, and calls `onDismiss` when it is long or fast enough. */
export function useSwipeDown(onDismiss: () => void): SwipeDown {
  const [offset] = useState(() => new Animated.Value(0));
  const handlers = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_event, { dy }) => dy > MIN_DRAG_DISTANCE,
        onPanResponderMove: (_event, { dy }) =>
          offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy, vy }) => {
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
            onDismiss();
          } else {
            Animated.timing(offset, {
              toValue: 0,
              duration: 150,
              useNativeDriver: false,
            }).start();
          }
        },
      }).panHandlers,
    [offset, onDismiss],
  );
  return { offset, handlers };
}
