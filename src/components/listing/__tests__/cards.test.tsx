import { act, screen } from '@testing-library/react-native';

import { buildListing } from '../../../../test/factories/listings';
import { TORRANCE } from '../../../../test/fakePlatform';
import { renderWithProviders } from '../../../../test/render';
import type { Schemas } from '../../../services/api/types';
import { placeSelected } from '../../../store/areaSlice';
import { FeaturedListingCard } from '../FeaturedListingCard';
import { ListingRow } from '../ListingRow';

it.each<[string, Partial<Schemas['ListingDetail']>]>([
  ['$680', {}],
  ['¥85,000', { priceCents: 85_000, currency: 'JPY' }],
  ['Free', { priceType: 'free', priceCents: 0 }],
  ['Negotiable', { priceType: 'negotiable' }],
  ['Business', { priceType: 'negotiable', isBusinessSeller: true }],
  ['Wheels · 3-piece', { category: 'wheels', wheelPieces: 'three' }],
  [
    '1995 · 0 mi',
    {
      category: 'vehicles',
      vehicleYear: 1995,
      vehicleMileage: 0,
      mileageUnit: 'mi',
    },
  ],
  ['Gardena', {}],
  ['· 6 km · 2 h ago', {}],
  ['Osaka, Japan', { placeName: 'Osaka, Japan', lat: 34.69, lng: 135.5 }],
])('a row shows "%s"', async (expectedText, fields) => {
  const { store } = await renderWithProviders(
    <ListingRow listing={buildListing(fields)} />,
  );

  act(() => {
    store.dispatch(
      placeSelected({
        ...TORRANCE,
        placeName: 'Torrance, CA',
        source: 'typed',
      }),
    );
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('a featured card is labelled as an ad', async () => {
  await renderWithProviders(
    <FeaturedListingCard listing={buildListing({ isFeatured: true })} />,
  );

  expect(screen.getByText('Featured ad')).toBeOnTheScreen();
});
