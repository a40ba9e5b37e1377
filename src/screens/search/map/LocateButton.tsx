import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect } from 'react';

import { centerOnCoordinates } from '../../../components/map/cameraCommands';
import { useViewport } from '../../../components/map/viewport';
import { useDevicePlace } from '../../../components/place/useDevicePlace';
import { IconButton } from '../../../components/ui/IconButton';
import { useShowToast } from '../../../components/ui/Toast';
import { tw } from '../../../constants/theme';

const LOCATED_ZOOM = 10;

export function LocateButton(): ReactElement {
  const viewport = useViewport();
  const showToast = useShowToast();
  const { locate, isLocating, isDenied, error, openSettings } =
    useDevicePlace();
  useEffect(() => {
    if (error) {
      showToast({ message: error, isError: true });
    }
  }, [error, showToast]);

  const centerOnDevice = async (): Promise<void> => {
    const place = await locate();
    if (place) {
      centerOnCoordinates(viewport, place, LOCATED_ZOOM);
    }
  };
  const explainDenial = (): void =>
    showToast({
      message: 'Location is off for Boltyard.',
      isError: true,
      action: { label: 'Settings', onPress: openSettings },
    });

  return (
    <IconButton
      label="Show my location"
      icon={LocateFixed}
      color={isDenied ? 'tertiary' : 'primary'}
      isDisabled={isLocating}
      onPress={isDenied ? explainDenial : () => void centerOnDevice()}
      style={tw`border-border-strong`}
    />
  );
}
