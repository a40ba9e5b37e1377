import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { CodeFormProps } from '../../components/account/CodeForm';
import {
  createSentCode,
  type SentCode,
} from '../../components/account/sentCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { Schemas } from '../../services/api/types';

export type CodeRequest = {
  submit: () => void;
  /** Null while the form that asks for the destination is shown. */
  codeFormProps: Omit<CodeFormProps, 'title' | 'onConfirm'> | null;
};

/** A resend repeats the form's values, since the server checks the password each time. */
export function useCodeRequest<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  requestCode: (values: Values) => Promise<Schemas['CodeSentResponse']>,
): CodeRequest {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  const sendCode = async (values: Values): Promise<void> =>
    setSentCode(createSentCode(await requestCode(values)));

  return {
    submit: useFormSubmit(form, sendCode),
    codeFormProps: sentCode && {
      ...sentCode,
      onResend: () => sendCode(form.getValues()),
      onChangeDestination: () => setSentCode(null),
    },
  };
}
