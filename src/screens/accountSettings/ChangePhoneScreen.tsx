import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { AccountScreen } from '../../components/account/AccountScreen';
import { CodeForm } from '../../components/account/CodeForm';
import { PasswordField } from '../../components/account/PasswordField';
import { PhoneField } from '../../components/account/PhoneField';
import { StepLayout } from '../../components/account/StepLayout';
import { usePlatform } from '../../platform/PlatformContext';
import { useConfirmPhoneVerificationMutation } from '../../services/api/accountsApi';
import { useRequestPhoneChangeMutation } from '../../services/api/settingsApi';
import {
  convertToE164,
  createPhoneInput,
  formatPhoneNumber,
} from '../../utils/phoneNumbers';
import { useCodeRequest } from './useCodeRequest';
import { useFinishChange } from './useFinishChange';

function ChangePhoneSteps(): ReactElement {
  const { locale } = usePlatform();
  const finishChange = useFinishChange('Phone number changed');
  const [requestChange] = useRequestPhoneChangeMutation();
  const [confirmCode] = useConfirmPhoneVerificationMutation();
  const form = useForm({
    defaultValues: {
      phone: createPhoneInput(null, locale.countryCode),
      password: '',
    },
  });
  const { submit, codeFormProps } = useCodeRequest(
    form,
    ({ phone, password }) =>
      requestChange({
        phone: convertToE164(phone) ?? phone.digits,
        password,
      }).unwrap(),
  );

  if (codeFormProps) {
    return (
      <CodeForm
        {...codeFormProps}
        title="Check your texts"
        destination={formatPhoneNumber(codeFormProps.destination)}
        onConfirm={code => confirmCode({ code }).unwrap().then(finishChange)}
      />
    );
  }
  return (
    <StepLayout
      title="Change phone"
      description="We’ll text a code to your new number. Until you enter it, you keep your current one."
      formState={form.formState}
      submitLabel="Send code"
      onSubmit={submit}
    >
      <FormProvider {...form}>
        <PhoneField onSubmit={() => form.setFocus('password')} />
      </FormProvider>
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        onSubmitEditing={submit}
      />
    </StepLayout>
  );
}

export function ChangePhoneScreen(): ReactElement {
  return <AccountScreen Content={ChangePhoneSteps} />;
}
