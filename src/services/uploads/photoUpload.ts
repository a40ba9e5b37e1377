import type { ResizeOptions } from '../../platform/photos';
import type { AppThunk } from '../../store/types';
import { isApiError } from '../api/errors';
import { imagesApi, type ImageUploadRequest } from '../api/imagesApi';
import type { Schemas } from '../api/types';

/** The server stores at most this size. */
const COMPRESSION: ResizeOptions = { maxSize: 1600, quality: 80 };
const RETRY_DELAYS_MS = [1000, 2000, 4000];

export type PhotoUploadOptions = Pick<ImageUploadRequest, 'onProgress'> & {
  /** Any route that takes a `file` part and returns an image. */
  url?: string;
  signal?: AbortSignal;
};

/** Resolves to the URI of a temporary file. Rejects when `uri` is not a readable image. */
export function compressPhoto(uri: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { platform }) =>
    platform.imageResizer.resizeImage(uri, COMPRESSION);
}

function isTransientError(error: unknown): boolean {
  return isApiError(error) && (error.status === null || error.status >= 500);
}

function sendPhoto(
  uri: string,
  { url = '/images', onProgress, signal }: PhotoUploadOptions,
): AppThunk<Promise<Schemas['ImageDetail']>> {
  return async (dispatch, _getState, { platform }) => {
    const body = await platform.photoFiles.createUploadBody(uri);
    if (signal?.aborted) {
      throw new Error(`The upload of ${uri} was aborted`);
    }
    const request = dispatch(
      imagesApi.endpoints.uploadImage.initiate(
        { url, body, onProgress },
        { track: false },
      ),
    );
    signal?.addEventListener('abort', () => request.abort());
    return request.unwrap();
  };
}

/** Uploads a compressed photo. A network or server failure is retried three times; a 4xx is not. */
export function uploadPhoto(
  uri: string,
  options: PhotoUploadOptions = {},
): AppThunk<Promise<Schemas['ImageDetail']>> {
  return async dispatch => {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await dispatch(sendPhoto(uri, options));
      } catch (error) {
        if (!isTransientError(error)) {
          throw error;
        }
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    return dispatch(sendPhoto(uri, options));
  };
}
