import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';

export type ChipFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
};

/** An optional choice. Pressing the selected chip clears it. */
export function ChipField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View style={tw`flex-row flex-wrap gap-x-1.5 gap-y-2.5`}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isSelected={option.value === value}
            onPress={() =>
              onChange(option.value === value ? null : option.value)
            }
          />
        ))}
      </View>
    </Field>
  );
}
