import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label' | 'rules'> & {
    label?: string;
  },
): ReactElement {
  return (
    <FormTextField
      label="E-mail"
      rules={{ required: 'Enter your e-mail address' }}
      placeholder="name@example.com"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
