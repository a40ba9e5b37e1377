import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as s from 'superstruct';

import { privateDataCleared } from './sessionSlice';

/** Both records are keyed by the name of a photo's local file. */
export const storedListingUploadsSchema = s.object({
  imageIds: s.record(s.string(), s.string()),
});

export type UploadFailure = { message: string; canRetry: boolean };

export type Upload =
  | { status: 'compressing' | 'queued' }
  | { status: 'uploading'; progress: number }
  | ({ status: 'failed' } & UploadFailure);

type ListingUploadsState = s.Infer<typeof storedListingUploadsSchema> & {
  /** A finished upload moves from here to `imageIds`. */
  unfinished: Record<string, Upload | undefined>;
};

const initialState: ListingUploadsState = { imageIds: {}, unfinished: {} };

export const listingUploadsSlice = createSlice({
  name: 'listingUploads',
  initialState,
  reducers: {
    photosAdded(state, { payload: names }: PayloadAction<string[]>) {
      for (const name of names) {
        state.unfinished[name] = { status: 'compressing' };
      }
    },
    uploadsQueued(state, { payload: names }: PayloadAction<string[]>) {
      for (const name of names) {
        delete state.imageIds[name];
        state.unfinished[name] = { status: 'queued' };
      }
    },
    /** Has no effect on a photo that was removed in the meantime. */
    uploadChanged(
      state,
      { payload }: PayloadAction<{ name: string; upload: Upload }>,
    ) {
      if (state.unfinished[payload.name]) {
        state.unfinished[payload.name] = payload.upload;
      }
    },
    uploadFinished(
      state,
      { payload }: PayloadAction<{ name: string; imageId: string }>,
    ) {
      if (state.unfinished[payload.name]) {
        delete state.unfinished[payload.name];
        state.imageIds[payload.name] = payload.imageId;
      }
    },
    photosReleased(state, { payload: names }: PayloadAction<string[]>) {
      for (const name of names) {
        delete state.imageIds[name];
        delete state.unfinished[name];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectUpload: (state, name: string) => state.unfinished[name],
    selectUploadedImageId: (state, name: string): string | undefined =>
      state.imageIds[name],
    selectUploadNames: (state, status: Upload['status']) =>
      Object.keys(state.unfinished).filter(
        name => state.unfinished[name]?.status === status,
      ),
  },
});

export const {
  photosAdded,
  uploadsQueued,
  uploadChanged,
  uploadFinished,
  photosReleased,
} = listingUploadsSlice.actions;
export const { selectUpload, selectUploadedImageId, selectUploadNames } =
  listingUploadsSlice.selectors;
