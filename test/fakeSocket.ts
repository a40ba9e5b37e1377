import type { Schemas } from '../src/services/api/types';
import type {
  ChatSocket,
  MessageSendResult,
  SocketFactory,
} from '../src/services/chat/socket';

type Handler = (payload: unknown) => void;

type PendingMessage = {
  payload: Schemas['MessageSendPayload'];
  acknowledge: (result: MessageSendResult) => void;
  /** Rejects as Socket.IO does after a timeout or a disconnect. */
  loseAck: () => void;
};

/** Stays unconnected until a test calls `acceptConnection`. */
export class FakeSocket {
  connected = false;
  active = false;
  readonly emit = jest.fn();
  /** Every `message:send`, oldest first. */
  readonly sentMessages: PendingMessage[] = [];
  private readonly handlers = new Map<string, Handler>();

  constructor(readonly token: string) {}

  on(eventName: string, handler: Handler) {
    this.handlers.set(eventName, handler);
  }

  removeAllListeners() {
    this.handlers.clear();
  }

  connect() {
    this.active = true;
    return this;
  }

  disconnect() {
    this.active = false;
    this.dropConnection('io client disconnect');
    return this;
  }

  emitWithAck(_eventName: string, payload: Schemas['MessageSendPayload']) {
    return new Promise((acknowledge, reject) => {
      const loseAck = () => reject(new Error('operation has timed out'));
      this.sentMessages.push({ payload, acknowledge, loseAck });
    });
  }

  receive(eventName: string, payload?: unknown) {
    this.handlers.get(eventName)?.(payload);
  }

  acceptConnection() {
    this.connected = true;
    this.receive('connect');
  }

  dropConnection(reason = 'transport close') {
    if (this.connected) {
      this.connected = false;
      this.receive('disconnect', reason);
      this.sentMessages.at(-1)?.loseAck();
    }
  }
}

const sockets: FakeSocket[] = [];

afterEach(() => {
  sockets.length = 0;
});

export const createSocket: SocketFactory = token => {
  const socket = new FakeSocket(token);
  sockets.push(socket);
  return socket as unknown as ChatSocket;
};

/** The socket that the app created last. */
export function getSocket(): FakeSocket {
  const socket = sockets.at(-1);
  if (!socket) {
    throw new Error('The app has created no socket');
  }
  return socket;
}
