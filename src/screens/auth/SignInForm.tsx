import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField } from '../../components/account/EmailField';
import { PasswordField } from '../../components/account/PasswordField';
import { TextButton } from '../../components/ui/TextButton';
import { useShowToast } from '../../components/ui/Toast';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignInMutation } from '../../services/api/accountsApi';
import type { Schemas } from '../../services/api/types';
import { hasErrorCode } from '../../services/api/errors';
import { openSession } from '../../store/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { FormSwitch } from './FormSwitch';
import { StepLayout } from '../../components/account/StepLayout';
import { SuspensionHelp } from './SuspensionHelp';

export type SignInFormProps = {
  initialEmail: string;
  onOpenSignUp: (email: string) => void;
  onOpenPasswordReset: (email: string) => void;
};

export function SignInForm({
  initialEmail,
  onOpenSignUp,
  onOpenPasswordReset,
}: SignInFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [signIn, { error }] = useSignInMutation();
  const form = useForm<Schemas['SignInRequest']>({
    defaultValues: { email: initialEmail, password: '' },
  });
  const submit = useFormSubmit(form, async values => {
    await dispatch(openSession(await signIn(values).unwrap()));
    showToast({ message: 'You’re signed in' });
  });

  return (
    <StepLayout
      title="Welcome back"
      description="Sign in to get to your listings and messages."
      formState={form.formState}
      submitLabel="Sign in"
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        labelAccessory={
          <TextButton
            label="Forgot password?"
            onPress={() => onOpenPasswordReset(form.getValues('email'))}
          />
        }
        onSubmitEditing={submit}
      />
      {hasErrorCode(error, 'account_suspended') ? (
        <SuspensionHelp />
      ) : (
        <FormSwitch
          question="New to Boltyard?"
          label="Sign up"
          onPress={() => onOpenSignUp(form.getValues('email'))}
        />
      )}
    </StepLayout>
  );
}
