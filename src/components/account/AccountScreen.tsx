import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType, ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { CurrentUser } from '../../services/api/accountsApi';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { AccountPlaceholder } from './AccountPlaceholder';
import { SignUpPrompt } from './SignUpPrompt';

export type AccountContentProps = { user: CurrentUser };

export type AccountScreenProps = {
  Content: ComponentType<AccountContentProps>;
};

/** Shows `Content` once the account has loaded, and a prompt if the session ends meanwhile. */
export function AccountScreen({ Content }: AccountScreenProps): ReactElement {
  const { user, isGuest } = useCurrentUser();

  if (user) {
    return <Content user={user} />;
  }
  return (
    <Screen>
      <StackHeader />
      {isGuest ? (
        <SignUpPrompt
          icon={UserRound}
          title="You’re signed out"
          message="Sign in to manage your account."
        />
      ) : (
        <AccountPlaceholder />
      )}
    </Screen>
  );
}
