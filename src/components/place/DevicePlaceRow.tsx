import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Place } from '../../services/api/geoApi';
import { ErrorText } from '../ui/ErrorText';
import { OptionRow } from '../ui/OptionRow';
import { Spinner } from '../ui/Spinner';
import { TextButton } from '../ui/TextButton';
import { useDevicePlace } from './useDevicePlace';

export type DevicePlaceRowProps = { onSelect: (place: Place) => void };

export function DevicePlaceRow({
  onSelect,
}: DevicePlaceRowProps): ReactElement {
  const { locate, isLocating, isDenied, error, openSettings } =
    useDevicePlace();

  const selectDevicePlace = async (): Promise<void> => {
    const place = await locate();
    if (place) {
      onSelect(place);
    }
  };

  return (
    <View style={tw`gap-1 border-b border-border pb-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <OptionRow
            label="Use my location"
            description={
              isDenied ? 'Location access is off' : 'Rounded to about 1 km'
            }
            icon={LocateFixed}
            isDisabled={isDenied || isLocating}
            onPress={() => void selectDevicePlace()}
          />
        </View>
        {isLocating && <Spinner />}
        {isDenied && <TextButton label="Settings" onPress={openSettings} />}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
