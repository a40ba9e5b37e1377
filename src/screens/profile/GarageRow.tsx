import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle';
import { formatShortVehicle } from '../../utils/vehicles';

export function GarageRow(): ReactElement {
  const navigation = useNavigation();
  const vehicle = useSelectedVehicle();
  return (
    <ListRow
      label="My Garage"
      icon={CarFront}
      value={vehicle ? formatShortVehicle(vehicle) : undefined}
      onPress={() => navigation.navigate('Garage')}
    />
  );
}
