import { type ReactElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { Text } from '../../src/components/ui/Text';
import { tw } from '../../src/constants/theme';
import type { CameraViewProps } from '../../src/platform/photos';
import { photoPicker } from './photos';

export function PreviewCamera({ ref }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const [uri] = await photoPicker.pickPhotos(1);
      if (!uri) {
        throw new Error('The file chooser was cancelled');
      }
      return uri;
    },
  }));
  return (
    <View style={tw`flex-1 items-center justify-center bg-surface`}>
      <Text color="secondary">The shutter opens the file chooser</Text>
    </View>
  );
}
