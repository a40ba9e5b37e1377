import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';

import { selectIsSocketConnected } from '../../store/chatSlice';
import {
  type QueuedMessage,
  queuedMessageChanged,
  selectNextQueuedMessage,
} from '../../store/messageQueueSlice';
import { sessionExpired } from '../../store/sessionSlice';
import type {
  AppDispatch,
  AppThunk,
  RootState,
  StoreDependencies,
} from '../../store/types';
import { type ApiError, getErrorMessage, isApiError } from '../api/errors';
import { uploadPhoto } from '../uploads/photoUpload';
import { refreshConversation } from './synchronization';
import { receiveMessage } from './serverEvents';
import type { ChatSocket } from './socket';

const RETRY_DELAY_MS = 5000;
/** No response, or that of an overloaded server or its proxy. */
const RETRYABLE_STATUSES = [null, 502, 503, 504];

export type ChatListener = ListenerEffectAPI<
  RootState,
  AppDispatch,
  StoreDependencies
>;

function selectSendableMessage(state: RootState): QueuedMessage | undefined {
  return selectIsSocketConnected(state)
    ? selectNextQueuedMessage(state)
    : undefined;
}

function markFailed(message: QueuedMessage, error: unknown): AppThunk {
  return dispatch => {
    const { clientId, conversationId } = message;
    const failureReason = getErrorMessage(error);
    dispatch(queuedMessageChanged({ clientId, failureReason }));
    // The reason may be a restriction that the cached conversation does not show yet.
    void dispatch(refreshConversation(conversationId));
  };
}

async function uploadMessagePhoto(
  listener: ChatListener,
  message: QueuedMessage,
  photoName: string,
): Promise<void> {
  const { dispatch, extra, signal } = listener;
  const uri = extra.platform.photoFiles.getUri(photoName);
  try {
    const { id } = await dispatch(uploadPhoto(uri, { signal }));
    dispatch(queuedMessageChanged({ clientId: message.clientId, imageId: id }));
  } catch (error) {
    const isRetryable =
      isApiError(error) && RETRYABLE_STATUSES.includes(error.status);
    if (isRetryable || signal.aborted) {
      await listener.delay(RETRY_DELAY_MS);
    } else {
      dispatch(markFailed(message, error));
    }
  }
}

async function sendMessage(
  listener: ChatListener,
  socket: ChatSocket,
  message: QueuedMessage,
): Promise<void> {
  const { clientId, conversationId, text, imageId } = message;
  const result = await listener.pause(
    socket
      .emitWithAck('message:send', { clientId, conversationId, text, imageId })
      .catch(() => null),
  );
  if (result === null) {
    // Without an acknowledgement the connection is probably dead. The message stays first in the queue.
    if (socket.connected) {
      socket.disconnect().connect();
    }
  } else if ('message' in result) {
    void listener.dispatch(receiveMessage(result.message));
  } else if (result.error.code === 'service_unavailable') {
    await listener.delay(RETRY_DELAY_MS);
  } else if (result.error.code === 'authentication_required') {
    listener.dispatch(sessionExpired());
  } else {
    const { code, fields } = result.error;
    const retryAfterSeconds = result.error.retryAfterSeconds ?? undefined;
    const error: ApiError = { status: null, code, fields, retryAfterSeconds };
    listener.dispatch(markFailed(message, error));
  }
}

/** Sends the queue in order, one message at a time, until `listener` is cancelled. */
export async function sendQueuedMessages(
  listener: ChatListener,
  socket: ChatSocket,
  persistor: Persistor,
): Promise<void> {
  while (!listener.signal.aborted) {
    const message = selectSendableMessage(listener.getState());
    if (!message) {
      await listener.condition(
        (_action, state) => selectSendableMessage(state) !== undefined,
      );
      continue;
    }
    // Stored before it is sent, so that a restart resends it under the same client id.
    await listener.pause(persistor.flush());
    if (message !== selectSendableMessage(listener.getState())) {
      continue;
    }
    if (message.photoName !== null && message.imageId === null) {
      await uploadMessagePhoto(listener, message, message.photoName);
    } else {
      await sendMessage(listener, socket, message);
    }
  }
}
