import { api } from './api';
import type { Schemas } from './types';

/** A compressed photo of 600 KB takes about 100 seconds at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export type ImageUploadRequest = {
  url: string;
  body: FormData;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
};

export const imagesApi = api.injectEndpoints({
  endpoints: build => ({
    uploadImage: build.mutation<Schemas['ImageDetail'], ImageUploadRequest>({
      query: ({ url, body, onProgress }) => ({
        url,
        method: 'POST',
        data: body,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      }),
    }),
  }),
});
