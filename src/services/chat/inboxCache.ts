import { selectQueuedMessages } from '../../store/messageQueueSlice';
import type { AppThunk, RootState } from '../../store/types';
import { chatApi, type InboxFilter } from '../api/chatApi';
import { flattenPages } from '../api/pagination';
import type { Schemas } from '../api/types';

export type ConversationSummary = Schemas['ConversationSummary'];

type InboxPages = Schemas['ConversationPage'][];

export function selectCachedInboxFilters(state: RootState): InboxFilter[] {
  return chatApi.util.selectCachedArgsForQuery(state, 'listConversations');
}

export function selectInboxRow(
  state: RootState,
  conversationId: string,
): ConversationSummary | undefined {
  return selectCachedInboxFilters(state)
    .map(filter => chatApi.endpoints.listConversations.select(filter)(state))
    .flatMap(result => flattenPages(result.data))
    .find(row => row.id === conversationId);
}

/** The conversations that have a queued message and no cached Inbox row. */
export function selectUnlistedConversationIds(state: RootState): string[] {
  const ids = selectQueuedMessages(state).map(item => item.conversationId);
  return [...new Set(ids)].filter(id => !selectInboxRow(state, id));
}

function getActivityTime({ lastMessageAt }: ConversationSummary): number {
  return new Date(lastMessageAt ?? 0).getTime();
}

/** A row older than every loaded row is left to the page that holds it. */
function insertRow(pages: InboxPages, row: ConversationSummary): void {
  for (const page of pages) {
    page.items = page.items.filter(item => item.id !== row.id);
  }
  for (const { items, nextCursor } of pages) {
    const index = items.findIndex(
      item => getActivityTime(item) <= getActivityTime(row),
    );
    if (index >= 0 || nextCursor === null) {
      items.splice(index >= 0 ? index : items.length, 0, row);
      return;
    }
  }
}

function isOutdated(
  row: ConversationSummary,
  cachedRow: ConversationSummary,
): boolean {
  return row.lastSequence === cachedRow.lastSequence
    ? row.readSequence < cachedRow.readSequence
    : row.lastSequence < cachedRow.lastSequence;
}

/** Puts a conversation at its position in each cached Inbox list to which it belongs. */
export function upsertInboxRow(row: ConversationSummary): AppThunk {
  return (dispatch, getState) => {
    const filters = selectCachedInboxFilters(getState()).filter(
      ({ role }) => !role || role === row.role,
    );
    for (const filter of filters) {
      dispatch(
        chatApi.util.updateQueryData('listConversations', filter, data => {
          const cachedRow = flattenPages(data).find(({ id }) => id === row.id);
          if (!cachedRow || row.lastSequence > cachedRow.lastSequence) {
            insertRow(data.pages, row);
          } else if (!isOutdated(row, cachedRow)) {
            Object.assign(cachedRow, row);
          }
        }),
      );
    }
  };
}

/** Applies `getChanges` to the cached conversation and to its Inbox rows. */
export function updateConversation(
  conversationId: string,
  getChanges: (current: ConversationSummary) => Partial<ConversationSummary>,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      chatApi.util.updateQueryData('getConversation', conversationId, data => {
        Object.assign(data, getChanges(data));
      }),
    );
    const row = selectInboxRow(getState(), conversationId);
    if (row) {
      dispatch(upsertInboxRow({ ...row, ...getChanges(row) }));
    }
  };
}
