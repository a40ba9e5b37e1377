import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../photos';

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    // The document picker of older Android versions ignores selectionLimit.
    return assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  },
};
