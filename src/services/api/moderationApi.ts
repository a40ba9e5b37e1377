import { type Cursor, CURSOR_PAGINATION } from './pagination';
import { reviewsApi } from './reviewsApi';
import type { Schemas } from './types';

const moderationApi = reviewsApi
  .enhanceEndpoints({ addTagTypes: ['Moderation'] })
  .injectEndpoints({
    endpoints: build => ({
      createReport: build.mutation<void, Schemas['ReportCreation']>({
        query: data => ({ url: '/reports', method: 'POST', data }),
        invalidatesTags: ['Moderation'],
      }),
      listModerationQueue: build.infiniteQuery<
        Schemas['ModerationQueuePage'],
        void,
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/moderation/queue',
          params: { cursor: pageParam },
        }),
        providesTags: ['Moderation'],
      }),
      listModerationActions: build.infiniteQuery<
        Schemas['ModerationHistoryPage'],
        { isInEffect: boolean },
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/moderation/actions',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['Moderation'],
      }),
      createModerationAction: build.mutation<
        void,
        Schemas['ModerationRequest']
      >({
        query: data => ({ url: '/moderation/actions', method: 'POST', data }),
        // A refusal also reloads, since it means that another moderator decided first.
        invalidatesTags: ['Moderation', 'Listing', 'ListingList', 'Reviews'],
      }),
    }),
  });

export const {
  useCreateReportMutation,
  useListModerationQueueInfiniteQuery,
  useListModerationActionsInfiniteQuery,
  useCreateModerationActionMutation,
} = moderationApi;
