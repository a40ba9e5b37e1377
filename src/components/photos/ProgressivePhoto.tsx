import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '../ui/Photo';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import type { CachedImageProps } from '../../platform/types';
import type { Schemas } from '../../services/api/types';

export type PhotoUrls = Pick<Schemas['ImageDetail'], 'url' | 'thumbnailUrl'> &
  Pick<CachedImageProps, 'headers'>;

export type ProgressivePhotoProps = Pick<CachedImageProps, 'resizeMode'> & {
  photo: PhotoUrls;
};

/** The thumbnail, which a card has usually cached, shows until the large file covers it. */
export function ProgressivePhoto({
  photo,
  resizeMode,
}: ProgressivePhotoProps): ReactElement {
  const { CachedImage } = usePlatform();
  return (
    <View aria-hidden style={tw`flex-1`}>
      <Photo
        uri={photo.thumbnailUrl}
        headers={photo.headers}
        resizeMode={resizeMode}
        style={tw`absolute inset-0 bg-transparent`}
      />
      <CachedImage
        uri={photo.url}
        headers={photo.headers}
        resizeMode={resizeMode}
      />
    </View>
  );
}
