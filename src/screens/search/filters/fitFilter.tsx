import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';

import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import {
  buildFitParameters,
  getFilteredVehicle,
} from '../../../components/vehicle/fitFilter';
import { useSelectedVehicle } from '../../../hooks/useSelectedVehicle';
import { formatShortVehicle } from '../../../utils/vehicles';
import type { Filter, FilterSectionProps } from './types';

function FitSection({
  criteria,
  onChange,
  onLeave,
}: FilterSectionProps): ReactElement {
  const navigation = useNavigation();
  const selectedVehicle = useSelectedVehicle();
  const filteredVehicle = getFilteredVehicle(criteria);
  const vehicle = filteredVehicle ?? selectedVehicle;
  const openGarage = (): void =>
    navigation.navigate('Garage', { closesAfterAdding: true });
  return (
    <Card>
      <SwitchRow
        label={`Fits my ${vehicle ? formatShortVehicle(vehicle) : 'car'}`}
        description={vehicle ? undefined : 'Add your car first'}
        icon={CarFront}
        iconColor="success"
        value={filteredVehicle !== null}
        onChange={isOn =>
          vehicle
            ? onChange(buildFitParameters(isOn ? vehicle : null))
            : onLeave(openGarage)
        }
      />
    </Card>
  );
}

export const fitFilter: Filter = {
  parameters: ['fitsModel', 'fitsMake', 'fitsYear'],
  excludedCategory: 'vehicles',
  formatLabel: criteria => {
    const vehicle = getFilteredVehicle(criteria);
    return vehicle && `Fits ${formatShortVehicle(vehicle)}`;
  },
  Section: FitSection,
};
