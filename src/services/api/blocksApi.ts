import { api } from './api';

export const blocksApi = api
  .enhanceEndpoints({ addTagTypes: ['Block'] })
  .injectEndpoints({
    endpoints: build => ({
      setBlock: build.mutation<void, { userId: string; isBlocked: boolean }>({
        query: ({ userId, isBlocked }) => ({
          url: `/me/blocks/${userId}`,
          method: isBlocked ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: ['Block'],
      }),
    }),
  });

export const { useSetBlockMutation } = blocksApi;
