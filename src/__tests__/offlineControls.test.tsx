import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../test/factories/accounts';
import {
  buildConversation,
  buildNotification,
  CONVERSATION_ID,
} from '../../test/factories/chat';
import { buildListing } from '../../test/factories/listings';
import { mockSavedVehicles } from '../../test/factories/vehicles';
import { connectSocket, serveConversation } from '../../test/fakeChat';
import { buildPage, server } from '../../test/fakeServer';
import { advanceTimers, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/render';
import { networkChanged } from '../store/connectivitySlice';
import type { AppStore } from '../store/types';

const user = buildCurrentUser();

function disconnectNetwork(store: AppStore) {
  act(() => void store.dispatch(networkChanged(false)));
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function openChat(overrides: Parameters<typeof buildConversation>[0]) {
  serveConversation(buildConversation(overrides));
  const params = { conversationId: CONVERSATION_ID };
  const { store } = await renderScreen('Chat', params, { user });
  await connectSocket();
  return store;
}

it.each([
  ['Connect to unblock', { sendRestriction: 'recipient_blocked' }],
  ['Connect to reserve', { role: 'seller', canReserve: true }],
  ['Connect to release', { role: 'seller', isReservedForBuyer: true }],
] as const)(
  'a conversation shows a disabled “%s”',
  async (label, overrides) => {
    const store = await openChat(overrides);

    disconnectNetwork(store);

    expect(getButton(label)).toBeDisabled();
  },
);

it('disables a confirmation that was open when the connection dropped', async () => {
  const store = await openChat({});
  await pressControl('More options');
  await pressControl('Block User');

  disconnectNetwork(store);

  expect(getButton('Connect to block')).toBeDisabled();
});

it('disables saving a car', async () => {
  mockSavedVehicles();
  const { store } = await renderScreen('Garage', undefined, { user });
  await advanceTimers();
  await pressControl('Add a car');

  disconnectNetwork(store);

  expect(getButton('Connect to save')).toBeDisabled();
});

it('disables Mark all read, and says why', async () => {
  server.onGet('/notifications').reply(200, buildPage([buildNotification()]));
  const { store } = await renderScreen('Notifications', undefined, { user });
  await advanceTimers();

  disconnectNetwork(store);

  expect(getButton('Mark all read')).toBeDisabled();
  expect(screen.getByText('Connect to mark as read')).toBeVisible();
});

it('disables the seller’s actions on a listing, and says why', async () => {
  const listing = buildListing({ sellerId: user.id });
  server.onGet(`/listings/${listing.id}`).reply(200, listing);
  const params = { listingId: listing.id };
  const { store } = await renderScreen('ListingDetail', params, { user });
  await advanceTimers();

  disconnectNetwork(store);

  expect(getButton('Mark Sold')).toBeDisabled();
  expect(screen.getByText('Connect to make changes')).toBeVisible();
});
