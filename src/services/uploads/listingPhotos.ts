import { nanoid } from '@reduxjs/toolkit';

import { selectDraftValues } from '../../store/draftSlice';
import {
  type ListingPhoto,
  listLocalPhotoNames,
} from '../../store/listingFormValues';
import {
  photosAdded,
  photosReleased,
  selectUpload,
  selectUploadedImageId,
  type Upload,
  uploadChanged,
} from '../../store/listingUploadsSlice';
import type { AppThunk, RootState } from '../../store/types';
import { compressPhoto } from './photoUpload';

/** Separates these files from those that other features keep in `photoFiles`. */
const FILE_NAME_PREFIX = 'listing-';

const QUEUED: Upload = { status: 'queued' };
const UNREADABLE: Upload = {
  status: 'failed',
  message: 'This photo can’t be read. Remove it and choose another.',
  canRetry: false,
};

function storePhoto(uri: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    try {
      const compressedUri = await dispatch(compressPhoto(uri));
      if (selectUpload(getState(), name)) {
        await platform.photoFiles.saveFile(compressedUri, name);
        dispatch(uploadChanged({ name, upload: QUEUED }));
      }
    } catch {
      dispatch(uploadChanged({ name, upload: UNREADABLE }));
    }
  };
}

/** Returns the photos at once, and compresses, stores and uploads them in the background. */
export function addPhotos(uris: string[]): AppThunk<ListingPhoto[]> {
  return dispatch => {
    const files = uris.map(uri => ({
      uri,
      name: `${FILE_NAME_PREFIX}${nanoid()}.jpg`,
    }));
    const names = files.map(file => file.name);
    // One at a time, since a decoded camera photo takes tens of megabytes.
    const storePhotos = async (): Promise<void> => {
      for (const { uri, name } of files) {
        await dispatch(storePhoto(uri, name));
      }
    };
    dispatch(photosAdded(names));
    void storePhotos();
    return names.map(id => ({ id, url: null }));
  };
}

/** Cancels the uploads and deletes the files. A file that remains is deleted at the next start. */
export function releasePhotos(names: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(photosReleased(names));
    await Promise.allSettled(names.map(platform.photoFiles.deleteFile));
  };
}

function isUntracked(state: RootState, name: string): boolean {
  return !selectUpload(state, name) && !selectUploadedImageId(state, name);
}

/** Queues the draft's photos that are not uploaded yet, and deletes every other listing photo. */
export function reconcilePhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const fileNames = await platform.photoFiles.listNames();
    const draftNames = listLocalPhotoNames(
      selectDraftValues(getState())?.photos ?? [],
    );
    for (const name of draftNames) {
      if (isUntracked(getState(), name)) {
        const upload = fileNames.includes(name) ? QUEUED : UNREADABLE;
        dispatch(photosAdded([name]));
        dispatch(uploadChanged({ name, upload }));
      }
    }
    const unusedNames = fileNames.filter(
      name => name.startsWith(FILE_NAME_PREFIX) && !draftNames.includes(name),
    );
    await dispatch(releasePhotos(unusedNames));
  };
}
