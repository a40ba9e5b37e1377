import type {
  FeatureProduct,
  FeaturePurchase,
} from '../../services/api/billingApi';
import { applyCredit, buyFeature } from '../../store/purchaseThunks';
import { DAY_MS } from '../../utils/dates';

export type FeatureOption = {
  key: string;
  days: number;
  /** Null for a credit, which is already paid. */
  displayPrice: string | null;
  createAction: (listingId: string) => ReturnType<typeof buyFeature>;
};

/** One credit of each length, then the store's products. */
export function listFeatureOptions(
  credits: FeaturePurchase[],
  products: FeatureProduct[],
): FeatureOption[] {
  const creditsByDays = new Map(credits.map(credit => [credit.days, credit]));
  return [
    ...Array.from(creditsByDays.values(), ({ id, days }) => ({
      key: id,
      days,
      displayPrice: null,
      createAction: (listingId: string) => applyCredit(listingId, id),
    })),
    ...products.map(({ id, days, displayPrice }) => ({
      key: id,
      days,
      displayPrice,
      createAction: (listingId: string) => buyFeature(listingId, id),
    })),
  ];
}

/** Days are added to a period that is still running. */
export function computeFeaturedEnd(
  featuredUntil: string | null,
  days: number,
): number {
  const currentEnd = featuredUntil === null ? 0 : Date.parse(featuredUntil);
  return Math.max(Date.now(), currentEnd) + days * DAY_MS;
}
