import { selectIsOffline } from '../../store/connectivitySlice';
import {
  selectUpload,
  selectUploadNames,
  type Upload,
  uploadChanged,
  uploadFinished,
  uploadsQueued,
} from '../../store/listingUploadsSlice';
import {
  privateDataCleared,
  selectToken,
  sessionStarted,
} from '../../store/sessionSlice';
import type { AppStartListening, AppThunk, RootState } from '../../store/types';
import { getErrorMessage, isApiError } from '../api/errors';
import { reconcilePhotos } from './listingPhotos';
import { uploadPhoto } from './photoUpload';

/** More would share a slow link until all of them time out. */
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
/** The server refuses the file itself, so sending it again cannot succeed. */
const REJECTED_FILE_STATUSES: (number | null)[] = [400, 413, 415, 422];

function selectNextUploadName(state: RootState): string | undefined {
  const canStart =
    selectToken(state) !== null &&
    !selectIsOffline(state) &&
    selectUploadNames(state, 'uploading').length < MAX_CONCURRENT_UPLOAD_COUNT;
  return canStart ? selectUploadNames(state, 'queued')[0] : undefined;
}

function convertToFailedUpload(error: unknown): Upload {
  const isRejected =
    isApiError(error) && REJECTED_FILE_STATUSES.includes(error.status);
  return {
    status: 'failed',
    message: isRejected
      ? getErrorMessage(error)
      : `Not uploaded. ${getErrorMessage(error)}`,
    canRetry: !isRejected,
  };
}

function runUpload(name: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const setProgress = (progress: number): void => {
      dispatch(
        uploadChanged({ name, upload: { status: 'uploading', progress } }),
      );
    };
    // axios throttles progress events, so the last one can follow a failure.
    const onProgress = (progress: number): void => {
      if (selectUpload(getState(), name)?.status === 'uploading') {
        setProgress(progress);
      }
    };
    setProgress(0);
    try {
      const uri = platform.photoFiles.getUri(name);
      const image = await dispatch(uploadPhoto(uri, { signal, onProgress }));
      dispatch(uploadFinished({ name, imageId: image.id }));
    } catch (error) {
      dispatch(uploadChanged({ name, upload: convertToFailedUpload(error) }));
    }
  };
}

function retryFailedUploads(): AppThunk {
  return (dispatch, getState) => {
    const names = selectUploadNames(getState(), 'failed').filter(name => {
      const upload = selectUpload(getState(), name);
      return upload?.status === 'failed' && upload.canRetry;
    });
    dispatch(uploadsQueued(names));
  };
}

/** Uploads queued listing photos, and resumes after a restart, a sign-in or a reconnect. */
export function listenForListingUploads(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (_action, state) => selectNextUploadName(state) !== undefined,
    effect: async (_action, listener) => {
      const name = selectNextUploadName(listener.getState());
      if (name !== undefined) {
        // Returning aborts the signal, which cancels the upload of a removed photo.
        await Promise.race([
          listener.dispatch(runUpload(name, listener.signal)),
          listener.condition(
            (_nextAction, state) => !selectUpload(state, name),
          ),
        ]);
      }
    },
  });
  // Not on hasReconnected: a failing upload itself marks the server unreachable, and would loop.
  startListening({
    predicate: (action, { connectivity }, previousState) =>
      sessionStarted.match(action) ||
      (connectivity.isNetworkConnected &&
        !previousState.connectivity.isNetworkConnected),
    effect: (_action, { dispatch }) => dispatch(retryFailedUploads()),
  });
  // Only for the first session: at a later sign-in, an open Edit form can hold photos.
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, listener) => {
      listener.unsubscribe();
      return listener.dispatch(reconcilePhotos());
    },
  });

  startListening({
    actionCreator: privateDataCleared,
    effect: (_action, { dispatch }) => dispatch(reconcilePhotos()),
  });
}
