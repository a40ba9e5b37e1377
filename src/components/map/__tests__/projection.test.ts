import fc from 'fast-check';

import {
  clampCamera,
  convertFromScreen,
  convertToScreen,
  fitCamera,
  getNearestCopy,
  getVisibleBounds,
  MAX_LATITUDE,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  projectCoordinates,
  unprojectPoint,
  zoomCamera,
} from '../projection';
import { getTilePath, listCoveringTiles } from '../tiles';

fc.configureGlobal({ seed: 3 });

const SIZE = { width: 390, height: 600 };

function generateNumber(min: number, max: number) {
  return fc
    .integer({ min: 0, max: 1_000_000 })
    .map(step => min + ((max - min) * step) / 1_000_000);
}

const anyCamera = fc
  .record({
    x: generateNumber(-3, 3),
    y: generateNumber(0, 1),
    zoom: generateNumber(MIN_ZOOM, MAX_ZOOM),
  })
  .map(camera => clampCamera(camera, SIZE));

const anyScreenPoint = fc.record({
  x: generateNumber(1, SIZE.width - 1),
  y: generateNumber(1, SIZE.height - 1),
});

test('Torrance lies on its standard Web Mercator tile', () => {
  const { x, y } = projectCoordinates({ lat: 33.84, lng: -118.34 });

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([175, 409]);
});

test('unprojecting a projected place returns that place', () => {
  const anyPlace = fc.record({
    lat: generateNumber(-MAX_LATITUDE, MAX_LATITUDE),
    lng: generateNumber(-180, 179.99),
  });
  fc.assert(
    fc.property(anyPlace, place => {
      const result = unprojectPoint(projectCoordinates(place));

      expect(result.lat).toBeCloseTo(place.lat, 6);
      expect(result.lng).toBeCloseTo(place.lng, 6);
    }),
  );
});

test('zooming in keeps the place under the focal point', () => {
  fc.assert(
    fc.property(
      anyCamera,
      anyScreenPoint,
      generateNumber(0, 4),
      (camera, focalPoint, zoomChange) => {
        const place = convertFromScreen(focalPoint, camera, SIZE);

        const zoomed = zoomCamera(camera, zoomChange, focalPoint, SIZE);

        const result = convertToScreen(place, zoomed, SIZE);
        expect(result.x).toBeCloseTo(focalPoint.x, 3);
        expect(result.y).toBeCloseTo(focalPoint.y, 3);
      },
    ),
  );
});

test('no drag shows anything beyond the poles', () => {
  fc.assert(
    fc.property(anyCamera, generateNumber(-1e7, 1e7), (camera, y) => {
      const panned = panCamera(camera, { x: 0, y }, SIZE);

      const { north, south } = getVisibleBounds(panned, SIZE);
      expect(Math.max(north, -south)).toBeLessThan(MAX_LATITUDE + 0.001);
    }),
  );
});

test('the visible bounds contain every place on screen', () => {
  fc.assert(
    fc.property(anyCamera, anyScreenPoint, (camera, screenPoint) => {
      const { lat, lng } = unprojectPoint(
        convertFromScreen(screenPoint, camera, SIZE),
      );

      const { south, west, north, east } = getVisibleBounds(camera, SIZE);

      expect(lat).toBeGreaterThan(south);
      expect(lat).toBeLessThan(north);
      expect((lng - west + 360) % 360).toBeLessThan((east - west + 360) % 360);
    }),
  );
});

test('one listed tile covers every point on screen', () => {
  fc.assert(
    fc.property(anyCamera, anyScreenPoint, (camera, screenPoint) => {
      const zoom = Math.round(camera.zoom);
      const { x, y } = convertFromScreen(screenPoint, camera, SIZE);

      expect(listCoveringTiles(camera, SIZE, zoom)).toContainEqual(
        expect.objectContaining({
          column: Math.floor(x * 2 ** zoom),
          row: Math.floor(y * 2 ** zoom),
        }),
      );
    }),
  );
});

test.each([
  [-1, '/tiles/2/3/1.png'],
  [4, '/tiles/2/0/1.png'],
])('column %i wraps at the antimeridian', (column, expectedPath) => {
  expect(getTilePath({ key: '', zoom: 2, column, row: 1 })).toBe(expectedPath);
});

test('a place just across the antimeridian is on screen', () => {
  const camera = { ...projectCoordinates({ lat: -17, lng: 179.9 }), zoom: 8 };
  const place = projectCoordinates({ lat: -17, lng: -179.9 });

  const { x } = convertToScreen(getNearestCopy(place, camera), camera, SIZE);

  expect(x).toBeCloseTo(SIZE.width / 2 + 36.4, 1);
});

test.each([
  [{ lat: 33.84, lng: -118.34 }, 50, 10],
  [{ lat: 33.84, lng: -118.34 }, 0.1, MAX_ZOOM],
  [{ lat: 90, lng: 0 }, 50, MIN_ZOOM],
])(
  '%j with a span of %d km fits at zoom %i',
  (center, spanKm, expectedZoom) => {
    expect(fitCamera({ center, spanKm }, SIZE).zoom).toBe(expectedZoom);
  },
);
