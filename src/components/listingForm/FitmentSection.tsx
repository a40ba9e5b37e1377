import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { LIMITS } from '../../constants/limits';
import { formatVehicleName, formatYearRange } from '../../utils/vehicles';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { useSheet } from '../ui/useSheet';
import { FitmentRow } from '../vehicle/FitmentRow';
import { FieldCounter } from './FieldCounter';
import { FitmentSheet } from './FitmentSheet';
import { type FieldState, ListingField } from './ListingField';

type FitmentListProps = FieldState<'fitments'> & {
  universal: FieldState<'isUniversal'>;
};

/** Universal hides the entries without discarding them. */
function FitmentList({
  value,
  error,
  onChange,
  universal,
}: FitmentListProps): ReactElement {
  const sheet = useSheet();
  const { maxItems } = LIMITS.fitments;
  const fitments = universal.value ? [] : value;
  return (
    <Field
      label="Fits"
      hint="Owners of these cars see “Fits your car” on your listing."
      error={error}
      labelAccessory={
        fitments.length > 0 && (
          <FieldCounter count={fitments.length} maxCount={maxItems} />
        )
      }
    >
      <ListGroup>
        {fitments.map((fitment, index) => (
          <FitmentRow key={index} fitment={fitment}>
            <IconButton
              label={`Remove ${formatVehicleName(fitment)}, ${formatYearRange(fitment)}`}
              icon={X}
              variant="elevated"
              size={28}
              onPress={() => onChange(value.filter(item => item !== fitment))}
            />
          </FitmentRow>
        ))}
        {!universal.value && fitments.length < maxItems && (
          <ListRow
            label="Add a car"
            icon={Plus}
            variant="action"
            onPress={sheet.open}
          />
        )}
        <SwitchRow
          label="Universal"
          icon={Globe}
          value={universal.value}
          onChange={universal.onChange}
        />
      </ListGroup>
      <FitmentSheet
        sheet={sheet}
        onAdd={added => onChange([...value, added])}
      />
    </Field>
  );
}

export function FitmentSection(): ReactElement {
  return (
    <ListingField name="isUniversal">
      {universal => (
        <ListingField name="fitments">
          {field => <FitmentList {...field} universal={universal} />}
        </ListingField>
      )}
    </ListingField>
  );
}
