import { countDaysBetween } from '../../components/chat/chatDates';
import type { Conversation } from '../../services/api/chatApi';
import type { Schemas } from '../../services/api/types';
import type { ChatMessage } from '../../services/chat/messageHistory';
import type { QueuedMessage } from '../../store/messageQueueSlice';
import type { Timestamp } from '../../utils/dates';

/** A message shows its time when none follows it within this interval. */
const GROUP_INTERVAL_MS = 10 * 60_000;

type Offer = Schemas['OfferDetail'];

export type SentItem = {
  type: 'sent';
  message: ChatMessage;
  isOwn: boolean;
  /** The latest known state of the message's offer. */
  offer: Offer | undefined;
  /** What shows under the message. Only the user's latest message has a delivery status. */
  footer: 'read' | 'sent' | 'time' | null;
};

export type QueuedItem = { type: 'queued'; message: QueuedMessage };

export type TimelineItem = (SentItem | QueuedItem) & {
  /** Stays the same when a queued message becomes a sent one. */
  key: string;
  startsDay: boolean;
};

/** A message holds its offer's state at the time of fetching, and any status but `open` is final. */
function collectOffers(messages: ChatMessage[]): Map<string, Offer> {
  const offers = new Map<string, Offer>();
  for (const offer of messages.flatMap(message => message.offer ?? [])) {
    if (offer.status !== 'open' || !offers.has(offer.id)) {
      offers.set(offer.id, offer);
    }
    const countered = offers.get(offer.counteredOfferId ?? '');
    if (countered) {
      offers.set(countered.id, { ...countered, status: 'countered' });
    }
  }
  return offers;
}

function endsGroup(message: ChatMessage, nextTime?: Timestamp): boolean {
  return (
    nextTime === undefined ||
    new Date(nextTime).getTime() - Date.parse(message.createdAt) >
      GROUP_INTERVAL_MS
  );
}

function listSentItems(
  { counterpart, counterpartReadSequence }: Conversation,
  messages: ChatMessage[],
): SentItem[] {
  const offers = collectOffers(messages);
  // Only what a user wrote or offered has a client id.
  const lastOwnMessage = messages
    .filter(message => message.senderId !== counterpart.id && message.clientId)
    .at(-1);
  const getFooter = (
    message: ChatMessage,
    index: number,
  ): SentItem['footer'] => {
    if (message === lastOwnMessage) {
      return message.sequence <= counterpartReadSequence ? 'read' : 'sent';
    }
    return endsGroup(message, messages[index + 1]?.createdAt) ? 'time' : null;
  };
  return messages.map((message, index) => ({
    type: 'sent',
    message,
    isOwn: message.senderId !== counterpart.id,
    offer: offers.get(message.offer?.id ?? ''),
    footer: getFooter(message, index),
  }));
}

function getItemKey(item: SentItem | QueuedItem): string {
  if (item.type === 'queued') {
    return `own-${item.message.clientId}`;
  }
  const { id, clientId } = item.message;
  return item.isOwn && clientId ? `own-${clientId}` : id;
}

/** Oldest first: the server's messages, then the queued ones that it has not stored. */
export function buildTimeline(
  conversation: Conversation,
  messages: ChatMessage[],
  queue: QueuedMessage[],
): TimelineItem[] {
  const sentItems = listSentItems(conversation, messages);
  const sentKeys = new Set(sentItems.map(getItemKey));
  const queuedItems = queue
    .filter(message => message.conversationId === conversation.id)
    .map((message): QueuedItem => ({ type: 'queued', message }))
    .filter(item => !sentKeys.has(getItemKey(item)));
  return [...sentItems, ...queuedItems].map((item, index, items) => {
    const previous = items[index - 1]?.message;
    return {
      ...item,
      key: getItemKey(item),
      startsDay:
        !previous ||
        countDaysBetween(previous.createdAt, item.message.createdAt) > 0,
    };
  });
}
