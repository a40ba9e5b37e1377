import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import type { SavedVehicle } from '../../services/api/vehiclesApi';
import { formatVehicle, formatVehicleName } from '../../utils/vehicles';

export type VehicleCardProps = {
  vehicle: SavedVehicle;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  onRemove: () => void;
};

export function VehicleCard({
  vehicle,
  isSelected,
  isDisabled,
  onSelect,
  onRemove,
}: VehicleCardProps): ReactElement {
  return (
    <Card
      style={[
        tw`flex-row items-center pr-2`,
        isSelected && tw`border-success/60`,
      ]}
    >
      <Touchable
        role="radio"
        aria-label={formatVehicle(vehicle)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect()}
        style={tw`flex-1 flex-row items-center gap-3 py-3.5 pl-3.5`}
      >
        <IconCircle icon={CarFront} tone={isSelected ? 'success' : 'accent'} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="heading">{formatVehicleName(vehicle)}</Text>
          <View style={tw`min-h-5.5 flex-row items-center gap-2`}>
            <Text variant="figure" color="secondary">
              {vehicle.year}
            </Text>
            {isSelected && (
              <Badge label="Shopping for" tone="success" icon={Check} />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        label={`Remove ${formatVehicle(vehicle)}`}
        icon={Trash}
        variant="plain"
        color="secondary"
        isDisabled={isDisabled}
        onPress={onRemove}
      />
    </Card>
  );
}
