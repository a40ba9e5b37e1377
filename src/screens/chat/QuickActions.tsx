import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Notice } from '../../components/ui/Notice';
import { tw } from '../../constants/theme';
import { composerChanged, selectComposerText } from '../../store/composerSlice';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsConversationQueued } from '../../store/messageQueueSlice';
import type { ChatMenuProps } from './ChatMenu';
import { ReviewPrompt } from './ReviewPrompt';
import type { ConversationProps } from './types';
import { useReservation } from './useConversationAction';

const SUGGESTED_MESSAGES = [
  'Is this still available?',
  'What condition is it in?',
  'When can I see it?',
];

function ReservationNotice({ conversation }: ConversationProps): ReactElement {
  const { isReservedForBuyer } = conversation;
  const { isPending, setEnabled } = useReservation(conversation);
  const isOffline = useAppSelector(selectIsOffline);
  const label = isReservedForBuyer ? 'Release' : 'Reserve';
  return (
    <Notice
      icon={BookmarkCheck}
      iconColor="success"
      message={
        isReservedForBuyer
          ? 'Reserved for this buyer until you sell or release it.'
          : 'You agreed on a price. Hold it for this buyer?'
      }
      action={{
        label: isOffline ? `Connect to ${label.toLowerCase()}` : label,
        isDisabled: isOffline || isPending,
        onPress: () => setEnabled(!isReservedForBuyer),
      }}
    />
  );
}

/** Above the composer: the buyer's first messages or review, or the seller's reservation. */
export function QuickActions({
  conversation,
  onMakeOffer,
}: ChatMenuProps): ReactElement | null {
  const { id: conversationId, role, lastSequence, canMakeOffer } = conversation;
  const dispatch = useAppDispatch();
  const hasWritten = useAppSelector(
    state =>
      selectComposerText(state, conversationId) !== '' ||
      selectIsConversationQueued(state, conversationId),
  );
  if (role === 'seller') {
    return conversation.canReserve || conversation.isReservedForBuyer ? (
      <ReservationNotice conversation={conversation} />
    ) : null;
  }
  if (conversation.listing.status === 'sold') {
    return <ReviewPrompt listing={conversation.listing} />;
  }
  if (lastSequence > 0 || hasWritten) {
    return null;
  }
  return (
    <View style={tw`-mx-margin -mt-1`}>
      <ChipRow>
        {canMakeOffer && (
          <Chip
            label="Make an offer"
            leadingIcon={HandCoins}
            onPress={onMakeOffer}
          />
        )}
        {SUGGESTED_MESSAGES.map(text => (
          <Chip
            key={text}
            label={text}
            onPress={() => dispatch(composerChanged({ conversationId, text }))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
