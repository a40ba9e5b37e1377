import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Place } from '../../services/api/geoApi';
import { ErrorText } from '../ui/ErrorText';
import { PermissionOptionRow } from '../ui/PermissionOptionRow';
import { useDevicePlace } from './useDevicePlace';

export type DevicePlaceRowProps = { onSelect: (place: Place) => void };

export function DevicePlaceRow({
  onSelect,
}: DevicePlaceRowProps): ReactElement {
  const { locate, isLocating, isDenied, error, openSettings } =
    useDevicePlace();

  // A position can arrive after the sheet has closed, and must not replace a typed place.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const selectDevicePlace = async (): Promise<void> => {
    const place = await locate();
    if (place && isMounted.current) {
      onSelect(place);
    }
  };

  return (
    <View style={tw`gap-1 border-b border-border pb-2`}>
      <PermissionOptionRow
        label="Use my location"
        description="Rounded to about 1 km"
        icon={LocateFixed}
        isLoading={isLocating}
        isDenied={isDenied}
        deniedDescription="Location access is off"
        onOpenSettings={openSettings}
        onPress={() => void selectDevicePlace()}
      />
      <ErrorText message={error} />
    </View>
  );
}
