import type { Schemas } from '../../src/services/api/types';
import { buildPublicUser } from './accounts';
import { buildListing } from './listings';

/** Between the signed-in buyer, user-1, and seller-1. */
export const CONVERSATION_ID = 'listing-1_user-1';

/** An incoming text by default. */
export function buildMessage(
  sequence: number,
  overrides: Partial<Schemas['ChatMessage']> = {},
): Schemas['ChatMessage'] {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: 'seller-1',
    clientId: `client-${sequence}`,
    kind: 'text',
    text: `Message ${sequence}`,
    image: null,
    offer: null,
    createdAt: new Date(Date.now() + sequence).toISOString(),
    ...overrides,
  };
}

export function buildOffer(
  overrides: Partial<Schemas['OfferDetail']> = {},
): Schemas['OfferDetail'] {
  return {
    id: 'offer-1',
    senderId: 'seller-1',
    amountCents: 60_000,
    currency: 'USD',
    askingPriceCents: 68_000,
    status: 'open',
    counteredOfferId: null,
    ...overrides,
  };
}

/** Holds one message, which the user has read. */
export function buildConversation(
  overrides: Partial<Schemas['ConversationDetail']> = {},
): Schemas['ConversationDetail'] {
  const lastMessage = buildMessage(1);
  return {
    id: CONVERSATION_ID,
    listingId: 'listing-1',
    buyerId: 'user-1',
    sellerId: 'seller-1',
    role: 'buyer',
    listing: buildListing({ priceType: 'negotiable' }),
    counterpart: buildPublicUser({ id: 'seller-1', displayName: 'Dani R.' }),
    lastMessage,
    lastMessageAt: lastMessage.createdAt,
    lastSequence: 1,
    unreadCount: 0,
    readSequence: 1,
    counterpartReadSequence: 0,
    latestOffer: null,
    sendRestriction: null,
    canMakeOffer: true,
    canReserve: false,
    isReservedForBuyer: false,
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<Schemas['NotificationItem']> = {},
): Schemas['NotificationItem'] {
  return {
    id: 'notification-1',
    type: 'message',
    title: 'Dani R.',
    body: 'Still for sale?',
    target: { type: 'conversation', id: CONVERSATION_ID },
    eventCount: 1,
    isRead: false,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}
