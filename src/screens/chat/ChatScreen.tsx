import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { formatConversationId } from '../../services/chat/conversationId';
import { ConversationLoader } from './ConversationLoader';

export function ChatScreen({
  route: { params },
}: RootScreenProps<'Chat'>): ReactElement {
  const { user, isVerified } = useCurrentUser();
  if (!user || !isVerified) {
    return (
      <Screen>
        <StackHeader title="Chat" />
        <SignUpPrompt
          icon={MessageCircle}
          title="Sign in to chat"
          message="Your conversations are private, so they need your account."
        />
      </Screen>
    );
  }
  const conversationId =
    'conversationId' in params
      ? params.conversationId
      : formatConversationId({ listingId: params.listingId, buyerId: user.id });
  return (
    <Screen offlineDetail="Messages will send later">
      <ConversationLoader
        key={conversationId}
        conversationId={conversationId}
        startsWithOffer={params.startsWithOffer ?? false}
      />
    </Screen>
  );
}
