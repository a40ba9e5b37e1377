import type { ReactElement } from 'react';

import { WHEEL_PIECES_LABELS } from '../../constants/listingLabels';
import { Field } from '../ui/Field';
import { createOptions } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ListingField } from './ListingField';

const CONSTRUCTION_OPTIONS = createOptions(WHEEL_PIECES_LABELS);

export function WheelSection(): ReactElement {
  return (
    <ListingField
      name="wheelPieces"
      validate={value =>
        value ? undefined : 'Choose how the wheels are built'
      }
    >
      {({ error, ...field }) => (
        <Field label="Construction" error={error}>
          <SegmentedControl
            label="Construction"
            options={CONSTRUCTION_OPTIONS}
            hasError={Boolean(error)}
            {...field}
          />
        </Field>
      )}
    </ListingField>
  );
}
