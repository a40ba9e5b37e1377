import { buildListing } from '../../../../test/factories/listings';
import { createFakePlatform } from '../../../../test/fakePlatform';
import type { Schemas } from '../../../services/api/types';
import { convertToContent, convertToFormValues } from '../conversion';

const { locale } = createFakePlatform();

function copyListing(overrides: Partial<Schemas['ListingDetail']>) {
  const values = convertToFormValues(buildListing(overrides), locale);
  return convertToContent(values, [], locale);
}

it.each<Partial<Schemas['ListingDetail']>>([
  {
    category: 'wheels',
    wheelDiameter: 18,
    wheelWidth: 9.5,
    wheelOffset: 0,
    wheelQuantity: 4,
    boltPatterns: ['5x114.3', '5x100'],
    isUniversal: true,
  },
  {
    category: 'oem',
    condition: 'used',
    brand: 'Nissan',
    partNumber: '30100-RS225',
    willShip: true,
    fitments: [
      { make: 'Nissan', model: '240SX', firstYear: 1995, lastYear: null },
    ],
  },
  { category: 'vehicles', transmission: 'manual', isPartOut: true },
])('carries the attributes of $category through the form', attributes => {
  expect(copyListing(attributes)).toMatchObject(attributes);
});

it('keeps the link to the donor vehicle', () => {
  const publicDonor = buildListing({ id: 'vehicle-1' });

  expect(copyListing({ publicDonor }).donorListingId).toBe('vehicle-1');
});
