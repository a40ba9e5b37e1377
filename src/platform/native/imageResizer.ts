import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../photos';

const ROTATION_DEGREES = 0;
const OUTPUT_PATH = null;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(uri, { maxSize, quality }) {
    const image = await NativeImageResizer.createResizedImage(
      uri,
      maxSize,
      maxSize,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_PATH,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return image.uri;
  },
};
