import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useShowError } from '../../components/ui/useShowError';
import { tw } from '../../constants/theme';
import {
  type SavedVehicle,
  useSelectSavedVehicleMutation,
} from '../../services/api/vehiclesApi';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { VehicleCard } from './VehicleCard';

const MAX_VEHICLE_COUNT = 10;

export type VehicleListProps = {
  vehicles: SavedVehicle[];
  onAdd: () => void;
  onRemove: (vehicle: SavedVehicle) => void;
};

export function VehicleList({
  vehicles,
  onAdd,
  onRemove,
}: VehicleListProps): ReactElement {
  const showError = useShowError();
  const isOffline = useAppSelector(selectIsOffline);
  const [selectVehicle, selection] = useSelectSavedVehicleMutation();
  const selectedId = selection.isLoading
    ? selection.originalArgs
    : vehicles.find(vehicle => vehicle.isSelected)?.id;
  const isFull = vehicles.length >= MAX_VEHICLE_COUNT;

  const select = async (vehicle: SavedVehicle): Promise<void> => {
    const { error } = await selectVehicle(vehicle.id);
    if (error) {
      showError(error);
    }
  };

  return (
    <>
      <ScrollView contentContainerStyle={tw`gap-3 px-margin pb-6`}>
        <Text color="secondary">
          Choose the car you’re shopping for. We’ll mark the parts that sellers
          say fit it.
        </Text>
        <View role="radiogroup" aria-label="Your cars" style={tw`gap-3`}>
          {vehicles.map(vehicle => (
            <VehicleCard
              key={vehicle.id}
              vehicle={vehicle}
              isSelected={vehicle.id === selectedId}
              isDisabled={isOffline}
              onSelect={() => void select(vehicle)}
              onRemove={() => onRemove(vehicle)}
            />
          ))}
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          label={
            isFull ? `Garage full: ${MAX_VEHICLE_COUNT} cars` : 'Add a car'
          }
          icon={isFull ? undefined : Plus}
          isDisabled={isFull || isOffline}
          onPress={onAdd}
        />
      </ActionBar>
    </>
  );
}
