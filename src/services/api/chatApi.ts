import {
  convertPageToHistory,
  getContiguousSequence,
  mergeHistories,
  mergeMessages,
  type MessageHistory,
} from '../chat/messageHistory';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { QueryOf, Schemas } from './types';

export type Conversation = Schemas['ConversationDetail'];
export type InboxFilter = Pick<QueryOf<'listConversations'>, 'role'>;

type ApiRootState = { api: ReturnType<typeof api.reducer> };

export function selectMessageHistory(
  state: unknown,
  conversationId: string,
): MessageHistory | undefined {
  return chatApi.endpoints.getMessageHistory.select(conversationId)(
    state as ApiRootState,
  ).data;
}

/**
 * No tags: an invalidation deletes the entries that are not on screen, and these show offline.
 * src/services/chat keeps them current.
 */
export const chatApi = api.injectEndpoints({
  endpoints: build => ({
    listConversations: build.infiniteQuery<
      Schemas['ConversationPage'],
      InboxFilter,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/conversations',
        params: { ...queryArg, cursor: pageParam },
      }),
    }),
    getInboxUnreadCount: build.query<Schemas['InboxUnreadCount'], void>({
      query: () => ({ url: '/conversations/unread-count' }),
    }),
    getConversation: build.query<Conversation, string>({
      query: conversationId => ({ url: `/conversations/${conversationId}` }),
    }),
    /** Fetches the latest page at first, and from then on only what the cache lacks. */
    getMessageHistory: build.query<MessageHistory, string>({
      async queryFn(conversationId, queryApi, _options, sendRequest) {
        const url = `/conversations/${conversationId}`;
        let history: MessageHistory | undefined = selectMessageHistory(
          queryApi.getState(),
          conversationId,
        );
        if (!history) {
          const { data, error } = await sendRequest({ url: `${url}/messages` });
          return error
            ? { error }
            : { data: convertPageToHistory(data as Schemas['MessagePage']) };
        }
        let hasMore = true;
        while (hasMore) {
          const { data, error } = await sendRequest({
            url: `${url}/missed-messages`,
            params: { afterSequence: getContiguousSequence(history) },
          });
          if (error) {
            return { error };
          }
          const page = data as Schemas['MissedMessages'];
          history = mergeMessages(history, page.items);
          hasMore = page.hasMore;
        }
        return { data: history };
      },
      // Keeps the messages that the socket delivered during the request.
      merge: mergeHistories,
    }),
    loadOlderMessages: build.mutation<
      MessageHistory,
      { conversationId: string; beforeSequence: number }
    >({
      query: ({ conversationId, beforeSequence }) => ({
        url: `/conversations/${conversationId}/messages`,
        params: { cursor: beforeSequence },
      }),
      transformResponse: convertPageToHistory,
      async onQueryStarted({ conversationId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            chatApi.util.updateQueryData(
              'getMessageHistory',
              conversationId,
              history => mergeHistories(history, result.data),
            ),
          );
        }
      },
    }),
  }),
});

export const {
  useListConversationsInfiniteQuery,
  useGetInboxUnreadCountQuery,
  useGetConversationQuery,
  useGetMessageHistoryQuery,
  useLoadOlderMessagesMutation,
} = chatApi;
