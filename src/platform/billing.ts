/** `displayPrice` is in the currency and format of the user's store account. */
export type StoreProduct = { id: string; displayPrice: string };

export type StoreTransaction = {
  /** The server's purchase, as passed to `purchase`. */
  purchaseId: string;
  store: 'app_store' | 'google_play';
  /** On Google Play, the purchase token. */
  transactionId: string;
};

/** A deferred payment awaits approval, and has no transaction yet. */
export type PaymentResult = StoreTransaction | 'cancelled' | 'deferred';

/** The phone's app store. Only the server can tell whether a transaction is paid. */
export type Billing = {
  getProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. Rejects when the store fails. */
  purchase: (productId: string, purchaseId: string) => Promise<PaymentResult>;
  /** The store keeps a transaction, across launches, until this is called. */
  finish: (transaction: StoreTransaction) => Promise<void>;
  listUnfinished: () => Promise<StoreTransaction[]>;
  /** Reports transactions that no `purchase` call awaits. Returns the unsubscribe function. */
  subscribe: (listener: (transaction: StoreTransaction) => void) => () => void;
};
