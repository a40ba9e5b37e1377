import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CATEGORY_LABELS } from '../../constants/listingLabels';
import type { ListingFormValues } from '../../store/listingFormValues';
import { createOptions } from '../ui/option';
import { SelectField } from '../ui/SelectField';
import { DonorSection } from './DonorSection';
import { ListingField } from './ListingField';
import { VehicleSection } from './VehicleSection';
import { WheelSection } from './WheelSection';
import { WheelSizeSection } from './WheelSizeSection';

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);

export function CategorySection(): ReactElement {
  const category = useWatch<ListingFormValues, 'category'>({
    name: 'category',
  });
  return (
    <>
      <ListingField
        name="category"
        validate={value => (value ? undefined : 'Choose a category')}
      >
        {field => (
          <SelectField label="Category" options={CATEGORY_OPTIONS} {...field} />
        )}
      </ListingField>
      {category === 'wheels' && <WheelSection />}
      {category === 'wheels' && <WheelSizeSection />}
      {category === 'vehicles' ? <VehicleSection /> : <DonorSection />}
    </>
  );
}
