import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { createOptions } from '../../../components/ui/option';
import { CATEGORY_LABELS } from '../../../constants/listingLabels';
import { tw } from '../../../constants/theme';
import type { Filter, FilterSectionProps } from './types';

const OPTIONS = createOptions(CATEGORY_LABELS);

function CategorySection({
  criteria,
  onChange,
}: FilterSectionProps): ReactElement {
  return (
    <Field label="Category">
      <View style={tw`flex-row flex-wrap gap-x-1.5 gap-y-2.5`}>
        {OPTIONS.map(({ value, label }) => {
          const isSelected = value === criteria.category;
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() =>
                onChange({ category: isSelected ? undefined : value })
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

export const categoryFilter: Filter = {
  parameters: ['category'],
  formatLabel: ({ category }) => category && CATEGORY_LABELS[category],
  Section: CategorySection,
};
