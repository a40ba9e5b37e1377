import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { ActionBar } from '../../components/layout/ActionBar';
import { useSheet } from '../../components/ui/useSheet';
import type { MessageHistory } from '../../services/chat/messageHistory';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { ListingHeader } from './ListingHeader';
import { MessageList } from './MessageList';
import { OfferSheet } from './OfferSheet';
import { QuickActions } from './QuickActions';
import { RestrictionNotice } from './RestrictionNotice';
import type { ConversationProps } from './types';
import { useReadMarker } from './useReadMarker';

export type ConversationViewProps = ConversationProps & {
  history: MessageHistory;
  startsWithOffer: boolean;
};

export function ConversationView({
  conversation,
  history,
  startsWithOffer,
}: ConversationViewProps): ReactElement {
  const navigation = useNavigation();
  const offerSheet = useSheet();
  useReadMarker(conversation, history);

  const openRequestedOffer = useEffectEvent(() => {
    navigation.setParams({ startsWithOffer: false });
    if (conversation.canMakeOffer) {
      offerSheet.open();
    }
  });
  useEffect(() => {
    if (startsWithOffer) {
      openRequestedOffer();
    }
  }, [startsWithOffer]);

  return (
    <>
      <ChatHeader conversation={conversation} onMakeOffer={offerSheet.open} />
      <ListingHeader conversation={conversation} />
      <MessageList
        conversation={conversation}
        history={history}
        onCounter={offerSheet.open}
      />
      <ActionBar>
        {conversation.sendRestriction ? (
          <RestrictionNotice
            conversation={conversation}
            restriction={conversation.sendRestriction}
          />
        ) : (
          <>
            <QuickActions
              conversation={conversation}
              onMakeOffer={offerSheet.open}
            />
            <Composer conversationId={conversation.id} />
          </>
        )}
      </ActionBar>
      <OfferSheet sheet={offerSheet} conversation={conversation} />
    </>
  );
}
