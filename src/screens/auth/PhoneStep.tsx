import { type ReactElement, useState } from 'react';
import {
  createSentCode,
  type SentCode,
} from '../../components/account/sentCode';
import {
  useConfirmPhoneVerificationMutation,
  useRequestPhoneVerificationMutation,
} from '../../services/api/accountsApi';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { CodeForm } from '../../components/account/CodeForm';
import { PhoneForm } from './PhoneForm';

export type PhoneStepProps = {
  /** The number to which an interrupted sign-up sent a code. */
  pendingPhone: string | null;
};

export function PhoneStep({ pendingPhone }: PhoneStepProps): ReactElement {
  const [latestSentCode, setLatestSentCode] = useState<SentCode | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [requestCode] = useRequestPhoneVerificationMutation();
  const [confirmCode] = useConfirmPhoneVerificationMutation();
  const phone = latestSentCode?.destination ?? pendingPhone;

  const sendCode = async (e164Number: string): Promise<void> => {
    setLatestSentCode(
      createSentCode(await requestCode({ phone: e164Number }).unwrap()),
    );
    setIsEditing(false);
  };

  if (phone === null || isEditing) {
    return (
      <PhoneForm
        initialPhone={phone}
        onSendCode={sendCode}
        onBack={isEditing ? () => setIsEditing(false) : undefined}
      />
    );
  }
  return (
    <CodeForm
      step="phone"
      title="Check your texts"
      destination={formatPhoneNumber(phone)}
      resendTime={latestSentCode?.resendTime ?? 0}
      onChangeDestination={() => setIsEditing(true)}
      onResend={() => sendCode(phone)}
      onConfirm={code => confirmCode({ code }).unwrap()}
    />
  );
}
