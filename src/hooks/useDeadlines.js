import { useMemo } from 'react';

import { getDeadlines, getReminders, markRemindersRead } from '../api/deadlines';
import { useApiAction, useApiQuery } from './useApi';
import { useAccountScope, useServices } from './useScope';
import { useQueryWithPendingWrites } from './useWriteQueue';

/** Queries the deadlines, as a list sorted by due time. `isPending` marks an unsent change. */
export function useDeadlines() {
  const { data, pendingWrites, ...query } = useQueryWithPendingWrites(['deadlines'], getDeadlines);
  const deadlines = useMemo(
    () =>
      data?.items
        .map((item) => ({
          ...item,
          isPending: pendingWrites.some(({ payload }) => payload.id === item.id),
        }))
        .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt)),
    [data, pendingWrites],
  );
  return { ...query, data: deadlines };
}

// Every payload has a title, which names the deadline if the server rejects the write.
export function useDeadlineWrites() {
  const { enqueueWrite } = useAccountScope().writeQueue;
  const { push, createId } = useServices();
  return {
    saveDeadline({ id = createId(), title, dueAt }) {
      enqueueWrite('saveDeadline', { id, title, dueAt });
      push.schedule({ id, title, dueAt });
    },
    deleteDeadline: ({ id, title }) => enqueueWrite('deleteDeadline', { id, title }),
    toggleDone: ({ id, title, done }) =>
      enqueueWrite('setDeadlineDone', { id, title, done: !done }),
  };
}

export function useReminders() {
  return useApiQuery(['reminders'], getReminders);
}

export function useMarkRemindersRead() {
  return useApiAction(markRemindersRead, ['reminders']);
}
