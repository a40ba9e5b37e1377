import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';

export function NotificationsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Notifications" />
    </Screen>
  );
}
