import {
  type ComposedGesture,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';

import {
  getVerticalRange,
  getWorldSize,
  panCamera,
  type Point,
  zoomCamera,
} from './projection';
import { animateCamera, getCamera, setCamera, type Viewport } from './viewport';

/** In points. */
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 30;
const DOUBLE_TAP_DELAY_MS = 250;
const DECELERATION = 0.996;

/** `velocity` is in points per second. */
function startMomentum(viewport: Viewport, velocity: Point): void {
  'worklet';
  const zoom = viewport.zoom.get();
  // withDecay stops at a fixed velocity, so the velocity stays in points and the factor converts it.
  const decay = {
    deceleration: DECELERATION,
    velocityFactor: 1 / getWorldSize(zoom),
  };
  const clamp = getVerticalRange(zoom, viewport.size);
  viewport.x.set(withDecay({ ...decay, velocity: -velocity.x }));
  if (clamp[0] < clamp[1]) {
    viewport.y.set(withDecay({ ...decay, velocity: -velocity.y, clamp }));
  }
}

/** Drag with momentum, and pinch around the focal point. */
export function useMoveGesture(viewport: Viewport): ComposedGesture {
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const offset = { x: changeX, y: changeY };
      setCamera(
        viewport,
        panCamera(getCamera(viewport), offset, viewport.size),
      );
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      startMomentum(viewport, { x: velocityX, y: velocityY });
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY, numberOfPointers }) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 2) {
        const camera = zoomCamera(
          getCamera(viewport),
          Math.log2(scaleChange),
          { x: focalX, y: focalY },
          viewport.size,
        );
        setCamera(viewport, camera);
      }
    },
  });
  return useSimultaneousGestures(pan, pinch);
}

/** A double tap zooms in, and a single tap calls `onPress`. A touch stops the momentum. */
export function useTapGestures(
  viewport: Viewport,
  onPress: () => void,
): ComposedGesture {
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onBegin: () => {
      'worklet';
      setCamera(viewport, getCamera(viewport));
    },
    onActivate: ({ x, y }) => {
      'worklet';
      animateCamera(
        viewport,
        zoomCamera(getCamera(viewport), 1, { x, y }, viewport.size),
      );
    },
  });
  const singleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => onPress(),
  });
  return useExclusiveGestures(doubleTap, singleTap);
}
