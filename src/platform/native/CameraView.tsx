import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Camera, type CameraApi, CameraType } from 'react-native-camera-kit';

import { tw } from '../../constants/theme';
import type { CameraViewProps } from '../photos';

export function CameraView({ ref, onError }: CameraViewProps): ReactElement {
  const camera = useRef<CameraApi>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!camera.current) {
        throw new Error('capturePhoto requires a mounted Camera');
      }
      return (await camera.current.capture()).uri;
    },
  }));
  return (
    <Camera
      ref={camera}
      cameraType={CameraType.Back}
      flashMode="auto"
      resizeMode="contain"
      onError={onError}
      style={tw`flex-1`}
    />
  );
}
