import type { ReactElement } from 'react';

import type { FieldProps } from './Field';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import { useSheet } from './useSheet';

export type SelectFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
};

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        onPress={sheet.open}
        {...fieldProps}
      />
      <OptionSheet
        sheet={sheet}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
