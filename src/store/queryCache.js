import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop, QueryCache, QueryClient } from '@tanstack/react-query';

import { isRejection } from '../domain/errors';

export const QUERY_KEY_PREFIX = 'query.v1';
const STALE_TIME_MS = 30_000;

/** Returns a query client that saves each query under its own key, after restoring them all. */
export async function openQueryClient(storage) {
  const persister = experimental_createQueryPersister({
    storage,
    prefix: QUERY_KEY_PREFIX,
    maxAge: Infinity,
  });
  const queryCache = new QueryCache();
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRejection(error),
      },
    },
  });

  // The server can replace every cached value, so a full or unreadable storage must not stop the app.
  await persister.restoreQueries(queryClient).catch(noop);
  await queryClient.invalidateQueries();
  queryCache.subscribe(({ action, query }) => {
    if (action?.type === 'success' && !query.meta?.isTransient)
      persister.persistQuery(query).catch(noop);
  });
  return queryClient;
}
