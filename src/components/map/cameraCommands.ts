import type { Coordinates } from '../../platform/types';
import {
  type Camera,
  clampCamera,
  convertToScreen,
  getNearestCopy,
  panCamera,
  type Point,
  projectCoordinates,
  zoomCamera,
} from './projection';
import { animateCamera, getCamera, setCamera, type Viewport } from './viewport';

/** A longer animation would request every tile on its way. */
const MAX_ANIMATED_LEVEL_COUNT = 3;

export function zoomAtCenter(viewport: Viewport, zoomChange: number): void {
  const { size } = viewport;
  const center = { x: size.width / 2, y: size.height / 2 };
  animateCamera(
    viewport,
    zoomCamera(getCamera(viewport), zoomChange, center, size),
  );
}

/** Looks half a viewport further in `direction`, a unit vector whose y points south. */
export function panInDirection(viewport: Viewport, direction: Point): void {
  const { size } = viewport;
  const offset = {
    x: (-direction.x * size.width) / 2,
    y: (-direction.y * size.height) / 2,
  };
  animateCamera(viewport, panCamera(getCamera(viewport), offset, size));
}

/** Pans the least distance that lifts a place above the lowest `coveredHeight` points of the viewport. */
export function revealCoordinates(
  viewport: Viewport,
  coordinates: Coordinates,
  coveredHeight: number,
): void {
  const { size } = viewport;
  const camera = getCamera(viewport);
  const { y } = convertToScreen(projectCoordinates(coordinates), camera, size);
  const overlap = y - (size.height - coveredHeight);
  if (overlap > 0) {
    animateCamera(viewport, panCamera(camera, { x: 0, y: -overlap }, size));
  }
}

function isNearby(viewport: Viewport, target: Camera): boolean {
  const camera = getCamera(viewport);
  const { width, height } = viewport.size;
  const { x, y } = convertToScreen(target, camera, viewport.size);
  return (
    Math.abs(x - width / 2) <= width &&
    Math.abs(y - height / 2) <= height &&
    Math.abs(target.zoom - camera.zoom) <= MAX_ANIMATED_LEVEL_COUNT
  );
}

/** Animates to a nearby place, and jumps to a distant one. */
export function centerOnCoordinates(
  viewport: Viewport,
  coordinates: Coordinates,
  zoom = viewport.zoom.get(),
): void {
  const point = getNearestCopy(
    projectCoordinates(coordinates),
    getCamera(viewport),
  );
  const target = clampCamera({ ...point, zoom }, viewport.size);
  if (isNearby(viewport, target)) {
    animateCamera(viewport, target);
  } else {
    setCamera(viewport, target);
  }
}
