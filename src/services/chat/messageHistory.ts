import type { Schemas } from '../api/types';

export type ChatMessage = Schemas['ChatMessage'];

/** The loaded part of a conversation. It has a gap while missed messages are being fetched. */
export type MessageHistory = {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Where the loaded part starts: 1 when there is nothing older. */
  firstSequence: number;
};

export function convertPageToHistory({
  items,
}: Schemas['MessagePage']): MessageHistory {
  return {
    messages: [...items].reverse(),
    firstSequence: items.at(-1)?.sequence ?? 1,
  };
}

/** Orders by sequence and keeps each message once, whichever way it arrived. */
export function mergeMessages(
  history: MessageHistory,
  messages: ChatMessage[],
  firstSequence = history.firstSequence,
): MessageHistory {
  const bySequence = new Map(
    [...messages, ...history.messages].map(item => [item.sequence, item]),
  );
  return {
    messages: [...bySequence.values()]
      .filter(message => message.sequence >= firstSequence)
      .sort((a, b) => a.sequence - b.sequence),
    firstSequence,
  };
}

export function mergeHistories(
  history: MessageHistory,
  other: MessageHistory,
): MessageHistory {
  const firstSequence = Math.min(history.firstSequence, other.firstSequence);
  return mergeMessages(history, other.messages, firstSequence);
}

/** The highest sequence up to which no message is missing. */
export function getContiguousSequence({
  messages,
  firstSequence,
}: MessageHistory): number {
  const contiguousMessages = messages.filter(
    (message, index) => message.sequence === firstSequence + index,
  );
  return firstSequence + contiguousMessages.length - 1;
}

export function hasGap(history: MessageHistory): boolean {
  const lastSequence = history.messages.at(-1)?.sequence ?? 0;
  return getContiguousSequence(history) < lastSequence;
}

/** Keeps the latest `maxCount` messages before any gap. */
export function truncateHistory(
  history: MessageHistory,
  maxCount: number,
): MessageHistory {
  const firstSequence = getContiguousSequence(history) - maxCount + 1;
  return mergeMessages(
    history,
    [],
    Math.max(history.firstSequence, firstSequence),
  );
}
