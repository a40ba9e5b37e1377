import type { Store } from '@reduxjs/toolkit';

import { selectIsOffline } from '../../store/connectivitySlice';
import {
  type ListingPhoto,
  listLocalPhotoNames,
} from '../../store/listingFormValues';
import {
  selectUpload,
  selectUploadedImageId,
  uploadsQueued,
} from '../../store/listingUploadsSlice';
import { selectToken } from '../../store/sessionSlice';
import type { RootState } from '../../store/types';
import { isApiError } from '../api/errors';

export class UploadsIncompleteError extends Error {
  constructor() {
    super('At least one photo has no image id');
  }
}

/** The fraction of `photos` that has reached the server, from 0 to 1. */
export function selectUploadProgress(
  state: RootState,
  photos: ListingPhoto[],
): number {
  const fractions = photos.map(({ id }) => {
    const upload = selectUpload(state, id);
    if (!upload) {
      return 1;
    }
    return upload.status === 'uploading' ? upload.progress : 0;
  });
  return fractions.reduce((sum, value) => sum + value, 0) / photos.length;
}

function isWaitOver(state: RootState, photos: ListingPhoto[]): boolean {
  const uploads = photos.flatMap(({ id }) => selectUpload(state, id) ?? []);
  return (
    uploads.length === 0 ||
    uploads.some(upload => upload.status === 'failed') ||
    selectIsOffline(state) ||
    selectToken(state) === null
  );
}

function waitUntil(
  store: Store<RootState>,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (): void => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

async function waitForImageIds(
  store: Store<RootState>,
  photos: ListingPhoto[],
): Promise<string[]> {
  await waitUntil(store, state => isWaitOver(state, photos));
  return photos.map(({ id, url }) => {
    const imageId = url ? id : selectUploadedImageId(store.getState(), id);
    if (imageId === undefined) {
      throw new UploadsIncompleteError();
    }
    return imageId;
  });
}

function listExpiredPhotoNames(
  state: RootState,
  photos: ListingPhoto[],
  error: unknown,
): string[] {
  const isMissing = isApiError(error) && error.code === 'images_missing';
  const missingIds = Object.keys((isMissing && error.fields) || {});
  return listLocalPhotoNames(photos).filter(name =>
    missingIds.includes(selectUploadedImageId(state, name) ?? ''),
  );
}

/** Calls `submit` once all photos are uploaded. Images that expired on the server are uploaded again, once. */
export async function submitWithPhotos<Result>(
  store: Store<RootState>,
  photos: ListingPhoto[],
  submit: (imageIds: string[]) => Promise<Result>,
): Promise<Result> {
  try {
    return await submit(await waitForImageIds(store, photos));
  } catch (error) {
    const expiredNames = listExpiredPhotoNames(store.getState(), photos, error);
    if (expiredNames.length === 0) {
      throw error;
    }
    store.dispatch(uploadsQueued(expiredNames));
    return submit(await waitForImageIds(store, photos));
  }
}
