import { Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  type PurchaseAndroid,
  purchaseErrorListener,
  type PurchaseIOS,
  purchaseUpdatedListener,
  requestPurchase,
} from 'react-native-iap';

import type { Billing, PaymentResult, StoreTransaction } from '../billing';

/** Null for a purchase that this app did not start, such as a redeemed promo code. */
function convertPurchase(purchase: Purchase): StoreTransaction | null {
  const isApple = Platform.OS === 'ios';
  const purchaseId = isApple
    ? (purchase as PurchaseIOS).appAccountToken?.toLowerCase()
    : (purchase as PurchaseAndroid).obfuscatedProfileIdAndroid;
  const transactionId = isApple ? purchase.id : purchase.purchaseToken;
  const store = isApple ? 'app_store' : 'google_play';
  return purchaseId && transactionId
    ? { purchaseId, store, transactionId }
    : null;
}

/** On iOS, getAvailablePurchases lists entitlements, which exclude consumables. */
function fetchUnfinishedPurchases(): Promise<Purchase[]> {
  return Platform.OS === 'ios'
    ? getPendingTransactionsIOS()
    : getAvailablePurchases();
}

async function openConnection(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

/** The library reports the outcome of requestPurchase through its listeners. */
function requestPayment(
  productId: string,
  purchaseId: string,
): Promise<PaymentResult> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<PaymentResult>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener(purchase => {
        const transaction = convertPurchase(purchase);
        if (transaction?.purchaseId === purchaseId) {
          resolve(transaction);
        } else if (purchase.productId === productId) {
          reject(new Error(`${productId} has an unfinished transaction`));
        }
      }),
      purchaseErrorListener(({ code, message }) => {
        if (code === ErrorCode.UserCancelled) {
          resolve('cancelled');
        } else if (
          code === ErrorCode.DeferredPayment ||
          code === ErrorCode.Pending
        ) {
          resolve('deferred');
        } else {
          reject(new Error(`Purchase failed with code ${code}: ${message}`));
        }
      }),
    );
    requestPurchase({
      type: 'in-app',
      request: {
        apple: { sku: productId, appAccountToken: purchaseId },
        google: { skus: [productId], obfuscatedProfileId: purchaseId },
      },
    }).catch(reject);
  }).finally(() => subscriptions.forEach(({ remove }) => remove()));
}

export function createBilling(): Billing {
  let connection: Promise<void> | null = null;
  let awaitedPurchaseId: string | null = null;

  const ensureConnection = (): Promise<void> =>
    (connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    }));

  return {
    async getProducts(productIds) {
      await ensureConnection();
      const products = await fetchProducts({
        skus: productIds,
        type: 'in-app',
      });
      return (products ?? []).map(({ id, displayPrice }) => ({
        id,
        displayPrice,
      }));
    },
    async purchase(productId, purchaseId) {
      await ensureConnection();
      awaitedPurchaseId = purchaseId;
      try {
        return await requestPayment(productId, purchaseId);
      } finally {
        awaitedPurchaseId = null;
      }
    },
    async finish({ transactionId }) {
      // The library reads only `id` on iOS and only `purchaseToken` on Android.
      const purchase = { id: transactionId, purchaseToken: transactionId };
      await finishTransaction({
        purchase: purchase as Purchase,
        isConsumable: true,
      });
    },
    async listUnfinished() {
      await ensureConnection();
      const purchases = await fetchUnfinishedPurchases();
      return purchases.flatMap(purchase => convertPurchase(purchase) ?? []);
    },
    subscribe(listener) {
      const subscription = purchaseUpdatedListener(purchase => {
        const transaction = convertPurchase(purchase);
        if (transaction && transaction.purchaseId !== awaitedPurchaseId) {
          listener(transaction);
        }
      });
      return () => subscription.remove();
    },
  };
}
