import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';

import { Card } from '../../../components/ui/Card';
import { ChipField } from '../../../components/ui/ChipField';
import type { IconGlyph } from '../../../components/ui/Icon';
import { createOptions } from '../../../components/ui/option';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { TextField } from '../../../components/ui/TextField';
import { LIMITS } from '../../../constants/limits';
import { CONDITION_LABELS } from '../../../constants/listingLabels';
import type { Filter } from './types';

const CONDITION_OPTIONS = createOptions(CONDITION_LABELS);
const QUANTITY_OPTIONS = [
  { value: 2, label: '2 or more' },
  { value: 4, label: '4 or more' },
];

function createTextFilter(
  parameter: 'brand' | 'partNumber',
  title: string,
): Filter {
  return {
    parameters: [parameter],
    excludedCategory: 'vehicles',
    isHalfWidth: true,
    formatLabel: criteria => criteria[parameter]?.trim(),
    Section: ({ criteria, onChange }) => (
      <TextField
        label={title}
        placeholder="Any"
        autoCorrect={false}
        maxLength={LIMITS[parameter].maxLength}
        returnKeyType="done"
        value={criteria[parameter] ?? ''}
        onChangeText={text => onChange({ [parameter]: text || undefined })}
      />
    ),
  };
}

function createSwitchFilter(
  parameter: 'willShip' | 'isPartOut',
  label: string,
  icon: IconGlyph,
): Filter {
  return {
    parameters: [parameter],
    formatLabel: criteria => (criteria[parameter] ? label : null),
    Section: ({ criteria, onChange }) => (
      <Card>
        <SwitchRow
          label={label}
          icon={icon}
          value={criteria[parameter] === true}
          onChange={isOn => onChange({ [parameter]: isOn || undefined })}
        />
      </Card>
    ),
  };
}

export const brandFilter = createTextFilter('brand', 'Brand');
export const partNumberFilter = createTextFilter('partNumber', 'Part number');

export const shippingFilter: Filter = {
  ...createSwitchFilter('willShip', 'Will ship', Truck),
  excludedCategory: 'vehicles',
};

export const partOutFilter: Filter = {
  ...createSwitchFilter('isPartOut', 'Parting out', Wrench),
  category: 'vehicles',
};

export const conditionFilter: Filter = {
  parameters: ['condition'],
  excludedCategory: 'vehicles',
  formatLabel: ({ condition }) => condition && CONDITION_LABELS[condition],
  Section: ({ criteria, onChange }) => (
    <ChipField
      label="Condition"
      options={CONDITION_OPTIONS}
      value={criteria.condition}
      onChange={condition => onChange({ condition: condition ?? undefined })}
    />
  ),
};

export const quantityFilter: Filter = {
  parameters: ['minWheelQuantity'],
  category: 'wheels',
  formatLabel: ({ minWheelQuantity }) =>
    minWheelQuantity ? `${minWheelQuantity}+ wheels` : null,
  Section: ({ criteria, onChange }) => (
    <ChipField
      label="Quantity"
      options={QUANTITY_OPTIONS}
      value={criteria.minWheelQuantity}
      onChange={quantity =>
        onChange({ minWheelQuantity: quantity ?? undefined })
      }
    />
  ),
};
