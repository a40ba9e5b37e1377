import { type ReactElement, useState } from 'react';
import {
  createSentCode,
  type SentCode,
} from '../../components/account/sentCode';
import {
  useConfirmEmailVerificationMutation,
  useRequestEmailVerificationMutation,
} from '../../services/api/accountsApi';
import { CodeForm } from '../../components/account/CodeForm';
import { EmailForm } from './EmailForm';

export type EmailStepProps = {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
};

export function EmailStep({
  sentCode,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [requestCode] = useRequestEmailVerificationMutation();
  const [confirmCode] = useConfirmEmailVerificationMutation();

  const sendCode = async (email?: string): Promise<void> => {
    onCodeSent(createSentCode(await requestCode({ email }).unwrap()));
    setIsEditing(false);
  };

  if (isEditing) {
    return (
      <EmailForm
        step="email"
        title="Change your e-mail"
        description="We’ll send a new code to this address."
        initialEmail={sentCode.destination}
        onSendCode={sendCode}
        onBack={() => setIsEditing(false)}
      />
    );
  }
  return (
    <CodeForm
      step="email"
      title="Check your e-mail"
      {...sentCode}
      onChangeDestination={() => setIsEditing(true)}
      onResend={() => sendCode()}
      onConfirm={code => confirmCode({ code }).unwrap()}
    />
  );
}
