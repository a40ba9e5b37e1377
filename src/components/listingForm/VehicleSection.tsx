import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { TRANSMISSION_LABELS } from '../../constants/listingLabels';
import { Card } from '../ui/Card';
import { ChipField } from '../ui/ChipField';
import { createOptions } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { ListingField } from './ListingField';
import { ListingTextField } from './ListingTextField';
import { validateMileage } from './validation';
import { VehicleIdentitySection } from './VehicleIdentitySection';

const MILEAGE_UNIT_OPTIONS = createOptions({ mi: 'mi', km: 'km' });
const TRANSMISSION_OPTIONS = createOptions(TRANSMISSION_LABELS);

export function VehicleSection(): ReactElement {
  return (
    <>
      <VehicleIdentitySection />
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
      <ListingField name="transmission">
        {field => (
          <ChipField
            label="Transmission"
            options={TRANSMISSION_OPTIONS}
            {...field}
          />
        )}
      </ListingField>
      <ListingField name="isPartOut">
        {({ value, onChange }) => (
          <Card>
            <SwitchRow
              label="Parting out"
              description="After publishing, list its parts one by one"
              icon={Wrench}
              value={value}
              onChange={onChange}
            />
          </Card>
        )}
      </ListingField>
    </>
  );
}
