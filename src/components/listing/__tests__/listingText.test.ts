import { buildListing } from '../../../../test/factories/listings';
import type { Schemas } from '../../../services/api/types';
import { formatSpecificationLine } from '../listingText';

const WHEELS = { category: 'wheels', wheelPieces: 'three' } as const;

it.each<[string, Partial<Schemas['ListingCard']>]>([
  [
    '18×9.5 +15 · 5×114.3',
    {
      ...WHEELS,
      wheelDiameter: 18,
      wheelWidth: 9.5,
      wheelOffset: 15,
      boltPatterns: ['5x114.3'],
    },
  ],
  ['17" +0 · 3-piece', { ...WHEELS, wheelDiameter: 17, wheelOffset: 0 }],
  ['Tein · Used', { brand: 'Tein', condition: 'used' }],
  [
    '1995 · Parting out · Manual',
    {
      category: 'vehicles',
      vehicleYear: 1995,
      isPartOut: true,
      transmission: 'manual',
    },
  ],
])('formats %s', (expected, fields) => {
  expect(formatSpecificationLine(buildListing(fields))).toBe(expected);
});
