import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../src/services/api/types';
import { buildCurrentUser } from './factories/accounts';
import { buildMyListingPage } from './factories/selling';
import { server } from './fakeServer';
import { type RenderOptions, renderScreen } from './render';

const SHEET_ANIMATION_MS = 500;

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

/** Also waits for the requests and the sheet animation that the press starts. */
export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_MS));
}
