import type { ReactElement } from 'react';

import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import type { SelectFieldProps } from './SelectField';
import { useSheet } from './useSheet';

export type OptionalSelectFieldProps<Value> = Omit<
  SelectFieldProps<Value>,
  'onChange'
> & { onChange: (value: Value | null) => void };

/** A SelectField whose first option, labelled like its placeholder, clears the value. */
export function OptionalSelectField<Value>({
  options,
  value = null,
  onChange,
  placeholder = 'Not set',
  ...fieldProps
}: OptionalSelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        onPress={sheet.open}
        {...fieldProps}
      />
      <OptionSheet<Value | null>
        sheet={sheet}
        title={fieldProps.label}
        options={[{ value: null, label: placeholder }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
