import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state while it has none. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <Skeleton heights={skeletonHeights} />;
}
