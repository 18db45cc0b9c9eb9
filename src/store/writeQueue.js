import { onlineManager } from '@tanstack/react-query';

import { isRejection } from '../domain/errors';
import { openPersistedStore } from './persistedStore';
import { AFFECTED_QUERIES, WRITE_TYPES } from './writeTypes';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Stores writes on the device and sends them one at a time, in order. A write leaves `pending`
 * only when the server accepts it, or rejects it; a rejected one stays in `rejected` until the
 * user dismisses it.
 */
export async function openWriteQueue({ storage, http, queryClient, createId }) {
  const store = await openPersistedStore(storage, 'writes', { pending: [], rejected: [] });
  let isStarted = false;
  let activeRun = null;
  let retryTimer;
  let retryDelay = FIRST_RETRY_DELAY_MS;

  async function sendWrite(write) {
    const { resource, send, apply } = WRITE_TYPES[write.type];
    const rejections = [];
    try {
      await send(http, write.payload);
      // A response that is in flight predates the write.
      const queryKey = [resource];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueriesData({ queryKey }, (data) => data && apply(data, write.payload));
      queryClient.invalidateQueries({ queryKey, predicate: ({ state }) => !state.data });
    } catch (error) {
      if (!isRejection(error)) throw error;
      rejections.push({ ...write, code: error.code });
    }
    store.setState(({ pending, rejected }) => ({
      pending: pending.filter(({ id }) => id !== write.id),
      rejected: [...rejected, ...rejections],
    }));
    AFFECTED_QUERIES[resource].forEach((name) =>
      queryClient.invalidateQueries({ queryKey: [name] }),
    );
  }

  async function sendInOrder() {
    while (isStarted && store.getState().pending.length > 0) {
      await sendWrite(store.getState().pending[0]);
    }
  }

  /** Resolves when no write is pending, or rejects if one fails in a way that a retry may fix. */
  function sendPendingWrites() {
    activeRun ??= sendInOrder().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  async function flushWrites() {
    if (!onlineManager.isOnline() || store.getState().pending.length === 0) return;
    try {
      await sendPendingWrites();
      retryDelay = FIRST_RETRY_DELAY_MS;
    } catch {
      clearTimeout(retryTimer);
      if (isStarted) retryTimer = setTimeout(flushWrites, retryDelay);
      retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function enqueueWrite(type, payload) {
    const isReplaced = (write) => WRITE_TYPES[type].replacesEarlierWrites && write.type === type;
    store.setState(({ pending }) => ({
      pending: [
        ...pending.filter((write) => !isReplaced(write)),
        { id: createId(), type, payload },
      ],
    }));
    flushWrites();
  }

  function dismissRejection(writeId) {
    store.setState(({ rejected }) => ({ rejected: rejected.filter(({ id }) => id !== writeId) }));
  }

  /** Starts sending, and returns the function that stops it. */
  function startSending() {
    isStarted = true;
    const unsubscribe = onlineManager.subscribe(flushWrites);
    flushWrites();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { store, enqueueWrite, sendPendingWrites, dismissRejection, startSending };
}
