import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Field, type FieldProps, getInputBoxStyle } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    leading?: ReactNode;
    trailing?: ReactNode;
    isMonospaced?: boolean;
  };

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  style,
  leading,
  trailing,
  isMonospaced = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
      style={style}
    >
      <View style={getInputBoxStyle(Boolean(error), isFocused)}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            isMonospaced && tw`font-figure`,
            inputProps.multiline && tw`min-h-30 py-3.5 font-regular`,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
