import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { createOptions } from '../../components/ui/option';
import { CATEGORY_LABELS } from '../../constants/listingLabels';
import type { Schemas } from '../../services/api/types';

const OPTIONS = [
  { value: undefined, label: 'All' },
  ...createOptions(CATEGORY_LABELS),
];

export type CategoryChipsProps = {
  /** Undefined stands for all categories. */
  value: Schemas['Category'] | undefined;
  onChange: (value: Schemas['Category'] | undefined) => void;
};

export function CategoryChips({
  value,
  onChange,
}: CategoryChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category">
      <ChipRow>
        {OPTIONS.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
