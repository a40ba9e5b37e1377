import type { StoreTransaction } from '../../platform/billing';
import type { StoreDependencies } from '../../store/types';
import type { ApiError } from './errors';
import { listingsApi } from './listingsApi';
import type { Schemas } from './types';

export type FeaturePurchase = Schemas['FeaturePurchaseDetail'];

export type FeatureProduct = {
  id: Schemas['FeatureProductId'];
  days: number;
  displayPrice: string;
};

/** For display only: the server grants the days of the product that the store confirms. */
const PRODUCTS: Omit<FeatureProduct, 'displayPrice'>[] = [
  { id: 'featured_7_days', days: 7 },
  { id: 'featured_30_days', days: 30 },
];

export const STORE_ERROR: ApiError = {
  status: null,
  code: 'store_unavailable',
  fields: null,
};

async function fetchProducts({
  platform,
}: StoreDependencies): Promise<FeatureProduct[]> {
  const storeProducts = await platform.billing.getProducts(
    PRODUCTS.map(({ id }) => id),
  );
  return PRODUCTS.flatMap(product => {
    const match = storeProducts.find(({ id }) => id === product.id);
    return match ? { ...product, displayPrice: match.displayPrice } : [];
  });
}

type GrantTag =
  'ListingList' | 'FeatureCredit' | { type: 'Listing'; id: string };

function listGrantTags(purchase: FeaturePurchase | undefined): GrantTag[] {
  return purchase?.status === 'verified'
    ? [
        'ListingList',
        'FeatureCredit',
        { type: 'Listing', id: purchase.listingId },
      ]
    : [];
}

export const billingApi = listingsApi
  .enhanceEndpoints({ addTagTypes: ['FeatureCredit'] })
  .injectEndpoints({
    endpoints: build => ({
      listFeatureProducts: build.query<FeatureProduct[], void>({
        async queryFn(_argument, { extra }) {
          const data = await fetchProducts(extra as StoreDependencies).catch(
            () => [],
          );
          return data.length > 0 ? { data } : { error: STORE_ERROR };
        },
      }),
      listFeatureCredits: build.query<Schemas['FeatureCreditList'], void>({
        query: () => ({ url: '/me/feature-credits' }),
        providesTags: ['FeatureCredit'],
      }),
      createFeaturePurchase: build.mutation<
        FeaturePurchase,
        { listingId: string } & Schemas['FeaturePurchaseCreation']
      >({
        query: ({ listingId, ...data }) => ({
          url: `/listings/${listingId}/feature-purchases`,
          method: 'POST',
          data,
        }),
      }),
      submitReceipt: build.mutation<FeaturePurchase, StoreTransaction>({
        query: ({ purchaseId, ...data }) => ({
          url: `/feature-purchases/${purchaseId}/receipt`,
          method: 'POST',
          data: data satisfies Schemas['ReceiptSubmission'],
        }),
        invalidatesTags: listGrantTags,
      }),
      applyFeatureCredit: build.mutation<
        FeaturePurchase,
        { purchaseId: string } & Schemas['CreditApplication']
      >({
        query: ({ purchaseId, ...data }) => ({
          url: `/feature-purchases/${purchaseId}/apply`,
          method: 'POST',
          data,
        }),
        invalidatesTags: listGrantTags,
      }),
    }),
  });

export const { useListFeatureProductsQuery, useListFeatureCreditsQuery } =
  billingApi;
