import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import {
  convertToFormValues,
  type ListingContent,
} from '../../components/listingForm/conversion';
import { selectUserId } from '../../store/sessionSlice';
import { UnsavedChangesGuard } from '../../components/layout/UnsavedChangesGuard';
import { ListingForm } from '../../components/listingForm/ListingForm';
import { useListingForm } from '../../components/listingForm/useListingForm';
import { useShowToast } from '../../components/ui/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import { useUpdateListingMutation } from '../../services/api/listingsApi';
import type { Schemas } from '../../services/api/types';
import { releasePhotos } from '../../services/uploads/listingPhotos';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { listLocalPhotoNames } from '../../store/listingFormValues';
import { computeChanges } from './listingChanges';

export type EditFormProps = { listing: Schemas['ListingDetail'] };

/** The changes stay in the form while an expired session is renewed. */
export function EditForm({ listing }: EditFormProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { locale } = usePlatform();
  const showToast = useShowToast();
  const [updateListing] = useUpdateListingMutation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useListingForm(convertToFormValues(listing, locale));
  const isSeller = useAppSelector(selectUserId) === listing.sellerId;
  const listingId = listing.id;

  useEffect(
    () => () => {
      const names = listLocalPhotoNames(form.getValues('photos'));
      void dispatch(releasePhotos(names));
    },
    [form, dispatch],
  );

  // Navigating waits for the render that turns the guard off.
  useEffect(() => {
    if (isSaved) {
      navigation.dispatch(StackActions.popTo('ListingDetail', { listingId }));
    }
  }, [isSaved, listingId, navigation]);

  const saveChanges = async (content: ListingContent): Promise<void> => {
    const changes = computeChanges(listing, content, locale);
    await updateListing({ listingId, changes }).unwrap();
    showToast({ message: 'Changes saved' });
    setIsSaved(true);
  };

  return (
    <FormProvider {...form}>
      {isSeller ? (
        <ListingForm
          submitLabel="Save changes"
          offlineLabel="Connect to save"
          onSave={saveChanges}
        />
      ) : (
        <SignUpPrompt
          icon={Pencil}
          title="Sign in to edit"
          message="Only the seller can change a listing."
        />
      )}
      <UnsavedChangesGuard
        message={`“${listing.title}” stays as it was.`}
        isSaved={isSaved}
      />
    </FormProvider>
  );
}
