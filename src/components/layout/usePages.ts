import { useEffect, useMemo, useState } from 'react';

import { type Cursor, flattenPages } from '../../services/api/pagination';
import { useShowError } from '../ui/useShowError';

/** The result of any infinite query hook with cursor pagination. */
export type PagedQuery<Item> = {
  currentData?: { pages: { items: Item[]; nextCursor: Cursor }[] };
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: {
    refetchCachedPages: boolean;
  }) => PromiseLike<{ error?: unknown }>;
};

export type Pages<Item> = {
  items: Item[];
  isRefreshing: boolean;
  /** Reloads from the first page. */
  refresh: () => Promise<void>;
  handleEndReached: () => void;
};

export function usePages<Item>(query: PagedQuery<Item>): Pages<Item> {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    query;
  const showError = useShowError();
  const items = useMemo(() => flattenPages(currentData), [currentData]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // The list reports its end once, possibly during a refetch, so the report is kept as state.
  const [reachedCursor, setReachedCursor] = useState<Cursor>();
  const nextCursor = currentData?.pages.at(-1)?.nextCursor;
  const needsNextPage =
    hasNextPage && reachedCursor === nextCursor && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage && nextCursor) {
      fetchNextPage();
    }
  }, [needsNextPage, nextCursor, fetchNextPage]);

  const refresh = async (): Promise<void> => {
    if (query.isUninitialized) {
      return;
    }
    setIsRefreshing(true);
    const { error } = await query.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
    if (error) {
      showError(error);
    }
  };

  return {
    items,
    isRefreshing,
    refresh,
    handleEndReached: () => setReachedCursor(nextCursor),
  };
}
