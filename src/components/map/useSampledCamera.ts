import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, getWorldSize } from './projection';
import { getCamera, type Viewport } from './viewport';

/** In points. */
export const SAMPLE_DISTANCE = 32;
const SAMPLES_PER_ZOOM_LEVEL = 8;

function getSampleKey(camera: Camera): string {
  'worklet';
  const zoomStep = Math.round(camera.zoom * SAMPLES_PER_ZOOM_LEVEL);
  const cellCount =
    getWorldSize(zoomStep / SAMPLES_PER_ZOOM_LEVEL) / SAMPLE_DISTANCE;
  return `${zoomStep}/${Math.round(camera.x * cellCount)}/${Math.round(camera.y * cellCount)}`;
}

/** The camera as React state. It follows in coarse steps, so that a gesture does not render every frame. */
export function useSampledCamera(
  viewport: Viewport,
  initialCamera: Camera,
): Camera {
  const [camera, setCamera] = useState(initialCamera);
  useAnimatedReaction(
    () => getSampleKey(getCamera(viewport)),
    (key, previousKey) => {
      if (key !== previousKey) {
        scheduleOnRN(setCamera, getCamera(viewport));
      }
    },
  );
  return camera;
}
