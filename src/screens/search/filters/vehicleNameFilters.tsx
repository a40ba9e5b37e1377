import { TextField } from '../../../components/ui/TextField';
import { LIMITS } from '../../../constants/limits';
import type { Filter } from './types';

function createVehicleNameFilter(
  parameter: 'make' | 'model',
  title: string,
  maxLength: number,
): Filter {
  return {
    parameters: [parameter],
    category: 'vehicles',
    isHalfWidth: true,
    formatLabel: criteria => criteria[parameter]?.trim(),
    Section: ({ criteria, onChange }) => (
      <TextField
        label={title}
        placeholder="Any"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={maxLength}
        returnKeyType="done"
        value={criteria[parameter] ?? ''}
        onChangeText={text => onChange({ [parameter]: text || undefined })}
      />
    ),
  };
}

export const makeFilter = createVehicleNameFilter(
  'make',
  'Make',
  LIMITS.vehicleMake.maxLength,
);

export const modelFilter = createVehicleNameFilter(
  'model',
  'Model',
  LIMITS.vehicleModel.maxLength,
);
