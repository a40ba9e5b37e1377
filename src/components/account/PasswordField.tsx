import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { tw } from '../../constants/theme';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';

export type PasswordFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  'rules'
> & {
  /** Has the password manager suggest a password instead of filling a saved one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      rules={{ required: isNew ? 'Choose a password' : 'Enter your password' }}
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
          style={tw`-mr-2.5`}
        />
      }
      {...props}
    />
  );
}
