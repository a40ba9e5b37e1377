import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import { buildReview, buildSeller } from '../../../../test/factories/trust';
import { buildErrorBody, buildPage, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { type RenderOptions, renderScreen } from '../../../../test/render';

const SELLER = buildSeller({
  businessName: 'South Bay Wheels',
  businessType: 'shop',
});
const SELLER_URL = `/sellers/${SELLER.id}`;
const LISTING = buildListing();

async function renderSeller(options?: RenderOptions) {
  await renderScreen('Seller', { sellerId: SELLER.id }, options);
  await advanceTimers();
}

beforeEach(() => {
  server.onGet(SELLER_URL).reply(200, SELLER);
  server
    .onGet('/listings', { params: { sellerId: SELLER.id, cursor: null } })
    .reply(200, buildPage([LISTING]));
  server.onGet(`${SELLER_URL}/reviews`).reply(200, buildPage([buildReview()]));
});

it.each([
  'South Bay Wheels',
  'Parts shop',
  'Member since March 2025',
  '4.5',
  '23',
  LISTING.title,
])('shows %s', async text => {
  await renderSeller();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('lists the reviews with a link to their listing', async () => {
  await renderSeller();

  await pressControl('Reviews', 'radio');

  expect(screen.getByText(buildReview().text)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: LISTING.title })).toBeOnTheScreen();
});

it.each([
  ['buyer-1', 1],
  [SELLER.id, 0],
])('shows %s %d Report buttons', async (id, expectedCount) => {
  await renderSeller({ user: buildCurrentUser({ id }) });

  expect(screen.queryAllByLabelText('Report this user')).toHaveLength(
    expectedCount,
  );
});

it.each([
  [404, 'not_found', 'Account not available'],
  [500, 'internal_server_error', 'Couldn’t load this seller'],
])('explains status %d', async (status, code, expectedTitle) => {
  server.onGet(SELLER_URL).reply(status, buildErrorBody(code));

  await renderSeller();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
