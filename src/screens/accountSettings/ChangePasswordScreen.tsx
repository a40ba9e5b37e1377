import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountScreen } from '../../components/account/AccountScreen';
import { PasswordField } from '../../components/account/PasswordField';
import { StepLayout } from '../../components/account/StepLayout';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useChangePasswordMutation } from '../../services/api/settingsApi';
import { useFinishChange } from './useFinishChange';

function ChangePasswordForm(): ReactElement {
  const finishChange = useFinishChange('Password changed');
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const submit = useFormSubmit(form, values =>
    changePassword(values).unwrap().then(finishChange),
  );

  return (
    <StepLayout
      title="Change password"
      description="You stay signed in here, and are signed out on every other device."
      formState={form.formState}
      submitLabel="Save password"
      onSubmit={submit}
    >
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        hint="Forgot it? Sign out, then reset it by e-mail."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submit}
      />
    </StepLayout>
  );
}

export function ChangePasswordScreen(): ReactElement {
  return <AccountScreen Content={ChangePasswordForm} />;
}
