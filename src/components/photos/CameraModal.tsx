import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tw } from '../../constants/theme';
import type { CameraHandle } from '../../platform/photos';
import { usePlatform } from '../../platform/PlatformContext';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export type CameraModalProps = {
  onCapture: (uri: string) => void;
  onClose: () => void;
};

/** A full-screen camera that stays open for further shots. */
export function CameraModal({
  onCapture,
  onClose,
}: CameraModalProps): ReactElement {
  const { CameraView } = usePlatform();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [capturedUris, setCapturedUris] = useState<string[]>([]);
  const [isCapturing, setIsCapturing] = useState(false);
  const [error, setError] = useState<string>();

  const capturePhoto = async (): Promise<void> => {
    setIsCapturing(true);
    const uri = await camera.current?.capturePhoto().catch(() => null);
    setIsCapturing(false);
    setError(uri ? undefined : 'The photo wasn’t taken. Try again.');
    if (uri) {
      setCapturedUris(uris => [uri, ...uris]);
      onCapture(uri);
    }
  };

  return (
    <Modal
      aria-label="Camera"
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <View
        style={[
          tw`flex-1 bg-background`,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={tw`flex-row items-center gap-3 px-margin py-3`}>
          <IconButton label="Close camera" icon={X} onPress={onClose} />
          <Text variant="heading" aria-live="polite">
            {capturedUris.length > 0
              ? `${formatCount(capturedUris.length, 'photo')} added`
              : 'Take a photo'}
          </Text>
        </View>
        <CameraView
          ref={camera}
          onError={() => setError('The camera isn’t available right now.')}
        />
        <View style={tw`gap-3 px-margin py-5`}>
          <ErrorText message={error} />
          <View style={tw`flex-row items-center`}>
            <View style={tw`flex-1`}>
              {capturedUris.length > 0 && (
                <Photo
                  uri={capturedUris[0] ?? null}
                  style={tw`size-13 rounded-input`}
                />
              )}
            </View>
            <Touchable
              aria-label="Shutter"
              disabled={isCapturing}
              onPress={() => void capturePhoto()}
              style={tw`size-19 rounded-full border-4 border-primary p-1`}
            >
              <View
                style={tw.style(
                  'flex-1 rounded-full bg-primary',
                  isCapturing && 'opacity-40',
                )}
              />
            </Touchable>
            <View style={tw`flex-1 items-end`}>
              {capturedUris.length > 0 && (
                <Button label="Done" onPress={onClose} />
              )}
            </View>
          </View>
        </View>
      </View>
    </Modal>
  );
}
