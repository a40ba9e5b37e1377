import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ProfileFields } from '../../components/account/ProfileFields';
import {
  convertToProfileUpdate,
  createProfileValues,
} from '../../components/account/profileValues';
import { useShowToast } from '../../components/ui/Toast';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  type CurrentUser,
  useUpdateMeMutation,
} from '../../services/api/accountsApi';
import { StepLayout } from '../../components/account/StepLayout';

export type ProfileStepProps = { user: CurrentUser };

export function ProfileStep({ user }: ProfileStepProps): ReactElement {
  const showToast = useShowToast();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ defaultValues: createProfileValues(user) });
  const submit = useFormSubmit(form, async values => {
    await updateMe(convertToProfileUpdate(values)).unwrap();
    showToast({ message: 'Welcome to Boltyard' });
  });

  return (
    <StepLayout
      step="profile"
      title="Set up your profile"
      description="Last step. Tell buyers and sellers who they’re dealing with."
      formState={form.formState}
      lastFieldName="businessType"
      submitLabel="Finish"
      onSubmit={submit}
    >
      <ProfileFields control={form.control} />
    </StepLayout>
  );
}
