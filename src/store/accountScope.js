import { createHttpClient } from '../api/client';
import { createSocketClient } from '../api/socket';
import { createAccountStorage } from './accountStorage';
import { openPersistedStore } from './persistedStore';
import { openQueryClient, QUERY_KEY_PREFIX } from './queryCache';
import { openWriteQueue } from './writeQueue';

/** Loads the clients, cache and stores of the signed-in account. No other account shares them. */
export async function openAccountScope({ services, authStore }, session) {
  const storage = createAccountStorage(services.storage, session.userId);

  async function closeSession({ removedKeyPrefix, hasExpired }) {
    storage.close();
    services.sharing.deleteSharedFiles();
    await storage.removeByPrefix(removedKeyPrefix);
    if (authStore.getState().session === session) authStore.setState({ session: null, hasExpired });
  }

  const credentials = {
    token: session.token,
    // Queued writes stay on the device, and are sent when the same account signs in again.
    onUnauthorized: () => closeSession({ removedKeyPrefix: QUERY_KEY_PREFIX, hasExpired: true }),
  };
  const http = createHttpClient(services, credentials);
  const [queryClient, compareStore, noticeStore] = await Promise.all([
    openQueryClient(storage),
    openPersistedStore(storage, 'compare', { programmeIds: [] }),
    openPersistedStore(storage, 'notices', { hasSeenAdvisorNotice: false, celebrated: null }),
  ]);

  return {
    userId: session.userId,
    http,
    socket: createSocketClient(services, credentials),
    queryClient,
    writeQueue: await openWriteQueue({ storage, http, queryClient, createId: services.createId }),
    compareStore,
    noticeStore,
    clearSession: () => closeSession({ removedKeyPrefix: '', hasExpired: false }),
  };
}
