import { screen } from '@testing-library/react-native';

import type { Schemas } from '../src/services/api/types';
import { buildCurrentUser } from './factories/accounts';
import { buildMyListingPage } from './factories/selling';
import { server } from './fakeServer';
import { type RenderOptions, renderScreen } from './render';

export function openMyListings(options?: RenderOptions) {
  return renderScreen(
    'Tabs',
    { screen: 'MyListings' },
    { user: buildCurrentUser({ id: 'seller-1' }), ...options },
  );
}

export async function renderMyListing(
  listing: Schemas['MyListing'],
  options?: RenderOptions,
) {
  server.onGet('/me/listings').reply(200, buildMyListingPage([listing]));
  const result = await openMyListings(options);
  await screen.findByText(listing.title);
  return result;
}
