import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PhotoFiles } from '../photos';

/** The system purges the cache directory, but not this one. */
const DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(name: string): string {
  return `${DIRECTORY}/${name}`;
}

export const photoFiles: PhotoFiles = {
  async saveFile(temporaryUri, name) {
    await mkdir(DIRECTORY);
    await moveFile(temporaryUri, getPath(name));
  },
  getUri: name => `file://${getPath(name)}`,
  listNames: async () => ((await exists(DIRECTORY)) ? readdir(DIRECTORY) : []),
  async deleteFile(name) {
    if (await exists(getPath(name))) {
      await unlink(getPath(name));
    }
  },
  createUploadBody(uri) {
    const body = new FormData();
    // React Native streams the file at `uri`. The standard FormData type lacks this form.
    const part = { uri, name: 'photo.jpg', type: 'image/jpeg' };
    const file = part as unknown as Blob;
    body.append('file', file);
    return Promise.resolve(body);
  },
};
