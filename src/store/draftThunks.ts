import { releasePhotos } from '../services/uploads/listingPhotos';
import {
  draftCleared,
  draftPrefilled,
  draftSaved,
  selectDraftValues,
} from './draftSlice';
import {
  createEmptyFormValues,
  type ListingFormValues,
  listLocalPhotoNames,
} from './listingFormValues';
import type { AppThunk } from './types';

/** Removes the draft with its local photos. */
export function clearDraft(): AppThunk {
  return (dispatch, getState) => {
    const photos = selectDraftValues(getState())?.photos ?? [];
    dispatch(draftCleared());
    void dispatch(releasePhotos(listLocalPhotoNames(photos)));
  };
}

/** Replaces the draft, so ask first if `selectHasDraft`. An image belongs to one listing, so photos cannot be prefilled. */
export function prefillDraft(
  values: Partial<Omit<ListingFormValues, 'photos'>>,
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const emptyValues = createEmptyFormValues(platform.locale);
    dispatch(clearDraft());
    dispatch(draftSaved({ ...emptyValues, ...values, photos: [] }));
    dispatch(draftPrefilled());
  };
}
