import type { Billing, StoreTransaction } from '../src/platform/billing';
import type { KeyValueStorage } from '../src/platform/types';

/**
 * `interrupted` takes the payment and never answers, as if the app had been killed.
 * `unavailable` lists no products.
 */
export type PaymentOutcome =
  | 'paid'
  | 'pending'
  | 'rejected'
  | 'interrupted'
  | 'cancelled'
  | 'deferred'
  | 'failed'
  | 'unavailable';

const STORAGE_KEY = 'fakeBilling.transactions';
const PRODUCTS = [
  { id: 'featured_7_days', displayPrice: '$4.99' },
  { id: 'featured_30_days', displayPrice: '$14.99' },
];

/** A store that charges nothing. server/dev/fake_receipts.py verifies its transactions. */
export function createFakeBilling(
  storage: KeyValueStorage,
  getOutcome: () => PaymentOutcome = () => 'paid',
): Billing {
  const listUnfinished = async () =>
    JSON.parse(
      (await storage.getItem(STORAGE_KEY)) ?? '[]',
    ) as StoreTransaction[];
  const saveUnfinished = (transactions: StoreTransaction[]) =>
    storage.setItem(STORAGE_KEY, JSON.stringify(transactions));

  return {
    getProducts: productIds =>
      Promise.resolve(
        getOutcome() === 'unavailable'
          ? []
          : PRODUCTS.filter(({ id }) => productIds.includes(id)),
      ),
    async purchase(productId, purchaseId) {
      const outcome = getOutcome();
      if (outcome === 'failed') {
        throw new Error('The fake store failed');
      }
      if (outcome === 'cancelled' || outcome === 'deferred') {
        return outcome;
      }
      const state = outcome === 'interrupted' ? 'paid' : outcome;
      const transaction: StoreTransaction = {
        purchaseId,
        store: 'app_store',
        transactionId: `${state}.${productId}.${purchaseId}`,
      };
      await saveUnfinished([...(await listUnfinished()), transaction]);
      return outcome === 'interrupted' ? new Promise(() => {}) : transaction;
    },
    async finish({ transactionId }) {
      const transactions = await listUnfinished();
      await saveUnfinished(
        transactions.filter(other => other.transactionId !== transactionId),
      );
    },
    listUnfinished,
    subscribe: () => () => undefined,
  };
}
