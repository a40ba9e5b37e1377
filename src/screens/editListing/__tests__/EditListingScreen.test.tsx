import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildImage, buildListing } from '../../../../test/factories/listings';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/render';
import { RootNavigator } from '../../../navigation/RootNavigator';
import { sessionExpired } from '../../../store/sessionSlice';
import { startSession } from '../../../store/sessionThunks';

const user = buildCurrentUser();
const listing = buildListing({
  sellerId: user.id,
  priceCents: 125_050,
  currency: 'EUR',
});
const LISTING_URL = `/listings/${listing.id}`;

async function renderEdit() {
  server.onGet(LISTING_URL).reply(200, listing);
  server.onPatch(LISTING_URL).reply(200, listing);
  const platform = createFakePlatform({
    locale: { countryCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' },
  });
  const params = { listingId: listing.id };
  const result = await renderWithProviders(
    <RootNavigator />,
    { platform, user },
    [
      { name: 'ListingDetail', params },
      { name: 'EditListing', params },
    ],
  );
  await advanceTimers();
  return result;
}

it('sends no field of an unchanged listing', async () => {
  await renderEdit();

  await pressControl('Save changes');

  expect(listRequestBodies('patch', LISTING_URL)).toEqual([{}]);
});

it('sends only the changed field', async () => {
  await renderEdit();
  await enterText('Title', 'Coilovers, rebuilt');

  await pressControl('Save changes');

  expect(listRequestBodies('patch', LISTING_URL)).toEqual([
    { title: 'Coilovers, rebuilt' },
  ]);
});

it('sends a changed price with its currency and type', async () => {
  await renderEdit();
  await enterText('Price', '900');

  await pressControl('Save changes');

  expect(listRequestBodies('patch', LISTING_URL)).toEqual([
    { priceCents: 90_000, currency: 'EUR', priceType: listing.priceType },
  ]);
});

it('returns to the listing after saving', async () => {
  const { navigation } = await renderEdit();
  await enterText('Title', 'Coilovers, rebuilt');

  await pressControl('Save changes');

  expect(navigation.getRootState()?.routes).toMatchObject([
    { name: 'ListingDetail' },
  ]);
});

it('leaves an unchanged form without asking', async () => {
  const { navigation } = await renderEdit();

  await pressControl('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('ListingDetail');
});

it('leaves a changed form only after confirmation', async () => {
  const { navigation } = await renderEdit();
  await enterText('Title', 'Coilovers, rebuilt');

  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressControl('Discard changes');

  expect(navigation.getCurrentRoute()?.name).toBe('ListingDetail');
});

it('keeps the changes until the seller has renewed an expired session', async () => {
  server.onPost('/images').reply(201, buildImage('image-2'));
  const { store } = await renderEdit();
  await enterText('Title', 'Coilovers, rebuilt');
  await pressControl('Add photos');
  await pressControl('Choose from gallery');

  act(() => void store.dispatch(sessionExpired()));
  await advanceTimers();
  await act(() => store.dispatch(startSession(user.id, 'renewed-token')));
  await advanceTimers();
  await pressControl('Save changes');

  expect(listRequestBodies('patch', LISTING_URL)).toMatchObject([
    { title: 'Coilovers, rebuilt', imageIds: ['image-1', 'image-2'] },
  ]);
});
