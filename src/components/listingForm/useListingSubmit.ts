import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { usePlatform } from '../../platform/PlatformContext';
import { getErrorMessage, isApiError } from '../../services/api/errors';
import {
  submitWithPhotos,
  UploadsIncompleteError,
} from '../../services/uploads/submitWithPhotos';
import type { ListingFormValues } from '../../store/listingFormValues';
import type { RootState } from '../../store/types';
import { convertToContent, type ListingContent } from './conversion';
import type { ListingFieldName } from './ListingField';

/** The request fields whose errors appear at a form field of another name. */
const FORM_FIELD_NAMES: Record<string, ListingFieldName | undefined> = {
  imageIds: 'photos',
  priceCents: 'price',
  currency: 'price',
  mileageUnit: 'vehicleMileage',
  donorListingId: 'donor',
  tags: 'tagInput',
  placeName: 'place',
  lat: 'place',
  lng: 'place',
};

type ListingSubmitOptions = {
  save: (content: ListingContent) => Promise<void>;
  isFieldShown: (name: string) => boolean;
  scrollToFields: (names: string[]) => Promise<void>;
};

type ListingSubmit = {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
};

function listFieldErrors(error: unknown): [ListingFieldName, string][] {
  const fields = (isApiError(error) && error.fields) || {};
  return Object.entries(fields).map(([name, message]) => [
    FORM_FIELD_NAMES[name] ?? (name as ListingFieldName),
    message,
  ]);
}

/** Validates, waits for the uploads and saves. */
export function useListingSubmit({
  save,
  isFieldShown,
  scrollToFields,
}: ListingSubmitOptions): ListingSubmit {
  const form = useFormContext<ListingFormValues>();
  const store = useStore<RootState>();
  const { locale } = usePlatform();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<string>();

  const showFailure = (cause: unknown): void => {
    if (cause instanceof UploadsIncompleteError) {
      setError('Some photos aren’t uploaded yet.');
      void scrollToFields(['photos']);
      return;
    }
    const errors = listFieldErrors(cause).filter(([name]) =>
      isFieldShown(name),
    );
    errors.forEach(([name, message]) => form.setError(name, { message }));
    setError(errors.length === 0 ? getErrorMessage(cause) : undefined);
    void scrollToFields(errors.map(([name]) => name));
  };

  const saveValues = async (values: ListingFormValues): Promise<void> => {
    setIsSubmitting(true);
    await submitWithPhotos(store, values.photos, imageIds =>
      save(convertToContent(values, imageIds, locale)),
    ).catch(showFailure);
    setIsSubmitting(false);
  };

  const submit = (): void => {
    Keyboard.dismiss();
    setError(undefined);
    void form.handleSubmit(
      saveValues,
      errors => void scrollToFields(Object.keys(errors)),
    )();
  };

  return { submit, isSubmitting, error };
}
