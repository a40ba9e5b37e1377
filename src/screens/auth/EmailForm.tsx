import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField } from '../../components/account/EmailField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  StepLayout,
  type StepLayoutProps,
} from '../../components/account/StepLayout';

export type EmailFormProps = Pick<
  StepLayoutProps,
  'step' | 'title' | 'description' | 'onBack'
> & {
  initialEmail: string;
  onSendCode: (email: string) => Promise<void>;
};

/** Asks for the address to which a code is sent. */
export function EmailForm({
  initialEmail,
  onSendCode,
  ...layoutProps
}: EmailFormProps): ReactElement {
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submit = useFormSubmit(form, ({ email }) => onSendCode(email));

  return (
    <StepLayout
      {...layoutProps}
      formState={form.formState}
      submitLabel="Send code"
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </StepLayout>
  );
}
