import CarFront from 'lucide-react-native/icons/car-front';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { CONDITION_LABELS } from '../../constants/listingLabels';
import { tw } from '../../constants/theme';
import type { ListingFormValues } from '../../store/listingFormValues';
import { Card } from '../ui/Card';
import { ChipField } from '../ui/ChipField';
import { ListRow } from '../ui/ListRow';
import { createOptions } from '../ui/option';
import { SwitchRow } from '../ui/SwitchRow';
import { FitmentSection } from './FitmentSection';
import { ListingField } from './ListingField';
import { ListingTextField } from './ListingTextField';

const CONDITION_OPTIONS = createOptions(CONDITION_LABELS);

function hasPartDetails(values: ListingFormValues): boolean {
  const { condition, brand, partNumber, willShip, isUniversal } = values;
  return (
    values.fitments.length > 0 ||
    [condition, brand, partNumber, willShip, isUniversal].some(Boolean)
  );
}

function PartFields(): ReactElement {
  return (
    <>
      <FitmentSection />
      <ListingField name="condition">
        {field => (
          <ChipField label="Condition" options={CONDITION_OPTIONS} {...field} />
        )}
      </ListingField>
      <View style={tw`flex-row gap-2`}>
        <ListingTextField
          name="brand"
          label="Brand"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.brand.maxLength}
          style={tw`flex-1`}
        />
        <ListingTextField
          name="partNumber"
          label="Part number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={LIMITS.partNumber.maxLength}
          style={tw`flex-1`}
        />
      </View>
      <ListingField name="willShip">
        {({ value, onChange }) => (
          <Card>
            <SwitchRow
              label="Will ship"
              icon={Truck}
              value={value}
              onChange={onChange}
            />
          </Card>
        )}
      </ListingField>
    </>
  );
}

/** All optional, so they take one row until the seller asks for them. */
export function PartSection(): ReactElement | null {
  const { getValues } = useFormContext<ListingFormValues>();
  const category = useWatch<ListingFormValues, 'category'>({
    name: 'category',
  });
  const [isExpanded, setIsExpanded] = useState(() =>
    hasPartDetails(getValues()),
  );
  if (category === null || category === 'vehicles') {
    return null;
  }
  return isExpanded ? (
    <PartFields />
  ) : (
    <Card>
      <ListRow
        label="Add fitment and details"
        icon={CarFront}
        value="Optional"
        variant="action"
        onPress={() => setIsExpanded(true)}
      />
    </Card>
  );
}
