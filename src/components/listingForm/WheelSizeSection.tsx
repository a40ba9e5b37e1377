import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { OptionalSelectField } from '../ui/OptionalSelectField';
import { BoltPatternField } from '../wheel/BoltPatternField';
import {
  DIAMETER_OPTIONS,
  OFFSET_INPUT_PROPS,
  WIDTH_OPTIONS,
} from '../wheel/wheelInputs';
import { type FieldState, ListingField } from './ListingField';
import { ListingTextField } from './ListingTextField';
import { validateOffset, validateQuantity } from './validation';

/** Some wheels are drilled for two patterns, so choosing one offers a second. */
function BoltPatternFields({
  value: [first, second],
  error,
  onChange,
}: FieldState<'boltPatterns'>): ReactElement {
  const setPatterns = (...patterns: (string | null | undefined)[]): void =>
    onChange([...new Set(patterns.flatMap(pattern => pattern ?? []))]);
  return (
    <View style={tw`gap-4.5`}>
      <BoltPatternField
        label="Bolt pattern"
        placeholder="Not set"
        value={first}
        error={error}
        onChange={pattern => setPatterns(pattern, second)}
      />
      {first ? (
        <BoltPatternField
          label="Second pattern, if dual-drilled"
          placeholder="None"
          value={second}
          onChange={pattern => setPatterns(first, pattern)}
        />
      ) : null}
    </View>
  );
}

/** Wide enough for 10.5" beside the chevron, so the row wraps on a narrow phone. */
const SIZE_FIELD_STYLE = tw`min-w-26 flex-1`;

export function WheelSizeSection(): ReactElement {
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-x-2 gap-y-4.5`}>
        <ListingField name="wheelDiameter" style={SIZE_FIELD_STYLE}>
          {field => (
            <OptionalSelectField
              label="Diameter"
              options={DIAMETER_OPTIONS}
              {...field}
            />
          )}
        </ListingField>
        <ListingField name="wheelWidth" style={SIZE_FIELD_STYLE}>
          {field => (
            <OptionalSelectField
              label="Width"
              options={WIDTH_OPTIONS}
              {...field}
            />
          )}
        </ListingField>
        <ListingTextField
          {...OFFSET_INPUT_PROPS}
          name="wheelOffset"
          label="Offset"
          placeholder="mm"
          validate={validateOffset}
          style={SIZE_FIELD_STYLE}
        />
      </View>
      <View style={tw`flex-row gap-2`}>
        <ListingField name="boltPatterns" style={tw`flex-2 basis-2`}>
          {field => <BoltPatternFields {...field} />}
        </ListingField>
        <ListingTextField
          name="wheelQuantity"
          label="Quantity"
          placeholder="e.g. 4"
          inputMode="numeric"
          isMonospaced
          validate={validateQuantity}
          style={tw`flex-1`}
        />
      </View>
    </>
  );
}
