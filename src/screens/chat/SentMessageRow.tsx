import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeMessage } from '../../components/chat/chatText';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { MessageFooter, type MessageFooterProps, TextBubble } from './Bubble';
import { OfferCard } from './OfferCard';
import { PhotoBubble } from './PhotoBubble';
import type { SentItem } from './timeline';
import type { ConversationProps } from './types';

const BUBBLE_KINDS = ['text', 'photo', 'offer_made'];

const FOOTERS: Record<
  NonNullable<SentItem['footer']>,
  Partial<MessageFooterProps>
> = {
  read: { label: 'Read', icon: CheckCheck, iconColor: 'accent' },
  sent: { label: 'Sent', icon: Check },
  time: {},
};

export type SentMessageRowProps = ConversationProps & {
  item: SentItem;
  onCounter: () => void;
};

export function SentMessageRow({
  item: { message, isOwn, offer, footer },
  conversation,
  onCounter,
}: SentMessageRowProps): ReactElement {
  if (!BUBBLE_KINDS.includes(message.kind)) {
    return (
      <Text variant="secondary" color="secondary" style={tw`py-1 text-center`}>
        {joinParts(
          describeMessage(message, isOwn),
          formatTime(message.createdAt),
        )}
      </Text>
    );
  }
  return (
    <View style={[tw`gap-1.5`, isOwn ? tw`items-end` : tw`items-start`]}>
      {message.image && <PhotoBubble key={message.id} image={message.image} />}
      {message.text ? <TextBubble text={message.text} isOwn={isOwn} /> : null}
      {offer && (
        <OfferCard
          key={offer.id}
          offer={offer}
          isOwn={isOwn}
          conversation={conversation}
          onCounter={onCounter}
        />
      )}
      {footer && (
        <MessageFooter
          {...FOOTERS[footer]}
          label={joinParts(
            FOOTERS[footer].label,
            formatTime(message.createdAt),
          )}
        />
      )}
    </View>
  );
}
