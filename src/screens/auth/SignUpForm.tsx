import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField } from '../../components/account/EmailField';
import { PasswordField } from '../../components/account/PasswordField';
import {
  createSentCode,
  type SentCode,
} from '../../components/account/sentCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignUpMutation } from '../../services/api/accountsApi';
import type { Schemas } from '../../services/api/types';
import { openSession } from '../../store/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { FormSwitch } from './FormSwitch';
import { StepLayout } from '../../components/account/StepLayout';
import { TermsField } from './TermsField';

export type SignUpFormProps = {
  reason: string | undefined;
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
  onOpenSignIn: (email: string) => void;
};

export function SignUpForm({
  reason = 'Post for free, message sellers and write reviews.',
  initialEmail,
  onCodeSent,
  onOpenSignIn,
}: SignUpFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useForm<Schemas['SignUpRequest']>({
    defaultValues: { email: initialEmail, password: '', acceptedTerms: false },
  });
  const submit = useFormSubmit(form, async values => {
    const { resendAfterSeconds, ...session } = await signUp(values).unwrap();
    onCodeSent(
      createSentCode({ destination: session.user.email, resendAfterSeconds }),
    );
    await dispatch(openSession(session));
  });

  return (
    <StepLayout
      step="credentials"
      title="Create your account"
      description={reason}
      formState={form.formState}
      lastFieldName="acceptedTerms"
      submitLabel="Create account"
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
        isNew
        returnKeyType="done"
      />
      <TermsField control={form.control} />
      <FormSwitch
        question="Already have an account?"
        label="Sign in"
        onPress={() => onOpenSignIn(form.getValues('email'))}
      />
    </StepLayout>
  );
}
