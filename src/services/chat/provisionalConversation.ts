import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/types';
import type { Conversation } from '../api/chatApi';
import { listingsApi } from '../api/listingsApi';
import type { Schemas } from '../api/types';
import { parseConversationId } from './conversationId';
import { type ConversationSummary, selectInboxRow } from './inboxCache';
import type { MessageHistory } from './messageHistory';

type Listing = Schemas['ListingDetail'];

function selectCachedListing(
  state: RootState,
  conversationId: string,
): Listing | undefined {
  const { listingId } = parseConversationId(conversationId);
  return listingsApi.endpoints.getListing.select(listingId)(state as never)
    .data;
}

function buildEmptySummary(id: string, listing: Listing): ConversationSummary {
  return {
    id,
    ...parseConversationId(id),
    sellerId: listing.sellerId,
    role: 'buyer',
    listing,
    counterpart: listing.seller,
    lastMessage: null,
    lastMessageAt: null,
    lastSequence: 0,
    unreadCount: 0,
    readSequence: 0,
    counterpartReadSequence: 0,
  };
}

function convertToConversation(summary: ConversationSummary): Conversation {
  const { lastSequence, listing } = summary;
  return {
    ...summary,
    latestOffer: null,
    // The server checks the restrictions when a queued message is sent.
    sendRestriction: null,
    canMakeOffer: lastSequence === 0 && listing.priceType === 'negotiable',
    canReserve: false,
    isReservedForBuyer: false,
  };
}

/** What the cached Inbox row, or else the cached listing, says of a conversation that cannot be fetched. */
export const selectProvisionalConversation = createSelector(
  [
    selectInboxRow,
    selectCachedListing,
    (state: RootState) => state.session.userId,
    (_state: RootState, id: string) => id,
  ],
  (row, listing, userId, id): Conversation | undefined => {
    if (row) {
      return convertToConversation(row);
    }
    const isBuyer = parseConversationId(id).buyerId === userId;
    return listing && isBuyer
      ? convertToConversation(buildEmptySummary(id, listing))
      : undefined;
  },
);

export function buildProvisionalHistory({
  lastMessage,
}: Conversation): MessageHistory {
  return {
    messages: lastMessage ? [lastMessage] : [],
    firstSequence: lastMessage?.sequence ?? 1,
  };
}
