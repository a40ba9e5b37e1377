import type { Persistor } from 'redux-persist';

import { conversationViewed } from '../../store/chatSlice';
import { composerChanged } from '../../store/composerSlice';
import { selectToken } from '../../store/sessionSlice';
import type { AppStartListening, RootState } from '../../store/types';
import { chatApi } from '../api/chatApi';
import { openConnection } from './connection';
import { upsertInboxRow } from './inboxCache';
import { listenForDequeuedPhotos } from './messageQueue';
import { sendQueuedMessages } from './messageSender';
import type { ChatSocket } from './socket';

const TYPING_INTERVAL_MS = 3000;

/** Null while no socket should exist. */
function selectSocketToken(state: RootState): string | null {
  return state.connectivity.isNetworkConnected ? selectToken(state) : null;
}

/** Returns the unsubscribe functions. */
function listenForClientEvents(
  startListening: AppStartListening,
  socket: ChatSocket,
): (() => void)[] {
  let nextTypingTime = 0;
  return [
    startListening({
      actionCreator: conversationViewed,
      effect: ({ payload }) => void socket.emit('conversation:read', payload),
    }),
    startListening({
      actionCreator: composerChanged,
      effect: ({ payload: { conversationId, text } }) => {
        if (text && socket.connected && Date.now() >= nextTypingTime) {
          nextTypingTime = Date.now() + TYPING_INTERVAL_MS;
          socket.emit('typing', { conversationId });
        }
      },
    }),
  ];
}

/** Keeps one socket open while a user is signed in and the phone has a network. */
export function listenForChat(
  startListening: AppStartListening,
  persistor: Persistor,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      const token = selectSocketToken(listener.getState());
      if (token === null) {
        return;
      }
      const socket = listener.extra.createSocket(token);
      const cleanups = [
        openConnection(socket, listener.dispatch),
        ...listenForClientEvents(startListening, socket),
      ];
      listener.signal.addEventListener('abort', () =>
        cleanups.forEach(cleanup => cleanup()),
      );
      await sendQueuedMessages(listener, socket, persistor);
    },
  });
  startListening({
    matcher: chatApi.endpoints.getConversation.matchFulfilled,
    effect: ({ payload: conversation }, { dispatch }) => {
      if (conversation.lastSequence > 0) {
        dispatch(upsertInboxRow(conversation));
      }
    },
  });
  listenForDequeuedPhotos(startListening);
}
