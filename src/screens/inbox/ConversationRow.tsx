import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getPublicName } from '../../components/account/publicName';
import { formatActivityTime } from '../../components/chat/chatDates';
import {
  describeMessage,
  getAvailabilityLabel,
} from '../../components/chat/chatText';
import { Avatar } from '../../components/ui/Avatar';
import { CountBadge } from '../../components/ui/CountBadge';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { type ColorName, tw } from '../../constants/theme';
import type { ConversationSummary } from '../../services/chat/inboxCache';
import { selectIsTyping } from '../../store/chatSlice';
import { useAppSelector } from '../../store/hooks';
import { selectHasFailedMessage } from '../../store/messageQueueSlice';
import { joinParts } from '../../utils/text';

export type ConversationRowProps = { conversation: ConversationSummary };

function usePreview({
  id,
  lastMessage,
  counterpart,
  unreadCount,
}: ConversationSummary): { text: string; color: ColorName } {
  const isTyping = useAppSelector(state => selectIsTyping(state, id));
  const hasFailure = useAppSelector(state => selectHasFailedMessage(state, id));
  if (isTyping) {
    return { text: 'typing…', color: 'accent' };
  }
  if (hasFailure && unreadCount === 0) {
    return { text: 'Message not sent', color: 'danger' };
  }
  return {
    text: lastMessage
      ? describeMessage(lastMessage, lastMessage.senderId !== counterpart.id)
      : 'Waiting to send',
    color: unreadCount > 0 ? 'primary' : 'secondary',
  };
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps): ReactElement {
  const { id, listing, counterpart, unreadCount, lastMessageAt } = conversation;
  const navigation = useNavigation();
  const preview = usePreview(conversation);
  const name = getPublicName(counterpart);
  const subject = joinParts(getAvailabilityLabel(listing), listing.title);
  const time = lastMessageAt && formatActivityTime(lastMessageAt);
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && `${unreadCount} unread`;
  return (
    <Touchable
      role="link"
      aria-label={joinParts(name, unreadLabel, subject, preview.text, time)}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      style={tw`mx-margin flex-row items-center gap-3.5 border-b border-border py-3`}
    >
      <View>
        <Photo uri={listing.thumbnailUrl} style={tw`size-15 rounded-input`} />
        <View
          style={tw`absolute -bottom-1.5 -right-1.5 rounded-full bg-background p-0.5`}
        >
          <Avatar name={name} uri={counterpart.avatarUrl} size={24} />
        </View>
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="cardTitle" numberOfLines={1} style={tw`flex-1`}>
            {name}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'tertiary'}>
            {time}
          </Text>
        </View>
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {subject}
        </Text>
        <View style={tw`flex-row items-center gap-2`}>
          <Text
            color={preview.color}
            numberOfLines={1}
            style={[tw`flex-1 text-[14px]`, isUnread && tw`font-title`]}
          >
            {preview.text}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
});
