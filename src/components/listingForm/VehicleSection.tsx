import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { createOptions } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ListingField } from './ListingField';
import { ListingTextField } from './ListingTextField';
import { validateMileage, validateYear } from './validation';

const MILEAGE_UNIT_OPTIONS = createOptions({ mi: 'mi', km: 'km' });

export function VehicleSection(): ReactElement {
  return (
    <>
      <View style={tw`flex-row gap-2`}>
        <ListingTextField
          name="vehicleYear"
          label="Year"
          placeholder="e.g. 1995"
          inputMode="numeric"
          isMonospaced
          validate={validateYear}
          style={tw`flex-2`}
        />
        <ListingTextField
          name="vehicleMake"
          label="Make"
          placeholder="e.g. Nissan"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.vehicleMake.maxLength}
          validate={make => (make.trim() ? undefined : 'Enter the make')}
          style={tw`flex-3`}
        />
      </View>
      <ListingTextField
        name="vehicleModel"
        label="Model"
        placeholder="e.g. Skyline GT-R"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={LIMITS.vehicleModel.maxLength}
        validate={model => (model.trim() ? undefined : 'Enter the model')}
      />
      <ListingTextField
        name="vehicleMileage"
        label="Mileage"
        placeholder="Optional"
        inputMode="numeric"
        isMonospaced
        validate={validateMileage}
        trailing={
          <ListingField name="mileageUnit">
            {({ value, onChange }) => (
              <SegmentedControl
                label="Mileage unit"
                options={MILEAGE_UNIT_OPTIONS}
                value={value}
                onChange={onChange}
                isCompact
              />
            )}
          </ListingField>
        }
      />
    </>
  );
}
