import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import {
  buildSavedVehicle,
  mockSavedVehicles,
} from '../../../../test/factories/vehicles';
import { server } from '../../../../test/fakeServer';
import {
  enterText,
  flushRequests,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import type { Schemas } from '../../../services/api/types';
import { selectDraftValues } from '../../../store/draftSlice';

const USER = buildCurrentUser();
const DONOR = {
  category: 'vehicles',
  vehicleYear: 1995,
  vehicleMake: 'Nissan',
  vehicleModel: '240SX',
  isPartOut: true,
} as const;

async function renderDetail(overrides: Partial<Schemas['ListingDetail']>) {
  const listing = buildListing(overrides);
  mockSavedVehicles(buildSavedVehicle());
  server.onGet(`/listings/${listing.id}`).reply(200, listing);
  const result = await renderScreen(
    'ListingDetail',
    { listingId: listing.id },
    { user: USER },
  );
  await flushRequests();
  return result;
}

it('presents a fit as the seller’s claim', async () => {
  await renderDetail({ fitsVehicle: true });

  expect(
    screen.getByText('Seller says it fits your 1995 240SX'),
  ).toBeOnTheScreen();
});

it('says nothing about the fit of a part without fitment', async () => {
  await renderDetail({});

  expect(screen.queryByText(/\bfits?\b/i)).not.toBeOnTheScreen();
});

it('shows a vehicle’s parts with their price and sold state', async () => {
  const part = buildListing({ id: 'part-1', title: 'Hood', status: 'sold' });
  server.onGet('/listings/listing-1/parts').reply(200, { items: [part] });

  await renderDetail(DONOR);

  expect(screen.getByRole('link', { name: /Hood/ })).toHaveTextContent(
    /\$680Sold/,
  );
  expect(screen.queryByText('Add a part')).not.toBeOnTheScreen();
});

it('fills a new part with the vehicle’s fitment and location', async () => {
  const { store } = await renderDetail({ ...DONOR, sellerId: USER.id });

  await pressControl('Add a part');

  expect(selectDraftValues(store.getState())).toMatchObject({
    donor: { id: 'listing-1' },
    fitments: [{ model: '240SX', firstYear: 1995, lastYear: 1995 }],
    place: { placeName: 'Gardena, CA' },
  });
});

it('starts the donor’s next part from the seller’s own part', async () => {
  const donor = buildListing({ ...DONOR, id: 'donor-1', sellerId: USER.id });
  server.onGet('/listings/donor-1').reply(200, donor);
  const { store } = await renderDetail({
    sellerId: USER.id,
    publicDonor: donor,
  });

  await pressControl('Add another part');

  expect(selectDraftValues(store.getState())).toMatchObject({
    donor: { id: 'donor-1' },
    fitments: [{ model: '240SX' }],
  });
});

it('offers no next part to a buyer', async () => {
  const donor = buildListing({ ...DONOR, id: 'donor-1' });
  server.onGet('/listings/donor-1').reply(200, donor);

  await renderDetail({ publicDonor: donor });

  expect(screen.queryByText('Add another part')).not.toBeOnTheScreen();
});

it('refuses reversed years in a new part’s fitment', async () => {
  await renderDetail({ ...DONOR, sellerId: USER.id });
  await pressControl('Add a part');
  await pressControl(/Add a car/);

  await enterText('From year', '1998');
  await enterText('To year', '1995');
  await pressControl('Add');

  expect(screen.getByText('Can’t be before 1998')).toBeOnTheScreen();
});
