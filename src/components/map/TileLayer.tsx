import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { MapTile } from './MapTile';
import type { Camera, Size } from './projection';
import { listCoveringTiles, type Tile } from './tiles';

/** A coarse level lies under the tiles, and fills the edges that zooming out uncovers. */
const BACKDROP_LEVEL_COUNT = 2;
const BACKDROP_SIZE_FACTOR = 2;
const MAX_RETAINED_TILE_COUNT = 64;

export type TileLayerProps = {
  camera: Camera;
  /** The area to cover around the camera. */
  size: Size;
  hasBackdrop: boolean;
};

function excludeTiles(tiles: Tile[], excludedTiles: Tile[]): Tile[] {
  const excludedKeys = new Set(excludedTiles.map(tile => tile.key));
  return tiles.filter(tile => !excludedKeys.has(tile.key));
}

function listBackdropTiles(camera: Camera, size: Size): Tile[] {
  const backdropSize = {
    width: size.width * BACKDROP_SIZE_FACTOR,
    height: size.height * BACKDROP_SIZE_FACTOR,
  };
  const zoom = Math.round(camera.zoom) - BACKDROP_LEVEL_COUNT;
  return listCoveringTiles(camera, backdropSize, zoom);
}

/** Earlier tiles stay under the current ones until all of those have settled. */
export function TileLayer({
  camera,
  size,
  hasBackdrop,
}: TileLayerProps): ReactElement {
  const [settledTiles, setSettledTiles] = useState<Tile[]>([]);
  const addSettledTile = useCallback((tile: Tile) => {
    setSettledTiles(tiles =>
      [...excludeTiles(tiles, [tile]), tile].slice(-MAX_RETAINED_TILE_COUNT),
    );
  }, []);

  const currentTiles = listCoveringTiles(camera, size, Math.round(camera.zoom));
  const backdropTiles = hasBackdrop ? listBackdropTiles(camera, size) : [];
  const earlierTiles = excludeTiles(settledTiles, [
    ...backdropTiles,
    ...currentTiles,
  ]);
  const isComplete = excludeTiles(currentTiles, settledTiles).length === 0;
  if (isComplete && earlierTiles.length > 0) {
    setSettledTiles(excludeTiles(settledTiles, earlierTiles));
  }

  const lowerTiles = [...backdropTiles, ...earlierTiles].sort(
    (first, second) => first.zoom - second.zoom,
  );
  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
      {[...lowerTiles, ...currentTiles].map(({ key, ...tile }) => (
        <MapTile key={key} tileKey={key} {...tile} onSettle={addSettledTile} />
      ))}
    </View>
  );
}
