import type { Coordinates } from '../../platform/types';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
/** The deepest level that the server renders. */
export const MAX_ZOOM = 12;
/** Web Mercator is square, so it ends short of the poles. */
export const MAX_LATITUDE = 85.0511;
const EQUATOR_LENGTH_KM = 40_075;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/**
 * The centre of the viewport in Web Mercator, where the world is the unit square.
 * `x` leaves that square past the antimeridian, and `zoom` may be fractional.
 */
export type Camera = Point & { zoom: number };

/** A place, and how much ground the viewport's width shows around it. */
export type Region = { center: Coordinates; spanKm: number };

/** Bounds that cross the antimeridian have `west` greater than `east`. */
export type Bounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The width of the world on screen, in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const radians =
    clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The copy of a Mercator point, in the repeating world, that is nearest to `camera`. */
export function getNearestCopy(point: Point, camera: Camera): Point {
  'worklet';
  return { x: point.x + Math.round(camera.x - point.x), y: point.y };
}

/** Converts a Mercator point to points from the viewport's top left corner. */
export function convertToScreen(
  point: Point,
  camera: Camera,
  size: Size,
): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + size.width / 2,
    y: (point.y - camera.y) * worldSize + size.height / 2,
  };
}

export function convertFromScreen(
  screenPoint: Point,
  camera: Camera,
  size: Size,
): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - size.width / 2) / worldSize,
    y: camera.y + (screenPoint.y - size.height / 2) / worldSize,
  };
}

/** The range of `camera.y` in which the viewport shows nothing beyond the poles. */
export function getVerticalRange(zoom: number, size: Size): [number, number] {
  'worklet';
  const halfHeight = Math.min(0.5, size.height / 2 / getWorldSize(zoom));
  return [halfHeight, 1 - halfHeight];
}

export function clampCamera(camera: Camera, size: Size): Camera {
  'worklet';
  const zoom = clampNumber(camera.zoom, MIN_ZOOM, MAX_ZOOM);
  const [minY, maxY] = getVerticalRange(zoom, size);
  return { x: camera.x, y: clampNumber(camera.y, minY, maxY), zoom };
}

/** Moves the map's content by `offset` points, as a dragging finger does. */
export function panCamera(camera: Camera, offset: Point, size: Size): Camera {
  'worklet';
  const center = {
    x: size.width / 2 - offset.x,
    y: size.height / 2 - offset.y,
  };
  const { x, y } = convertFromScreen(center, camera, size);
  return clampCamera({ x, y, zoom: camera.zoom }, size);
}

/** Zooms by `zoomChange` levels, and keeps the place under `focalPoint` where it is. */
export function zoomCamera(
  camera: Camera,
  zoomChange: number,
  focalPoint: Point,
  size: Size,
): Camera {
  'worklet';
  const zoom = clampNumber(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const { x, y } = convertFromScreen(focalPoint, camera, size);
  const offset = {
    x: focalPoint.x - size.width / 2,
    y: focalPoint.y - size.height / 2,
  };
  return panCamera({ x, y, zoom }, offset, size);
}

/** Chooses a whole zoom level, at which tiles are sharp. */
export function fitCamera({ center, spanKm }: Region, size: Size): Camera {
  const parallelLengthKm =
    EQUATOR_LENGTH_KM * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const worldSize = (size.width * parallelLengthKm) / spanKm;
  const zoom = Math.round(Math.log2(worldSize / TILE_SIZE));
  return clampCamera({ ...projectCoordinates(center), zoom }, size);
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const getCorner = (x: number, y: number): Coordinates =>
    unprojectPoint(convertFromScreen({ x, y }, camera, size));
  const { lat: north, lng: west } = getCorner(0, 0);
  const { lat: south, lng: east } = getCorner(size.width, size.height);
  return size.width >= getWorldSize(camera.zoom)
    ? { south, west: -180, north, east: 180 }
    : { south, west, north, east };
}
