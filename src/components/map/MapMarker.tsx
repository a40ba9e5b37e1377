import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { tw } from '../../constants/theme';
import type { Coordinates } from '../../platform/types';
import {
  convertToScreen,
  getNearestCopy,
  projectCoordinates,
} from './projection';
import { getCamera, useViewport } from './viewport';

/** In points. The content is centred in a square of this side. */
const FRAME_SIZE = 200;

export type MapMarkerProps = PropsWithChildren<{
  coordinates: Coordinates;
  isRaised?: boolean;
}>;

/** Keeps its children centred on a place of the surrounding TileMap. */
export function MapMarker({
  coordinates,
  isRaised = false,
  children,
}: MapMarkerProps): ReactElement {
  const viewport = useViewport();
  const point = projectCoordinates(coordinates);
  const positionStyle = useAnimatedStyle(() => {
    const camera = getCamera(viewport);
    const nearestPoint = getNearestCopy(point, camera);
    const { x, y } = convertToScreen(nearestPoint, camera, viewport.size);
    return {
      transform: [
        { translateX: x - FRAME_SIZE / 2 },
        { translateY: y - FRAME_SIZE / 2 },
      ],
    };
  });
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[
        tw`absolute left-0 top-0 items-center justify-center`,
        { width: FRAME_SIZE, height: FRAME_SIZE, zIndex: isRaised ? 1 : 0 },
        positionStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
