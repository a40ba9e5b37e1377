import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle';
import { formatShortVehicle } from '../../utils/vehicles';

export function FitNotice(): ReactElement {
  const vehicle = useSelectedVehicle();
  return (
    <View
      style={tw`min-h-10.5 flex-row items-center gap-2 rounded-input bg-success-tint px-3.5 py-2`}
    >
      <Icon glyph={CircleCheck} size={18} color="success" />
      <Text variant="control" color="success" style={tw`flex-1`}>
        Seller says it fits your {vehicle ? formatShortVehicle(vehicle) : 'car'}
      </Text>
    </View>
  );
}
