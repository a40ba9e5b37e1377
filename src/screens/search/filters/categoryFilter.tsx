import type { ReactElement } from 'react';

import { ChipField } from '../../../components/ui/ChipField';
import { createOptions } from '../../../components/ui/option';
import { CATEGORY_LABELS } from '../../../constants/listingLabels';
import type { Filter, FilterSectionProps } from './types';

const OPTIONS = createOptions(CATEGORY_LABELS);

function CategorySection({
  criteria,
  onChange,
}: FilterSectionProps): ReactElement {
  return (
    <ChipField
      label="Category"
      options={OPTIONS}
      value={criteria.category}
      onChange={category => onChange({ category: category ?? undefined })}
    />
  );
}

export const categoryFilter: Filter = {
  parameters: ['category'],
  formatLabel: ({ category }) => category && CATEGORY_LABELS[category],
  Section: CategorySection,
};
