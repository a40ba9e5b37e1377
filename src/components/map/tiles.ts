import { type Camera, convertFromScreen, type Size } from './projection';

/** `column` is not wrapped: past the antimeridian it is negative or beyond the last one. */
export type Tile = { key: string; zoom: number; column: number; row: number };

/** Lists the tiles of level `zoom` that cover a viewport of `size` around `camera`. */
export function listCoveringTiles(
  camera: Camera,
  size: Size,
  zoom: number,
): Tile[] {
  const sideCount = 2 ** zoom;
  const start = convertFromScreen({ x: 0, y: 0 }, camera, size);
  const end = convertFromScreen(
    { x: size.width, y: size.height },
    camera,
    size,
  );
  const firstRow = Math.max(0, Math.floor(start.y * sideCount));
  const firstColumn = Math.floor(start.x * sideCount);
  const tiles: Tile[] = [];
  for (let row = firstRow; row < Math.min(1, end.y) * sideCount; row++) {
    for (let column = firstColumn; column < end.x * sideCount; column++) {
      tiles.push({ key: `${zoom}/${column}/${row}`, zoom, column, row });
    }
  }
  return tiles;
}

export function getTilePath({ zoom, column, row }: Tile): string {
  const sideCount = 2 ** zoom;
  const wrappedColumn = ((column % sideCount) + sideCount) % sideCount;
  return `/tiles/${zoom}/${wrappedColumn}/${row}.png`;
}
