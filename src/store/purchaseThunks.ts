import type { StoreTransaction } from '../platform/billing';
import {
  billingApi,
  type FeaturePurchase,
  STORE_ERROR,
} from '../services/api/billingApi';
import { hasErrorCode } from '../services/api/errors';
import type { Schemas } from '../services/api/types';
import { hasReconnected } from './connectivityListeners';
import { selectUserId, sessionStarted } from './sessionSlice';
import type { AppStartListening, AppThunk } from './types';

export type PurchaseOutcome =
  | { status: 'verified'; purchase: FeaturePurchase }
  | { status: 'cancelled' | 'pending' | 'rejected' }
  | { status: 'failed'; error: unknown };

type PurchaseThunk = AppThunk<Promise<PurchaseOutcome>>;

const { applyFeatureCredit, createFeaturePurchase, submitReceipt } =
  billingApi.endpoints;

/**
 * The App Store sells no product that has an unfinished transaction, so a rejected one is finished.
 * Google Play refunds an unfinished one after three days, which finishing would prevent.
 */
function shouldFinishRejected(
  { store }: StoreTransaction,
  error: unknown,
): boolean {
  return store === 'app_store' && hasErrorCode(error, 'purchase_rejected');
}

/** A transaction that is not finished stays with the store, and is submitted again. */
function completeTransaction(transaction: StoreTransaction): PurchaseThunk {
  return async (dispatch, _getState, { platform }) => {
    const { data, error } = await dispatch(submitReceipt.initiate(transaction));
    const isVerified = data?.status === 'verified';
    if (isVerified || shouldFinishRejected(transaction, error)) {
      await platform.billing.finish(transaction).catch(() => undefined);
    }
    if (isVerified) {
      return { status: 'verified', purchase: data };
    }
    const isRejected =
      hasErrorCode(error, 'purchase_rejected') ||
      hasErrorCode(error, 'validation_failed');
    return { status: isRejected ? 'rejected' : 'pending' };
  };
}

function recoverTransactions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    // A phone without a store account has nothing to recover.
    const transactions = await platform.billing
      .listUnfinished()
      .catch(() => []);
    for (const transaction of transactions) {
      await dispatch(completeTransaction(transaction));
    }
  };
}

export function buyFeature(
  listingId: string,
  productId: Schemas['FeatureProductId'],
): PurchaseThunk {
  return async (dispatch, _getState, { platform }) => {
    const { data: purchase, error } = await dispatch(
      createFeaturePurchase.initiate({ listingId, productId }),
    );
    if (!purchase) {
      return { status: 'failed', error };
    }
    const payment = await platform.billing
      .purchase(productId, purchase.id)
      .catch(() => 'failed' as const);
    switch (payment) {
      case 'failed':
        // A store refuses to sell a product whose last transaction is unfinished.
        await dispatch(recoverTransactions());
        return { status: 'failed', error: STORE_ERROR };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'deferred':
        return { status: 'pending' };
      default:
        return dispatch(completeTransaction(payment));
    }
  };
}

export function applyCredit(
  listingId: string,
  purchaseId: string,
): PurchaseThunk {
  return async dispatch => {
    const { data, error } = await dispatch(
      applyFeatureCredit.initiate({ listingId, purchaseId }),
    );
    return data
      ? { status: 'verified', purchase: data }
      : { status: 'failed', error };
  };
}

/** Completes interrupted and deferred purchases at launch, at sign-in, on reconnection and on arrival. */
export function listenForUnfinishedPurchases(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectUserId(state) !== null &&
      (sessionStarted.match(action) ||
        hasReconnected(action, state, previousState)),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      const unsubscribe = listener.extra.platform.billing.subscribe(
        transaction => void listener.dispatch(completeTransaction(transaction)),
      );
      try {
        void listener.dispatch(recoverTransactions());
        await listener.condition((_, state) => selectUserId(state) === null);
      } finally {
        unsubscribe();
      }
    },
  });
}
