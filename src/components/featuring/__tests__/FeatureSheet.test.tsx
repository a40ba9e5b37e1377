import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMyListing,
  buildPurchase,
} from '../../../../test/factories/selling';
import {
  createFakeBilling,
  type PaymentOutcome,
} from '../../../../test/fakeBilling';
import {
  createFakePlatform,
  createMemoryStorage,
} from '../../../../test/fakePlatform';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import { pressControl } from '../../../../test/interactions';
import { renderMyListing } from '../../../../test/renderMyListings';

const CREATION_URL = '/listings/listing-1/feature-purchases';
const RECEIPT_URL = '/feature-purchases/purchase-1/receipt';
const PENDING_PURCHASE = buildPurchase({
  status: 'pending',
  featuredUntil: null,
});
const CREDIT = buildPurchase({ isCredit: true, featuredUntil: null });

function createBilling(outcome: PaymentOutcome = 'paid') {
  return createFakeBilling(createMemoryStorage(), () => outcome);
}

async function openSheet(
  billing = createBilling(),
  listing = buildMyListing(),
) {
  await renderMyListing(listing, { platform: createFakePlatform({ billing }) });
  await pressControl('Feature');
}

beforeEach(() => {
  server.onPost(CREATION_URL).reply(201, PENDING_PURCHASE);
  server.onPost(RECEIPT_URL).reply(200, buildPurchase());
});

it('buys the chosen product at the store’s price', async () => {
  await openSheet();

  fireEvent.press(screen.getByRole('radio', { name: /30 days/ }));
  await pressControl('Feature for $14.99');

  expect(listRequestBodies('post', CREATION_URL)).toEqual([
    { productId: 'featured_30_days' },
  ]);
});

it('adds the days to a period that is still running', async () => {
  await openSheet(
    createBilling(),
    buildMyListing({ featuredUntil: '2099-01-17T12:00:00Z' }),
  );

  expect(screen.getByText('Until Jan 24, 2099')).toBeVisible();
});

it.each([
  [200, buildPurchase(), /is featured until Jan 17, 2099/, 0],
  [200, CREDIT, '7 days saved for later', 0],
  [200, PENDING_PURCHASE, 'Waiting for your payment', 1],
  [503, undefined, 'Waiting for your payment', 1],
  [
    422,
    buildErrorBody('purchase_rejected'),
    'Purchase could not be verified',
    0,
  ],
])(
  'shows the result of verification %#, and leaves only an undecided transaction unfinished',
  async (status, body, expectedText, unfinishedCount) => {
    server.onPost(RECEIPT_URL).reply(status, body);
    const billing = createBilling();
    await openSheet(billing);

    await pressControl('Feature for $4.99');

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(await billing.listUnfinished()).toHaveLength(unfinishedCount);
  },
);

it.each<[PaymentOutcome, RegExp]>([
  ['cancelled', /Purchase cancelled/],
  ['deferred', /Waiting for your payment/],
  ['failed', /app store isn’t responding/],
])('explains a %s payment', async (outcome, expectedText) => {
  await openSheet(createBilling(outcome));

  await pressControl('Feature for $4.99');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('takes no payment when the server refuses the purchase', async () => {
  server.onPost(CREATION_URL).reply(409, buildErrorBody('listing_not_active'));
  const billing = createBilling();
  await openSheet(billing);

  await pressControl('Feature for $4.99');

  expect(screen.getByText('This listing is no longer on sale.')).toBeVisible();
  expect(await billing.listUnfinished()).toEqual([]);
});

it('loads the prices again after a store failure', async () => {
  const billing = createBilling();
  jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('down'));
  await openSheet(billing);

  await pressControl('Retry');

  expect(screen.getByText('$14.99')).toBeVisible();
});

it('offers a credit before any payment', async () => {
  const applyUrl = '/feature-purchases/purchase-1/apply';
  server.onGet('/me/feature-credits').reply(200, { items: [CREDIT] });
  server.onPost(applyUrl).reply(200, buildPurchase());
  await openSheet();

  await pressControl('Use credit');

  expect(listRequestBodies('post', applyUrl)).toEqual([
    { listingId: 'listing-1' },
  ]);
});

it('reports a result that arrives after the sheet was closed', async () => {
  let sendReply = () => {};
  server.onPost(RECEIPT_URL).reply(
    () =>
      new Promise(resolve => {
        sendReply = () => resolve([422, buildErrorBody('purchase_rejected')]);
      }),
  );
  await openSheet();
  await pressControl('Feature for $4.99');
  fireEvent.press(
    screen.getByLabelText('Close Put it at the top', {
      includeHiddenElements: true,
    }),
  );
  await act(() => jest.runOnlyPendingTimersAsync());

  sendReply();

  expect(
    await screen.findByText('Purchase could not be verified'),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
