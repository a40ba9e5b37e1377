import { api } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { Schemas } from './types';

const blocksApi = api
  .enhanceEndpoints({ addTagTypes: ['Block'] })
  .injectEndpoints({
    endpoints: build => ({
      listBlockedUsers: build.infiniteQuery<
        Schemas['BlockedUserPage'],
        void,
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/me/blocks',
          params: { cursor: pageParam },
        }),
        providesTags: ['Block'],
      }),
      setBlock: build.mutation<void, { userId: string; isBlocked: boolean }>({
        query: ({ userId, isBlocked }) => ({
          url: `/me/blocks/${userId}`,
          method: isBlocked ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: ['Block'],
      }),
    }),
  });

export const { useListBlockedUsersInfiniteQuery, useSetBlockMutation } =
  blocksApi;
