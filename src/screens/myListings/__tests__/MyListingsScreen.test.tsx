import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMyListing,
  buildMyListingPage,
  buildPurchase,
} from '../../../../test/factories/selling';
import { server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import {
  openMyListings,
  renderMyListing,
} from '../../../../test/renderMyListings';
import { networkChanged } from '../../../store/connectivitySlice';

function answerFilter(status: string, q: string, page: object) {
  server
    .onGet('/me/listings', { params: { status, q, cursor: null } })
    .reply(200, page);
}

it('invites a guest to sign up', async () => {
  await openMyListings({ user: undefined });

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeVisible();
});

it('shows the views, messages and featured end of a listing', async () => {
  await renderMyListing(
    buildMyListing({
      viewCount: 1204,
      messageCount: 1,
      isFeatured: true,
      featuredUntil: '2099-01-17T12:00:00Z',
    }),
  );

  expect(screen.getByRole('link')).toHaveTextContent(
    /1,204 views1 messageFeatured until Jan 17, 2099/,
  );
});

it('switches to a group whose label has its count', async () => {
  const counts = { active: 0, sold: 1, hidden: 0 };
  const soldListing = buildMyListing({ status: 'sold', buyerName: 'Tess' });
  answerFilter('active', '', buildMyListingPage([], { counts }));
  answerFilter('sold', '', buildMyListingPage([soldListing], { counts }));
  await openMyListings();

  fireEvent.press(await screen.findByRole('radio', { name: 'Sold 1' }));

  expect(await screen.findByText('Sold to Tess')).toBeVisible();
});

it('says that a listing is hidden, and offers no Edit', async () => {
  await renderMyListing(buildMyListing({ status: 'hidden' }));

  expect(screen.getByText(/Hidden by a moderator/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('lets a seller with many listings search them', async () => {
  answerFilter(
    'active',
    '',
    buildMyListingPage([buildMyListing()], { totalCount: 300 }),
  );
  answerFilter(
    'active',
    'turbo',
    buildMyListingPage([buildMyListing({ title: 'Turbo manifold' })]),
  );
  await openMyListings();

  fireEvent.changeText(
    await screen.findByLabelText('Search your listings'),
    ' turbo ',
  );

  expect(await screen.findByText('Turbo manifold')).toBeVisible();
});

it('offers Retry after a failure, and then shows the empty state', async () => {
  server.onGet('/me/listings').replyOnce(500);
  server.onGet('/me/listings').reply(200, buildMyListingPage([]));
  await openMyListings();
  await flushRequests();

  await pressControl('Retry');

  expect(screen.getByText('Nothing on sale')).toBeVisible();
});

it('disables the actions while offline', async () => {
  const { store } = await renderMyListing(buildMyListing());

  act(() => void store.dispatch(networkChanged(false)));

  expect(screen.getByRole('button', { name: 'Mark Sold' })).toBeDisabled();
  expect(screen.getByText(/Connect to make changes/)).toBeVisible();
});

it('mentions unused credits', async () => {
  server.onGet('/me/feature-credits').reply(200, { items: [buildPurchase()] });

  await renderMyListing(buildMyListing());

  expect(await screen.findByText(/7 featured days in credit/)).toBeVisible();
});
