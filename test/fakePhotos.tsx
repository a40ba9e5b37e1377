import { useImperativeHandle } from 'react';

import type { CameraViewProps, PhotoFiles } from '../src/platform/photos';

function FakeCamera({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: () => Promise.resolve('file:///tmp/captured.jpg'),
  }));
  return null;
}

function createMemoryPhotoFiles(): PhotoFiles {
  const names = new Set<string>();
  return {
    saveFile: (_uri, name) => Promise.resolve(void names.add(name)),
    getUri: name => `file:///photos/${name}`,
    listNames: () => Promise.resolve([...names]),
    deleteFile: name => Promise.resolve(void names.delete(name)),
    createUploadBody: () => Promise.resolve(new FormData()),
  };
}

export function createFakePhotoServices() {
  return {
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue(['file:///tmp/picked.jpg']),
    },
    imageResizer: {
      resizeImage: jest.fn().mockResolvedValue('file:///tmp/resized.jpg'),
    },
    photoFiles: createMemoryPhotoFiles(),
    CameraView: FakeCamera,
  };
}
