import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';

export function ChatScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Chat" />
    </Screen>
  );
}
