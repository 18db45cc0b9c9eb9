import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { WRITE_TYPES } from '../store/writeTypes';
import { useApiQuery } from './useApi';
import { useAccountScope } from './useScope';

/** Returns the `pending` or `rejected` writes of `resource`. */
export function useQueuedWrites(status, resource) {
  const { writeQueue } = useAccountScope();
  return useStore(
    writeQueue.store,
    useShallow((state) =>
      state[status].filter(({ type }) => WRITE_TYPES[type].resource === resource),
    ),
  );
}

/** Queries a resource that is writable offline. Its data includes the pending writes. */
export function useQueryWithPendingWrites(queryKey, request) {
  const query = useApiQuery(queryKey, request);
  const pendingWrites = useQueuedWrites('pending', queryKey[0]);
  const data = useMemo(
    () =>
      query.data &&
      pendingWrites.reduce(
        (current, { type, payload }) => WRITE_TYPES[type].apply(current, payload),
        query.data,
      ),
    [query.data, pendingWrites],
  );
  return { ...query, data, pendingWrites };
}

export function usePendingWriteCount() {
  return useStore(useAccountScope().writeQueue.store, ({ pending }) => pending.length);
}
