import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ListingFormValues } from '../../store/listingFormValues';

/** Pass the result to a FormProvider around ListingForm. Later `initialValues` are ignored. */
export function useListingForm(
  initialValues: ListingFormValues,
): UseFormReturn<ListingFormValues> {
  // ListingForm scrolls to the first error itself.
  return useForm({ defaultValues: initialValues, shouldFocusError: false });
}
