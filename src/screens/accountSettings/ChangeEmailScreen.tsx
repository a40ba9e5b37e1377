import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  type AccountContentProps,
  AccountScreen,
} from '../../components/account/AccountScreen';
import { CodeForm } from '../../components/account/CodeForm';
import { PasswordField } from '../../components/account/PasswordField';
import { EmailField } from '../../components/account/EmailField';
import { StepLayout } from '../../components/account/StepLayout';
import { useConfirmEmailVerificationMutation } from '../../services/api/accountsApi';
import { useRequestEmailChangeMutation } from '../../services/api/settingsApi';
import { useCodeRequest } from './useCodeRequest';
import { useFinishChange } from './useFinishChange';

function ChangeEmailSteps({ user }: AccountContentProps): ReactElement {
  const finishChange = useFinishChange('E-mail changed');
  const [requestChange] = useRequestEmailChangeMutation();
  const [confirmCode] = useConfirmEmailVerificationMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, codeFormProps } = useCodeRequest(form, values =>
    requestChange(values).unwrap(),
  );

  if (codeFormProps) {
    return (
      <CodeForm
        {...codeFormProps}
        title="Check your e-mail"
        onConfirm={code => confirmCode({ code }).unwrap().then(finishChange)}
      />
    );
  }
  return (
    <StepLayout
      title="Change e-mail"
      description={`We’ll send a code to your new address. Until you enter it, you keep ${user.email}.`}
      formState={form.formState}
      submitLabel="Send code"
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        label="New e-mail"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        onSubmitEditing={submit}
      />
    </StepLayout>
  );
}

export function ChangeEmailScreen(): ReactElement {
  return <AccountScreen Content={ChangeEmailSteps} />;
}
