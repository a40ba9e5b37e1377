import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AccountPlaceholder } from '../../components/account/AccountPlaceholder';
import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { ListGroup } from '../../components/ui/ListGroup';
import { tw } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { IdentityCard, UnfinishedSignUpCard } from './IdentityCard';
import { LegalGroup } from './LegalGroup';
import { ShortcutGroup } from './ShortcutGroup';
import { SignOutRow } from './SignOutRow';

function ProfileContent(): ReactElement {
  const { user, isVerified } = useCurrentUser();
  const bottomInset = useBottomInset();

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
      {!user && <AccountPlaceholder />}
      <View style={tw`gap-3 px-margin`}>
        {user &&
          (isVerified ? (
            <IdentityCard user={user} />
          ) : (
            <UnfinishedSignUpCard user={user} />
          ))}
        <ShortcutGroup />
        <LegalGroup />
        <ListGroup title="Account">
          <SignOutRow />
        </ListGroup>
      </View>
    </ScrollView>
  );
}

export function ProfileScreen(): ReactElement {
  const { isGuest } = useCurrentUser();

  return (
    <Screen>
      <StackHeader title="Profile" />
      {isGuest ? (
        <SignUpPrompt
          icon={UserRound}
          title="You’re signed out"
          message="An account lets you post for free, message sellers and write reviews."
        />
      ) : (
        <ProfileContent />
      )}
    </Screen>
  );
}
