import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '../platform/logger/logger';
import type { AppContext } from './app-context';

/** Queries read SQLite, so they run offline and stay fresh until a write announces a change. */
export function createQueryClient(
  { services, changes }: AppContext,
  onMutationError: (error: Error) => void,
): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        services.logger.logError(
          `Query ${queryKey.slice(0, 2).join('/')} failed: ${getErrorMessage(error)}`,
        ),
    }),
    mutationCache: new MutationCache({
      onError: (error) => {
        services.logger.logError(`Mutation failed: ${getErrorMessage(error)}`);
        onMutationError(error);
      },
    }),
  });

  changes.subscribe(async (queryKey) => {
    // Invalidation does not restart a first fetch, whose result may predate the change.
    await queryClient.cancelQueries({
      queryKey,
      predicate: ({ state }) => state.data === undefined,
    });
    await queryClient.invalidateQueries({ queryKey });
  });
  return queryClient;
}
