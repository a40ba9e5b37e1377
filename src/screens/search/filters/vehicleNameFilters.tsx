import { VehiclePicker } from '../../../components/vehicle/VehiclePicker';
import type { Filter } from './types';

export const makeFilter: Filter = {
  parameters: ['make'],
  category: 'vehicles',
  formatLabel: ({ make }) => make?.trim(),
  Section: ({ criteria, onChange }) => (
    <VehiclePicker
      placeholder="Any"
      value={{ make: criteria.make ?? '', model: criteria.model ?? '' }}
      onChange={({ make, model }, years) =>
        onChange({
          make: make || undefined,
          model: model || undefined,
          ...(years && {
            minYear: years.firstYear ?? undefined,
            maxYear: years.lastYear ?? undefined,
          }),
        })
      }
    />
  ),
};

export const modelFilter: Filter = {
  parameters: ['model'],
  category: 'vehicles',
  formatLabel: ({ model }) => model?.trim(),
};
