import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Keeps showing the previous data when a refetch fails. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return skeleton ?? <ListSkeleton />;
}
