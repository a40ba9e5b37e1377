import type { ReactElement } from 'react';

import { createOptions } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TextField } from '../../../components/ui/TextField';
import { LIMITS } from '../../../constants/limits';
import { usePlatform } from '../../../platform/PlatformContext';
import { getDefaultMileageUnit } from '../../../utils/mileage';
import { formatNumber } from '../../../utils/text';
import { formatRange } from './ranges';
import type { Filter, FilterSectionProps } from './types';
import { parseBoundedNumber, useNumberInput } from './useNumberInput';

const UNIT_OPTIONS = createOptions({ km: 'km', mi: 'mi' });

function MileageSection({
  criteria,
  onChange,
}: FilterSectionProps): ReactElement {
  const { countryCode } = usePlatform().locale;
  const mileageUnit =
    criteria.mileageUnit ?? getDefaultMileageUnit(countryCode);
  const input = useNumberInput({
    value: criteria.maxMileage,
    parseText: text => parseBoundedNumber(text, LIMITS.vehicleMileage),
    onChange: maxMileage => onChange({ maxMileage, mileageUnit }),
  });
  return (
    <TextField
      {...input}
      isMonospaced
      label="Max mileage"
      placeholder="Any"
      inputMode="numeric"
      trailing={
        <SegmentedControl
          isCompact
          label="Mileage unit"
          options={UNIT_OPTIONS}
          value={mileageUnit}
          onChange={unit => onChange({ mileageUnit: unit })}
        />
      }
    />
  );
}

export const mileageFilter: Filter = {
  parameters: ['maxMileage', 'mileageUnit'],
  category: 'vehicles',
  formatLabel: ({ maxMileage, mileageUnit }) =>
    formatRange(
      null,
      maxMileage,
      mileage => `${formatNumber(mileage)} ${mileageUnit}`,
    ),
  Section: MileageSection,
};
