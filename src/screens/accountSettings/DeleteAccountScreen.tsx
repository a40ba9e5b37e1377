import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AccountScreen } from '../../components/account/AccountScreen';
import { PasswordField } from '../../components/account/PasswordField';
import { StepLayout } from '../../components/account/StepLayout';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import { tw } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDeleteMeMutation } from '../../services/api/settingsApi';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';

const CONSEQUENCES = [
  {
    icon: UserRound,
    text: 'Your name, photo, e-mail, phone number and everything you saved are erased.',
  },
  {
    icon: Tag,
    text: 'Your listings are deleted, and any featured time or credit is lost.',
  },
  {
    icon: MessageCircle,
    text: 'Your reviews and the messages you sent stay, under “Deleted user”.',
  },
];

function ConsequenceList(): ReactElement {
  return (
    <Card style={tw`gap-3.5 p-4`}>
      {CONSEQUENCES.map(({ icon, text }) => (
        <View key={text} style={tw`flex-row items-center gap-3`}>
          <Icon glyph={icon} color="danger" />
          <Text variant="secondary" style={tw`flex-1`}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function DeleteAccountForm(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [deleteMe] = useDeleteMeMutation();
  const form = useForm({ defaultValues: { password: '' } });
  const submit = useFormSubmit(form, async values => {
    await deleteMe(values).unwrap();
    navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true });
    await dispatch(endSession());
    showToast({ message: 'Your account is deleted' });
  });

  return (
    <StepLayout
      title="Delete your account?"
      description="This can’t be undone."
      formState={form.formState}
      submitLabel="Delete my account"
      submitVariant="danger"
      onSubmit={submit}
    >
      <ConsequenceList />
      {/* The return key only closes the keyboard, so that deleting takes a deliberate tap. */}
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        returnKeyType="done"
      />
    </StepLayout>
  );
}

export function DeleteAccountScreen(): ReactElement {
  return <AccountScreen Content={DeleteAccountForm} />;
}
