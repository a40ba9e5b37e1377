import { type ReactElement, useState } from 'react';
import {
  createSentCode,
  type SentCode,
} from '../../components/account/sentCode';
import { useRequestPasswordResetMutation } from '../../services/api/accountsApi';
import { EmailForm } from './EmailForm';
import { NewPasswordForm } from './NewPasswordForm';

export type PasswordResetProps = { initialEmail: string; onBack: () => void };

export function PasswordReset({
  initialEmail,
  onBack,
}: PasswordResetProps): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [requestCode] = useRequestPasswordResetMutation();

  const sendCode = async (email: string): Promise<void> => {
    setSentCode(createSentCode(await requestCode({ email }).unwrap()));
    setIsEditing(false);
  };

  if (sentCode === null || isEditing) {
    return (
      <EmailForm
        title="Reset your password"
        description="Enter your account’s e-mail and we’ll send you a code."
        initialEmail={sentCode?.destination ?? initialEmail}
        onSendCode={sendCode}
        onBack={onBack}
      />
    );
  }
  return (
    <NewPasswordForm
      sentCode={sentCode}
      onResend={() => sendCode(sentCode.destination)}
      onChangeEmail={() => setIsEditing(true)}
    />
  );
}
