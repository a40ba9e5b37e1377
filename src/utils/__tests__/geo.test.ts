import fc from 'fast-check';

import { computeDistanceKm, formatDistance } from '../geo';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

it.each([
  [{ lat: 51.48, lng: -0.01 }, { lat: 51.48, lng: 0.01 }, 1.4],
  [{ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }, 2.1],
  [{ lat: 69.65, lng: 18.96 }, { lat: 69.65, lng: 21.4 }, 94.3],
])('the distance from %j to %j is %d km', (from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});

it('a distance is the same in both directions', () => {
  fc.assert(
    fc.property(coordinates, coordinates, (from, to) => {
      expect(computeDistanceKm(from, to)).toBeCloseTo(
        computeDistanceKm(to, from),
      );
    }),
    { seed: 1 },
  );
});

it.each([
  [0.4, '1 km'],
  [5.6, '6 km'],
])('formats %d km as "%s"', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
