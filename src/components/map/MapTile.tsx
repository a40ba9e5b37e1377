import { memo, type ReactElement, useState } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { convertToScreen, TILE_SIZE } from './projection';
import { getTilePath, type Tile } from './tiles';
import { getCamera, useViewport } from './viewport';

/** In points. Scaled tiles that only touch would show a seam. */
const OVERLAP = 0.5;

export type MapTileProps = Omit<Tile, 'key'> & {
  tileKey: string;
  /** Called when the image has loaded or failed. */
  onSettle: (tile: Tile) => void;
};

export const MapTile = memo(function MapTile({
  tileKey,
  zoom,
  column,
  row,
  onSettle,
}: MapTileProps): ReactElement {
  const tile = { key: tileKey, zoom, column, row };
  const { CachedImage, apiUrl } = usePlatform();
  const viewport = useViewport();
  const isOffline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState<{ isOffline: boolean }>();
  // A failed tile is requested again when connectivity changes.
  const isMissing = failure?.isOffline === isOffline;

  const positionStyle = useAnimatedStyle(() => {
    const camera = getCamera(viewport);
    const center = {
      x: (column + 0.5) / 2 ** zoom,
      y: (row + 0.5) / 2 ** zoom,
    };
    const { x, y } = convertToScreen(center, camera, viewport.size);
    return {
      transform: [
        { translateX: x - TILE_SIZE / 2 },
        { translateY: y - TILE_SIZE / 2 },
        { scale: 2 ** (camera.zoom - zoom) + OVERLAP / TILE_SIZE },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        tw`absolute left-0 top-0`,
        { width: TILE_SIZE, height: TILE_SIZE },
        isMissing && tw`bg-surface`,
        positionStyle,
      ]}
    >
      {!isMissing && (
        <CachedImage
          uri={apiUrl + getTilePath(tile)}
          onLoad={() => onSettle(tile)}
          onError={() => {
            setFailure({ isOffline });
            onSettle(tile);
          }}
        />
      )}
    </Animated.View>
  );
});
