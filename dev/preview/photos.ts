import type {
  ImageResizer,
  PhotoFiles,
  PhotoPicker,
} from '../../src/platform/photos';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const photoPicker: PhotoPicker = {
  pickPhotos: maxCount =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = maxCount > 1;
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const files = Array.from(input.files ?? []).slice(0, maxCount);
        resolve(files.map(file => URL.createObjectURL(file)));
      };
      input.click();
    }),
};

export const imageResizer: ImageResizer = {
  async resizeImage(uri, { maxSize, quality }) {
    const image = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(image.width * scale),
      Math.ceil(image.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(
      await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      }),
    );
  },
};

// The origin's private file system holds the photos. getUri is synchronous, so they are opened at start.
const directory = await navigator.storage.getDirectory();
const urisByName = new Map<string, string>();
for await (const handle of directory.values()) {
  if (handle instanceof FileSystemFileHandle) {
    urisByName.set(handle.name, URL.createObjectURL(await handle.getFile()));
  }
}

export const photoFiles: PhotoFiles = {
  async saveFile(temporaryUri, name) {
    const handle = await directory.getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(await fetchBlob(temporaryUri));
    await stream.close();
    urisByName.set(name, temporaryUri);
  },
  getUri: name => urisByName.get(name) ?? '',
  listNames: () => Promise.resolve([...urisByName.keys()]),
  async deleteFile(name) {
    if (urisByName.delete(name)) {
      await directory.removeEntry(name);
    }
  },
  async createUploadBody(uri) {
    const body = new FormData();
    body.append('file', await fetchBlob(uri), 'photo.jpg');
    return body;
  },
};
