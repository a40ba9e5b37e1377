import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Conversation } from '../../services/api/chatApi';
import {
  getContiguousSequence,
  type MessageHistory,
} from '../../services/chat/messageHistory';
import {
  conversationViewed,
  selectIsSocketConnected,
} from '../../store/chatSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Reports the messages that the user has seen. The socket reconnects on resume, which reports the rest. */
export function useReadMarker(
  { id: conversationId, counterpart, readSequence }: Conversation,
  history: MessageHistory,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const sequence = getContiguousSequence(history);
  const hasUnread = history.messages.some(
    message =>
      message.senderId === counterpart.id && message.sequence > readSequence,
  );
  const shouldReport = hasUnread && isFocused && isConnected;
  useEffect(() => {
    if (shouldReport && AppState.currentState !== 'background') {
      dispatch(conversationViewed({ conversationId, sequence }));
    }
  }, [shouldReport, conversationId, sequence, dispatch]);
}
