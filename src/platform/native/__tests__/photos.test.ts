import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { imageResizer } from '../imageResizer';
import { photoFiles } from '../photoFiles';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

it('returns at most maxCount picked photos', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await photoPicker.pickPhotos(2)).toEqual(['a', 'b']);
});

it('returns no photos when the picker is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhotos(2)).toEqual([]);
});

it('rejects when the picker fails', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(photoPicker.pickPhotos(2)).rejects.toThrow('others');
});

it('resizes to a JPEG without metadata, and never enlarges', async () => {
  const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
  createResizedImage.mockResolvedValue({ uri: 'resized' } as never);

  await imageResizer.resizeImage('original', { maxSize: 1600, quality: 80 });

  expect(createResizedImage).toHaveBeenCalledWith(
    'original',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('moves a saved photo to the document directory', async () => {
  await photoFiles.saveFile('file:///cache/1.jpg', 'a.jpg');

  expect(moveFile).toHaveBeenCalledWith(
    'file:///cache/1.jpg',
    '/documents/photos/a.jpg',
  );
});

it('ignores the deletion of a missing photo', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await photoFiles.deleteFile('a.jpg');

  expect(unlink).not.toHaveBeenCalled();
});
