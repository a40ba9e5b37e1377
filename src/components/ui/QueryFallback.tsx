import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';

export type QueryFallbackProps = {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  errorTitle: string;
  /** The skeleton, which also shows during a retry. */
  children: ReactElement;
};

/** Stands in for a query's missing data, with a skeleton or with the error and Retry. */
export function QueryFallback({
  query,
  errorTitle,
  children,
}: QueryFallbackProps): ReactElement {
  if (!query.error || query.isFetching) {
    return children;
  }
  return (
    <ErrorState
      title={errorTitle}
      error={query.error}
      onRetry={() => void query.refetch()}
    />
  );
}
