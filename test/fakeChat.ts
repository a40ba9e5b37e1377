import { act } from '@testing-library/react-native';

import type { Schemas } from '../src/services/api/types';
import { buildConversation, buildMessage } from './factories/chat';
import { buildPage, server } from './fakeServer';
import { getSocket } from './fakeSocket';
import { advanceTimers } from './interactions';

const PAGE_SIZE = 30;

/** Answers a conversation's routes from `messages`, oldest first, to which a test can add. */
export function serveConversation(
  conversation = buildConversation(),
  messages = [buildMessage(1)],
) {
  const url = `/conversations/${conversation.id}`;
  server.onGet(url).reply(200, conversation);
  server.onGet(`${url}/messages`).reply(({ params }) => {
    const { cursor = Infinity } = (params ?? {}) as { cursor?: number };
    const olderMessages = messages.filter(({ sequence }) => sequence < cursor);
    return [200, buildPage(olderMessages.slice(-PAGE_SIZE).reverse())];
  });
  server.onGet(`${url}/missed-messages`).reply(({ params }) => {
    const { afterSequence } = params as { afterSequence: number };
    const items = messages.filter(({ sequence }) => sequence > afterSequence);
    const hasMore = items.length > PAGE_SIZE;
    return [200, { items: items.slice(0, PAGE_SIZE), hasMore }];
  });
  return messages;
}

export async function connectSocket() {
  await advanceTimers();
  act(() => getSocket().acceptConnection());
  await advanceTimers();
}

export async function receiveEvent(eventName: string, payload: unknown) {
  act(() => getSocket().receive(eventName, payload));
  await advanceTimers();
}

export function listSentPayloads() {
  return getSocket().sentMessages.map(({ payload }) => payload);
}

/** Acknowledges the latest `message:send` as stored under `sequence`. */
export async function acknowledgeMessage(sequence: number) {
  const { payload, acknowledge } = getSocket().sentMessages.at(-1)!;
  const { clientId, text } = payload;
  const message = buildMessage(sequence, {
    clientId,
    text,
    senderId: 'user-1',
  });
  acknowledge({ message });
  await advanceTimers();
  return message;
}

export async function refuseMessage(response: Schemas['ErrorResponse']) {
  getSocket().sentMessages.at(-1)!.acknowledge(response);
  await advanceTimers();
}
