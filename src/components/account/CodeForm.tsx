import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendCode, type ResendCodeProps } from './ResendCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { isApiError } from '../../services/api/errors';
import { CodeDescription, type CodeDescriptionProps } from './CodeDescription';
import { StepLayout, type StepLayoutProps } from './StepLayout';

export type CodeFormProps = Pick<StepLayoutProps, 'step' | 'title'> &
  Pick<CodeDescriptionProps, 'destination' | 'onChangeDestination'> &
  ResendCodeProps & { onConfirm: (code: string) => Promise<unknown> };

export function CodeForm({
  step,
  title,
  destination,
  onChangeDestination,
  resendTime,
  onResend,
  onConfirm,
}: CodeFormProps): ReactElement {
  const form = useForm({ defaultValues: { code: '' } });
  const code = useWatch({ control: form.control, name: 'code' });
  const submit = useFormSubmit(form, async values => {
    try {
      await onConfirm(values.code);
    } catch (error) {
      // A refused code makes room for the next one; after any other failure it can be resubmitted.
      if (isApiError(error) && error.fields?.code) {
        form.setValue('code', '');
      }
      throw error;
    }
  });

  return (
    <StepLayout
      step={step}
      title={title}
      description={
        <CodeDescription
          destination={destination}
          onChangeDestination={onChangeDestination}
        />
      }
      formState={form.formState}
      submitLabel="Continue"
      isSubmitDisabled={code.length < CODE_LENGTH}
      onSubmit={submit}
    >
      <CodeField control={form.control} name="code" onComplete={submit} />
      <ResendCode
        resendTime={resendTime}
        onResend={() => onResend().then(() => form.reset())}
      />
    </StepLayout>
  );
}
