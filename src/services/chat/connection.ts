import { AppState } from 'react-native';

import { socketConnected, socketDisconnected } from '../../store/chatSlice';
import { sessionExpired } from '../../store/sessionSlice';
import type { AppDispatch } from '../../store/types';
import type { Schemas } from '../api/types';
import { receiveNotification } from '../notifications/notificationCache';
import { synchronizeChat } from './synchronization';
import {
  receiveMessage,
  receiveReadMarker,
  receiveTyping,
} from './serverEvents';
import type { ChatSocket } from './socket';

const REFUSAL_RETRY_DELAY_MS = 5000;

type ConnectionError = Error & { data?: Partial<Schemas['ErrorResponse']> };

/** The system closes a suspended app's sockets without telling it. Returns the unsubscribe function. */
function reconnectOnResume(socket: ChatSocket): () => void {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      socket.disconnect().connect();
    }
  });
  return () => subscription.remove();
}

/** Connects `socket` and passes its events to the store. Returns the function that closes it. */
export function openConnection(
  socket: ChatSocket,
  dispatch: AppDispatch,
): () => void {
  // Socket.IO reconnects with backoff, except after the server refused or closed the socket.
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const scheduleRetry = (): void => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  };

  socket.on('connect', () => {
    dispatch(socketConnected());
    dispatch(synchronizeChat());
  });
  socket.on('disconnect', reason => {
    dispatch(socketDisconnected());
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  });
  socket.on('connect_error', (error: ConnectionError) => {
    if (error.data?.error?.code === 'authentication_required') {
      dispatch(sessionExpired());
    } else if (!socket.active) {
      scheduleRetry();
    }
  });
  socket.on('message:new', message => void dispatch(receiveMessage(message)));
  socket.on('conversation:read', event => dispatch(receiveReadMarker(event)));
  socket.on('typing', event => dispatch(receiveTyping(event)));
  socket.on('notification:new', item => dispatch(receiveNotification(item)));
  socket.connect();
  const unsubscribeFromAppState = reconnectOnResume(socket);

  return () => {
    unsubscribeFromAppState();
    clearTimeout(retryTimer);
    socket.disconnect().removeAllListeners();
  };
}
