import type { ReactElement } from 'react';

import { ProfileButton } from '../../components/account/ProfileButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function InboxScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Inbox">
        <ProfileButton />
      </TabHeader>
    </Screen>
  );
}
