import { useQuery } from '@tanstack/react-query';

import { useAction } from './useAction';
import { useAccountScope } from './useScope';

/** Queries `request(http, ...parameters)`, where `queryKey` is `[name, ...parameters]`. */
export function useApiQuery(queryKey, request, options) {
  const { http } = useAccountScope();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: () => request(http, ...queryKey.slice(1)),
    ...options,
  });
  return { data, error, dataUpdatedAt, refetch };
}

/**
 * An action that calls `request(http, argument)` and reloads the queries in `queryNames`. They are
 * reloaded after a failure too, because a rejection often means that they are out of date.
 */
export function useApiAction(request, queryNames, options) {
  const { http, queryClient } = useAccountScope();
  const reloadQueries = () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryNames.includes(queryKey[0]),
    });

  return useAction(async (argument) => {
    try {
      await request(http, argument);
    } catch (error) {
      reloadQueries();
      throw error;
    }
    await reloadQueries();
  }, options);
}
