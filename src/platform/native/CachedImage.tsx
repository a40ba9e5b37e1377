import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CachedImageProps } from '../types';

export function CachedImage({
  uri,
  headers,
  resizeMode = 'cover',
  onLoad,
  onError,
}: CachedImageProps): ReactElement {
  return (
    <FastImage
      source={{ uri, headers, cache: 'immutable' }}
      resizeMode={resizeMode}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
