import { useState } from 'react';

import {
  useListFeatureCreditsQuery,
  useListFeatureProductsQuery,
} from '../../services/api/billingApi';
import { useAppDispatch } from '../../store/hooks';
import type { PurchaseOutcome } from '../../store/purchaseThunks';
import { type FeatureOption, listFeatureOptions } from './featureOptions';

export type FeaturePurchaseState = {
  options: FeatureOption[];
  selectedOption: FeatureOption | undefined;
  selectOption: (option: FeatureOption) => void;
  isLoading: boolean;
  productError: unknown;
  reloadProducts: () => void;
  isSubmitting: boolean;
  outcome: PurchaseOutcome | null;
  submit: (option: FeatureOption) => Promise<void>;
};

export function useFeaturePurchase(listingId: string): FeaturePurchaseState {
  const dispatch = useAppDispatch();
  const products = useListFeatureProductsQuery();
  const credits = useListFeatureCreditsQuery();
  const [selectedKey, setSelectedKey] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  // Waiting for both keeps a seller who has a credit from paying again.
  const isLoading =
    credits.isLoading || (!products.data && products.isFetching);
  const options = isLoading
    ? []
    : listFeatureOptions(credits.data?.items ?? [], products.data ?? []);

  return {
    options,
    selectedOption:
      options.find(({ key }) => key === selectedKey) ?? options[0],
    selectOption: ({ key }) => setSelectedKey(key),
    isLoading,
    productError: isLoading || products.data ? undefined : products.error,
    reloadProducts: () => void products.refetch(),
    isSubmitting,
    outcome,
    async submit(option) {
      setOutcome(null);
      setIsSubmitting(true);
      setOutcome(await dispatch(option.createAction(listingId)));
      setIsSubmitting(false);
    },
  };
}
