import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  type AccountContentProps,
  AccountScreen,
} from '../../components/account/AccountScreen';
import { ProfileFields } from '../../components/account/ProfileFields';
import {
  convertToProfileUpdate,
  createProfileValues,
} from '../../components/account/profileValues';
import { StepLayout } from '../../components/account/StepLayout';
import { UnsavedChangesGuard } from '../../components/layout/UnsavedChangesGuard';
import { useShowToast } from '../../components/ui/Toast';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateMeMutation } from '../../services/api/accountsApi';
import { AvatarEditor } from './AvatarEditor';

function ProfileEditor({ user }: AccountContentProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [updateMe] = useUpdateMeMutation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({ defaultValues: createProfileValues(user) });
  const submit = useFormSubmit(form, async values => {
    await updateMe(convertToProfileUpdate(values)).unwrap();
    showToast({ message: 'Profile saved' });
    setIsSaved(true);
  });

  // Navigating waits for the render that turns the guard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <FormProvider {...form}>
      <StepLayout
        title="Edit profile"
        description="This is how buyers and sellers see you."
        formState={form.formState}
        lastFieldName="businessType"
        submitLabel="Save"
        onSubmit={submit}
      >
        <AvatarEditor user={user} />
        <ProfileFields control={form.control} />
      </StepLayout>
      <UnsavedChangesGuard
        message="Your name and business details stay as they were."
        isSaved={isSaved}
      />
    </FormProvider>
  );
}

export function EditProfileScreen(): ReactElement {
  return <AccountScreen Content={ProfileEditor} />;
}
