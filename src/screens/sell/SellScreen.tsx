import Tag from 'lucide-react-native/icons/tag';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectIsOffline } from '../../store/connectivitySlice';
import { selectDraftRevision } from '../../store/draftSlice';
import { useAppSelector } from '../../store/hooks';
import { DraftForm } from './DraftForm';
import { DraftStatus } from './DraftStatus';

function SellPrompt(): ReactElement {
  return useAppSelector(selectIsOffline) ? (
    <EmptyState
      icon={WifiOff}
      title="Connect to post"
      message="Signing up and posting need a connection."
    />
  ) : (
    <SignUpPrompt
      icon={Tag}
      title="Sell parts and cars for free"
      message="Every seller has a verified e-mail and phone, so buyers know you’re real."
    />
  );
}

export function SellScreen(): ReactElement {
  const { isVerified } = useCurrentUser();
  const draftRevision = useAppSelector(selectDraftRevision);
  return (
    <Screen offlineDetail={isVerified ? 'Your draft is kept' : undefined}>
      <TabHeader title="Sell">{isVerified && <DraftStatus />}</TabHeader>
      {isVerified ? <DraftForm key={draftRevision} /> : <SellPrompt />}
    </Screen>
  );
}
