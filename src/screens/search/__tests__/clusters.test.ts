import fc from 'fast-check';

import { buildMapPin } from '../../../../test/factories/search';
import { MAX_ZOOM, MIN_ZOOM } from '../../../components/map/projection';
import { groupPins } from '../map/clusters';

test('every pin is in exactly one group at every zoom level', () => {
  const anyOffsets = fc.array(fc.tuple(fc.nat(40), fc.nat(40)));
  const anyZoom = fc.integer({ min: MIN_ZOOM, max: MAX_ZOOM });
  fc.assert(
    fc.property(anyOffsets, anyZoom, (offsets, zoom) => {
      const pins = offsets.map(([north, west], index) =>
        buildMapPin({
          id: `${index}`,
          lat: north / 100,
          lng: 180 - west / 100,
        }),
      );

      const groupedPins = groupPins(pins, zoom).flatMap(group => group.pins);

      expect(groupedPins.map(pin => pin.id).sort()).toEqual(
        pins.map(pin => pin.id).sort(),
      );
    }),
    { seed: 3 },
  );
});

test('a cluster splits at its expansion zoom', () => {
  const pins = [buildMapPin({ id: 'a' }), buildMapPin({ id: 'b', lat: 34.2 })];

  const [cluster] = groupPins(pins, 5);

  expect(groupPins(pins, cluster!.expansionZoom!)).toHaveLength(2);
});

test('no zoom level splits pins at one point', () => {
  const pins = [buildMapPin({ id: 'a' }), buildMapPin({ id: 'b' })];

  expect(groupPins(pins, 5)).toMatchObject([{ expansionZoom: null }]);
});
