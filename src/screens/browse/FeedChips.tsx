import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { createOptions } from '../../components/ui/option';
import { getFilteredVehicle } from '../../components/vehicle/fitFilter';
import { CATEGORY_LABELS } from '../../constants/listingLabels';
import { tw } from '../../constants/theme';
import { formatShortVehicle } from '../../utils/vehicles';
import type { FeedFilters } from './useFeedFilters';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...createOptions(CATEGORY_LABELS),
];

export type FeedChipsProps = { filters: FeedFilters };

export function FeedChips({ filters }: FeedChipsProps): ReactElement {
  const vehicle = getFilteredVehicle(filters.parameters);
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={`Fits my ${vehicle ? formatShortVehicle(vehicle) : 'car'}`}
        leadingIcon={CarFront}
        isSelected={vehicle !== null}
        onPress={filters.toggleFit}
      />
      <View style={tw`my-1.5 w-px bg-border-strong`} />
      {/* The padding keeps the chips' hit slop inside their parent. */}
      <View
        role="radiogroup"
        aria-label="Category"
        style={tw`-my-1.5 flex-row gap-2 py-1.5`}
      >
        {CATEGORY_OPTIONS.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === filters.parameters.category}
            onPress={() => filters.setCategory(option.value)}
          />
        ))}
      </View>
    </ChipRow>
  );
}
