import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import { buildPage, server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const listing = buildListing({ status: 'sold' });

async function renderProfile() {
  server.onGet('/me/favorite-ids').reply(200, { listingIds: [listing.id] });
  server.onGet('/me/favorites').replyOnce(200, buildPage([listing]));
  await renderScreen('Profile', undefined, { user: buildCurrentUser() });
  await flushRequests();
}

it('counts the favorites on Profile', async () => {
  await renderProfile();

  expect(screen.getByRole('button', { name: 'Favorites' })).toHaveTextContent(
    'Favorites1',
  );
});

it('marks a sold listing', async () => {
  await renderProfile();

  await pressControl('Favorites');

  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

it('shows the empty state once the last favorite is removed', async () => {
  await renderProfile();
  await pressControl('Favorites');
  server.onDelete(`/me/favorites/${listing.id}`).reply(204, '');
  server.onGet('/me/favorites').reply(200, buildPage([]));

  await pressControl('Remove from favorites');

  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
});
