import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { ProfileButton } from '../../components/account/ProfileButton';
import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { OwnerActionsProvider } from '../../components/owner/OwnerActionsProvider';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { MyListingGroups } from './MyListingGroups';

export function MyListingsScreen(): ReactElement {
  const { isVerified } = useCurrentUser();
  return (
    <Screen offlineDetail="Connect to make changes">
      <TabHeader title="My Listings">
        <ProfileButton />
      </TabHeader>
      {isVerified ? (
        <OwnerActionsProvider>
          <MyListingGroups />
        </OwnerActionsProvider>
      ) : (
        <SignUpPrompt
          icon={Tag}
          title="Turn spare parts into cash"
          message="Post for free, then track your views and messages here."
        />
      )}
    </Screen>
  );
}
