import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '../../components/account/CodeField';
import { PasswordField } from '../../components/account/PasswordField';
import { ResendCode } from '../../components/account/ResendCode';
import type { SentCode } from '../../components/account/sentCode';
import { useShowToast } from '../../components/ui/Toast';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useConfirmPasswordResetMutation } from '../../services/api/accountsApi';
import { hasErrorCode } from '../../services/api/errors';
import { openSession } from '../../store/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { CodeDescription } from '../../components/account/CodeDescription';
import { StepLayout } from '../../components/account/StepLayout';
import { SuspensionHelp } from './SuspensionHelp';

export type NewPasswordFormProps = {
  sentCode: SentCode;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
};

export function NewPasswordForm({
  sentCode,
  onResend,
  onChangeEmail,
}: NewPasswordFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [confirmReset, { error }] = useConfirmPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submit = useFormSubmit(form, async values => {
    const session = await confirmReset({
      email: sentCode.destination,
      ...values,
    }).unwrap();
    await dispatch(openSession(session));
    showToast({ message: 'Password changed. You’re signed in.' });
  });

  return (
    <StepLayout
      title="Choose a new password"
      description={
        <CodeDescription
          prefix="If you have an account, we sent"
          destination={sentCode.destination}
          onChangeDestination={onChangeEmail}
        />
      }
      formState={form.formState}
      submitLabel="Save password"
      onSubmit={submit}
      onBack={onChangeEmail}
    >
      <CodeField
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <ResendCode
        resendTime={sentCode.resendTime}
        onResend={() => onResend().then(() => form.resetField('code'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      {hasErrorCode(error, 'account_suspended') && <SuspensionHelp />}
    </StepLayout>
  );
}
