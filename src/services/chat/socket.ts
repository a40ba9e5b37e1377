import { io, type Socket } from 'socket.io-client';

import type { Schemas } from '../api/types';

const MIN_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 10_000;
const ACK_TIMEOUT_MS = 15_000;

export type MessageSendResult =
  Schemas['MessageAck'] | Schemas['ErrorResponse'];

export type ServerEvents = {
  'message:new': (message: Schemas['ChatMessage']) => void;
  'conversation:read': (event: Schemas['ConversationReadEvent']) => void;
  typing: (event: Schemas['TypingEvent']) => void;
  'notification:new': (notification: Schemas['NotificationItem']) => void;
};

type ClientEvents = {
  'message:send': (
    payload: Schemas['MessageSendPayload'],
    acknowledge: (result: MessageSendResult) => void,
  ) => void;
  'conversation:read': (payload: Schemas['ConversationReadPayload']) => void;
  typing: (payload: Schemas['TypingPayload']) => void;
};

export type ChatSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a socket that is not connected yet. */
export type SocketFactory = (token: string) => ChatSocket;

export function createSocketFactory(apiUrl: string): SocketFactory {
  return token =>
    io(apiUrl, {
      auth: { token } satisfies Schemas['SocketHandshake'],
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      ackTimeout: ACK_TIMEOUT_MS,
    });
}
