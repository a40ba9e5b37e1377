import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '../../components/ui/Photo';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import type { CachedImageProps } from '../../platform/types';
import type { Schemas } from '../../services/api/types';

export type PhotoUrls = Pick<Schemas['ImageDetail'], 'url' | 'thumbnailUrl'>;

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
        resizeMode={resizeMode}
        style={tw`absolute inset-0 bg-transparent`}
      />
      <CachedImage uri={photo.url} resizeMode={resizeMode} />
    </View>
  );
}
