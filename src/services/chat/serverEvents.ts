import { nanoid } from '@reduxjs/toolkit';

import {
  typingEnded,
  typingExpired,
  typingStarted,
} from '../../store/chatSlice';
import { messageDequeued } from '../../store/messageQueueSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import { chatApi, selectMessageHistory } from '../api/chatApi';
import { listingsApi } from '../api/listingsApi';
import { applyLiveUpdate } from '../api/liveQueries';
import type { Schemas } from '../api/types';
import { markCachedNotificationsRead } from '../notifications/notificationCache';
import {
  fetchMissedMessages,
  refreshConversation,
  refreshInboxUnreadCount,
} from './synchronization';
import { parseConversationId } from './conversationId';
import {
  type ConversationSummary,
  selectInboxRow,
  updateConversation,
} from './inboxCache';
import { type ChatMessage, hasGap, mergeMessages } from './messageHistory';

/** Longer than the interval at which a typing user announces it. */
const TYPING_TIMEOUT_MS = 5000;
const SUMMARY_ENDPOINT_NAMES = ['getConversation', 'listConversations'];

function addToHistory(message: ChatMessage): AppThunk<Promise<void>> {
  const id = message.conversationId;
  return async (dispatch, getState) => {
    await dispatch(
      applyLiveUpdate(
        ['getMessageHistory'],
        chatApi.util.updateQueryData('getMessageHistory', id, history =>
          mergeMessages(history, [message]),
        ),
      ),
    );
    const history = selectMessageHistory(getState(), id);
    if (history && hasGap(history)) {
      await dispatch(fetchMissedMessages(id));
    }
  };
}

function getMessageChanges(
  conversation: ConversationSummary,
  message: ChatMessage,
): Partial<ConversationSummary> {
  if (message.sequence <= conversation.lastSequence) {
    return {};
  }
  const isIncoming = message.senderId === conversation.counterpart.id;
  return {
    lastMessage: message,
    lastMessageAt: message.createdAt,
    lastSequence: message.sequence,
    unreadCount: conversation.unreadCount + Number(isIncoming),
  };
}

/** Only a text or photo that follows a cached row's last message needs no request. */
function addToSummary(message: ChatMessage): AppThunk<Promise<void>> {
  const { conversationId, kind, sequence } = message;
  return async (dispatch, getState) => {
    const row = selectInboxRow(getState(), conversationId);
    const isWritten = kind === 'text' || kind === 'photo';
    if (!row || !isWritten || sequence > row.lastSequence + 1) {
      void dispatch(refreshConversation(conversationId));
    }
    if (kind === 'listing_reserved' || kind === 'listing_released') {
      const { listingId } = parseConversationId(conversationId);
      dispatch(
        listingsApi.util.invalidateTags([
          { type: 'Listing', id: listingId },
          'ListingList',
        ]),
      );
    }
    await dispatch(
      applyLiveUpdate(
        SUMMARY_ENDPOINT_NAMES,
        updateConversation(conversationId, conversation =>
          getMessageChanges(conversation, message),
        ),
      ),
    );
  };
}

/** Idempotent, since a sender gets its message both as an event and as an acknowledgement. */
export function receiveMessage(
  message: ChatMessage,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const updates = [
      dispatch(addToHistory(message)),
      dispatch(addToSummary(message)),
    ];
    if (message.senderId !== selectUserId(getState())) {
      dispatch(typingEnded(message.conversationId));
      updates.push(dispatch(refreshInboxUnreadCount()));
    } else if (message.clientId !== null) {
      dispatch(messageDequeued(message.clientId));
    }
    return Promise.all(updates);
  };
}

function getReadChanges(
  conversation: ConversationSummary,
  { userId, sequence }: Schemas['ConversationReadEvent'],
): Partial<ConversationSummary> {
  const { counterpartReadSequence, readSequence, lastSequence } = conversation;
  if (userId === conversation.counterpart.id) {
    return {
      counterpartReadSequence: Math.max(counterpartReadSequence, sequence),
    };
  }
  const laterMessageCount = Math.max(0, lastSequence - sequence);
  return {
    readSequence: Math.max(readSequence, sequence),
    unreadCount: Math.min(conversation.unreadCount, laterMessageCount),
  };
}

export function receiveReadMarker(
  event: Schemas['ConversationReadEvent'],
): AppThunk {
  const { conversationId, userId } = event;
  return (dispatch, getState) => {
    void dispatch(
      applyLiveUpdate(
        SUMMARY_ENDPOINT_NAMES,
        updateConversation(conversationId, conversation =>
          getReadChanges(conversation, event),
        ),
      ),
    );
    if (userId === selectUserId(getState())) {
      void dispatch(refreshInboxUnreadCount());
      dispatch(
        markCachedNotificationsRead(
          ({ target }) => target.id === conversationId,
        ),
      );
    }
  };
}

export function receiveTyping({
  conversationId,
}: Schemas['TypingEvent']): AppThunk {
  return dispatch => {
    const notice = { conversationId, noticeId: nanoid() };
    dispatch(typingStarted(notice));
    setTimeout(() => dispatch(typingExpired(notice)), TYPING_TIMEOUT_MS);
  };
}
