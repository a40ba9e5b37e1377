import { Platform } from 'react-native';
import * as library from 'react-native-iap';

import { createBilling } from '../billing';

jest.mock('react-native-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const iap = jest.mocked(library);
const PRODUCT_ID = 'featured_7_days';
const APPLE_PURCHASE = {
  id: '42',
  productId: PRODUCT_ID,
  purchaseToken: 'signed.transaction',
  appAccountToken: 'AB-12',
} as library.Purchase;
const GOOGLE_PURCHASE = {
  id: 'GPA.1',
  productId: PRODUCT_ID,
  purchaseToken: 'token',
  obfuscatedProfileIdAndroid: 'ab-12',
} as library.Purchase;
const APPLE_TRANSACTION = {
  purchaseId: 'ab-12',
  store: 'app_store',
  transactionId: '42',
} as const;
const GOOGLE_TRANSACTION = {
  purchaseId: 'ab-12',
  store: 'google_play',
  transactionId: 'token',
} as const;

function emitPurchase(purchase: library.Purchase) {
  iap.purchaseUpdatedListener.mock.calls.forEach(([listener]) =>
    listener(purchase),
  );
}

function answerRequest(answer: () => void) {
  iap.requestPurchase.mockImplementation(() => {
    answer();
    return Promise.resolve(null);
  });
}

function answerWithError(code: string) {
  answerRequest(() =>
    iap.purchaseErrorListener.mock.lastCall?.[0]({
      code,
      message: code,
    } as library.PurchaseError),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  iap.initConnection.mockResolvedValue(true);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
});

describe.each([
  ['ios', APPLE_PURCHASE, APPLE_TRANSACTION, iap.getPendingTransactionsIOS],
  ['android', GOOGLE_PURCHASE, GOOGLE_TRANSACTION, iap.getAvailablePurchases],
] as const)('on %s', (os, purchase, transaction, fetchUnfinished) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  it('returns the transaction of a payment', async () => {
    answerRequest(() => emitPurchase(purchase));

    expect(await createBilling().purchase(PRODUCT_ID, 'ab-12')).toEqual(
      transaction,
    );
  });

  it('lists the unfinished transactions that have a purchase id', async () => {
    (fetchUnfinished as jest.Mock).mockResolvedValue([purchase, { id: '7' }]);

    expect(await createBilling().listUnfinished()).toEqual([transaction]);
  });
});

it('attaches the purchase id to the payment', async () => {
  answerWithError('user-cancelled');

  await createBilling().purchase(PRODUCT_ID, 'ab-12');

  expect(iap.requestPurchase.mock.lastCall?.[0].request).toEqual({
    apple: { sku: PRODUCT_ID, appAccountToken: 'ab-12' },
    google: { skus: [PRODUCT_ID], obfuscatedProfileId: 'ab-12' },
  });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'deferred'],
])('reports error %s as %s', async (code, expected) => {
  answerWithError(code);

  expect(await createBilling().purchase(PRODUCT_ID, 'ab-12')).toBe(expected);
});

it('rejects on any other store error', async () => {
  answerWithError('network-error');

  await expect(createBilling().purchase(PRODUCT_ID, 'ab-12')).rejects.toThrow(
    'network-error',
  );
});

it('rejects when the store returns an earlier transaction instead of a payment', async () => {
  answerRequest(() => emitPurchase(APPLE_PURCHASE));

  await expect(createBilling().purchase(PRODUCT_ID, 'cd-34')).rejects.toThrow(
    'unfinished',
  );
});

it('tells a subscriber only of transactions that no call awaits', async () => {
  const billing = createBilling();
  const listener = jest.fn();
  billing.subscribe(listener);
  answerRequest(() => emitPurchase(APPLE_PURCHASE));

  await billing.purchase(PRODUCT_ID, 'ab-12');
  emitPurchase({ ...APPLE_PURCHASE, id: '43' });

  expect(listener.mock.calls).toEqual([
    [{ ...APPLE_TRANSACTION, transactionId: '43' }],
  ]);
});

it('consumes a finished transaction', async () => {
  await createBilling().finish(GOOGLE_TRANSACTION);

  expect(iap.finishTransaction.mock.lastCall?.[0]).toMatchObject({
    purchase: { purchaseToken: 'token' },
    isConsumable: true,
  });
});

it('connects again after a failed connection', async () => {
  const products = [{ id: PRODUCT_ID, displayPrice: '4,99 €' }];
  iap.initConnection.mockResolvedValueOnce(false);
  iap.fetchProducts.mockResolvedValue(products as library.Product[]);
  const billing = createBilling();
  await expect(billing.getProducts([PRODUCT_ID])).rejects.toThrow(
    'initConnection',
  );

  expect(await billing.getProducts([PRODUCT_ID])).toEqual(products);
});
