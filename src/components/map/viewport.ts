import { createContext, useContext, useMemo } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Camera, Size } from './projection';

const ANIMATION_DURATION_MS = 250;

/** The camera as shared values, which gestures change on the UI thread without a render. */
export type Viewport = Record<keyof Camera, SharedValue<number>> & {
  size: Size;
};

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (viewport === null) {
    throw new Error('useViewport requires a TileMap ancestor');
  }
  return viewport;
}

export function useNewViewport(initialCamera: Camera, size: Size): Viewport {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const zoom = useSharedValue(initialCamera.zoom);
  return useMemo(() => ({ x, y, zoom, size }), [x, y, zoom, size]);
}

export function getCamera({ x, y, zoom }: Viewport): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

/** Also cancels a running animation. */
export function setCamera(viewport: Viewport, camera: Camera): void {
  'worklet';
  viewport.x.set(camera.x);
  viewport.y.set(camera.y);
  viewport.zoom.set(camera.zoom);
}

export function animateCamera(viewport: Viewport, camera: Camera): void {
  'worklet';
  const timing = { duration: ANIMATION_DURATION_MS };
  viewport.x.set(withTiming(camera.x, timing));
  viewport.y.set(withTiming(camera.y, timing));
  viewport.zoom.set(withTiming(camera.zoom, timing));
}
