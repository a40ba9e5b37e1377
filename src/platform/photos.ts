import type { Ref } from 'react';

/** The URIs that the picker, the camera and the resizer return name temporary files. */
export type PhotoPicker = {
  /** Needs no permission. Resolves to no URIs when the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
};

export type CameraHandle = { capturePhoto: () => Promise<string> };

/** The viewfinder fills its parent, and requires the camera permission. */
export type CameraViewProps = { ref: Ref<CameraHandle>; onError: () => void };

export type ResizeOptions = {
  /** The longer side, in pixels. A smaller image keeps its size. */
  maxSize: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
};

export type ImageResizer = {
  /** Resolves to the URI of an upright JPEG without metadata. */
  resizeImage: (uri: string, options: ResizeOptions) => Promise<string>;
};

/** Photos that outlast a restart. Store a file's name: on iOS its URI changes with each app update. */
export type PhotoFiles = {
  saveFile: (temporaryUri: string, name: string) => Promise<void>;
  getUri: (name: string) => string;
  listNames: () => Promise<string[]>;
  /** A missing file is no error. */
  deleteFile: (name: string) => Promise<void>;
  /** A multipart body with the JPEG at `uri` as its `file` part. */
  createUploadBody: (uri: string) => Promise<FormData>;
};
