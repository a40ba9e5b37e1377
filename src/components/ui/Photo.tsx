import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import type { CachedImageProps } from '../../platform/types';
import { Icon } from './Icon';

export type PhotoProps = Pick<CachedImageProps, 'headers' | 'resizeMode'> & {
  uri: string | null;
  style: StyleProp<ViewStyle>;
};

/** An image over a placeholder, with an icon when it is absent or fails to load. */
export function Photo({ uri, style, ...imageProps }: PhotoProps): ReactElement {
  const { CachedImage } = usePlatform();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden bg-surface-elevated`,
        style,
      ]}
    >
      {uri === null || uri === failedUri ? (
        <Icon glyph={ImageOff} color="tertiary" />
      ) : (
        // The key keeps a recycled list row from showing its previous image.
        <CachedImage
          key={uri}
          uri={uri}
          onError={() => setFailedUri(uri)}
          {...imageProps}
        />
      )}
    </View>
  );
}
