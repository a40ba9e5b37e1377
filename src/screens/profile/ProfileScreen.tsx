import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AccountPlaceholder } from '../../components/account/AccountPlaceholder';
import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { tw } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AccountGroup } from './AccountGroup';
import { IdentityCard, UnfinishedSignUpCard } from './IdentityCard';
import { LegalGroup } from './LegalGroup';
import { NotificationGroup } from './NotificationGroup';
import { ShortcutGroup } from './ShortcutGroup';
import { SignOutRow } from './SignOutRow';

function ProfileContent(): ReactElement {
  const navigation = useNavigation();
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
        {user && isVerified && (
          <>
            <NotificationGroup />
            <AccountGroup user={user} />
          </>
        )}
        <LegalGroup />
        <ListGroup>
          <SignOutRow />
          <ListRow
            label="Delete account"
            icon={Trash}
            variant="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </View>
    </ScrollView>
  );
}

export function ProfileScreen(): ReactElement {
  const { isGuest } = useCurrentUser();

  return (
    <Screen offlineDetail="Connect to change settings">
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
