import type { Schemas } from '../../services/api/types';

export type Target = Schemas['ModerationTarget'];
export type QueueItem = Schemas['ModerationQueueItem'];
export type HistoryItem = Schemas['ModerationHistoryItem'];
export type ModerationItem = QueueItem | HistoryItem;
export type ActionType = Schemas['ModerationActionType'];

/** What a decision applies to: a target, or the user who owns one. */
export type Subject = Pick<Target, 'type' | 'id' | 'title'>;

export function isQueueItem(item: ModerationItem): item is QueueItem {
  return 'reportCount' in item;
}
