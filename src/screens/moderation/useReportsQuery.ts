import { useMemo } from 'react';

import type { PagedQuery } from '../../components/layout/usePages';
import {
  useListModerationActionsInfiniteQuery,
  useListModerationQueueInfiniteQuery,
} from '../../services/api/moderationApi';
import type { ModerationItem } from './types';

/** One list of the open reports, followed by the Hides and suspensions that are in effect. */
export function useReportsQuery(): PagedQuery<ModerationItem> {
  const queue = useListModerationQueueInfiniteQuery();
  const restrictions = useListModerationActionsInfiniteQuery({
    isInEffect: true,
  });
  const isQueueComplete = queue.currentData !== undefined && !queue.hasNextPage;

  const currentData = useMemo(() => {
    if (!queue.currentData || !restrictions.currentData) {
      return undefined;
    }
    const laterPages = isQueueComplete ? restrictions.currentData.pages : [];
    return { pages: [...queue.currentData.pages, ...laterPages] };
  }, [queue.currentData, restrictions.currentData, isQueueComplete]);

  return {
    ...(isQueueComplete ? restrictions : queue),
    currentData,
    error: queue.error ?? restrictions.error,
    isError: queue.isError || restrictions.isError,
    refetch: options => {
      void restrictions.refetch(options);
      return queue.refetch(options);
    },
  };
}
