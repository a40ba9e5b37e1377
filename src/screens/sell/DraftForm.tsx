import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useStore } from 'react-redux';

import type { ListingContent } from '../../components/listingForm/conversion';
import { ListingForm } from '../../components/listingForm/ListingForm';
import { useListingForm } from '../../components/listingForm/useListingForm';
import { useShowToast } from '../../components/ui/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import { useCreateListingMutation } from '../../services/api/listingsApi';
import {
  draftSaved,
  selectDraftKey,
  selectDraftRevision,
  selectDraftValues,
} from '../../store/draftSlice';
import { clearDraft } from '../../store/draftThunks';
import { useAppDispatch } from '../../store/hooks';
import { createEmptyFormValues } from '../../store/listingFormValues';
import type { RootState } from '../../store/types';
import { SharingNote } from './SharingNote';

/** Reads the draft without subscribing to it, so that saving a keystroke re-renders nothing. */
export function DraftForm(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { locale } = usePlatform();
  const showToast = useShowToast();
  const [createListing] = useCreateListingMutation();
  const form = useListingForm(
    selectDraftValues(store.getState()) ?? createEmptyFormValues(locale),
  );

  useEffect(() => {
    const revision = selectDraftRevision(store.getState());
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // A form that is about to unmount must not restore the draft that was just cleared.
        if (name && revision === selectDraftRevision(store.getState())) {
          store.dispatch(draftSaved(values));
        }
      },
    });
  }, [form, store]);

  const publishListing = async (content: ListingContent): Promise<void> => {
    const idempotencyKey = selectDraftKey(store.getState());
    const { id } = await createListing({ ...content, idempotencyKey }).unwrap();
    navigation.navigate('ListingDetail', { listingId: id });
    showToast({ message: 'Your listing is live' });
    dispatch(clearDraft());
  };

  return (
    <FormProvider {...form}>
      <ListingForm
        submitLabel="Publish for free"
        offlineLabel="Connect to post"
        footer={<SharingNote />}
        onSave={publishListing}
      />
    </FormProvider>
  );
}
