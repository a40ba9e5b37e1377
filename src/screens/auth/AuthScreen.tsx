import { type ReactElement, useEffect, useState } from 'react';
import { AccountPlaceholder } from '../../components/account/AccountPlaceholder';
import type { SentCode } from '../../components/account/sentCode';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { EmailStep } from './EmailStep';
import { GuestForms } from './GuestForms';
import { PhoneStep } from './PhoneStep';
import { ProfileStep } from './ProfileStep';

/** Shows the account's first missing step, so a sign-up resumes anywhere. Closes when none is left. */
export function AuthScreen({
  navigation,
  route,
}: RootScreenProps<'Auth'>): ReactElement {
  const { reason, initialForm = 'signUp' } = route.params ?? {};
  const { user, isGuest, isVerified } = useCurrentUser();
  const [sentEmailCode, setSentEmailCode] = useState<SentCode | null>(null);

  useEffect(() => {
    if (isVerified) {
      navigation.goBack();
    }
  }, [isVerified, navigation]);

  if (isGuest) {
    return (
      <GuestForms
        initialForm={initialForm}
        reason={reason}
        onCodeSent={setSentEmailCode}
      />
    );
  }
  if (!user || isVerified) {
    return (
      <Screen>
        <StackHeader />
        {!user && <AccountPlaceholder />}
      </Screen>
    );
  }
  if (!user.emailVerified) {
    return (
      <EmailStep
        sentCode={sentEmailCode ?? { destination: user.email, resendTime: 0 }}
        onCodeSent={setSentEmailCode}
      />
    );
  }
  if (!user.phoneVerified) {
    return <PhoneStep pendingPhone={user.phone} />;
  }
  return <ProfileStep user={user} />;
}
