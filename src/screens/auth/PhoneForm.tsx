import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  PhoneField,
  type PhoneValues,
} from '../../components/account/PhoneField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePlatform } from '../../platform/PlatformContext';
import { convertToE164, createPhoneInput } from '../../utils/phoneNumbers';
import { StepLayout } from '../../components/account/StepLayout';

export type PhoneFormProps = {
  initialPhone: string | null;
  onSendCode: (e164Number: string) => Promise<void>;
  onBack: (() => void) | undefined;
};

export function PhoneForm({
  initialPhone,
  onSendCode,
  onBack,
}: PhoneFormProps): ReactElement {
  const { locale } = usePlatform();
  const form = useForm<PhoneValues>({
    defaultValues: {
      phone: createPhoneInput(initialPhone, locale.countryCode),
    },
  });
  const submit = useFormSubmit(form, ({ phone }) =>
    onSendCode(convertToE164(phone) ?? phone.digits),
  );

  return (
    <StepLayout
      step="phone"
      title="Verify your phone"
      description="Everyone who buys or sells here has a verified number. We’ll text you a code."
      formState={form.formState}
      submitLabel="Send code"
      onSubmit={submit}
      onBack={onBack}
    >
      <PhoneField control={form.control} onSubmit={submit} />
    </StepLayout>
  );
}
