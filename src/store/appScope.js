import { createHttpClient } from '../api/client';
import { openPersistedStore } from './persistedStore';

/** Loads the state that belongs to the device rather than to an account. */
export async function openAppScope(services) {
  const [authStore, preferenceStore] = await Promise.all([
    openPersistedStore(services.secureStore, 'rota.auth', { session: null }),
    openPersistedStore(services.storage, 'rota.preferences', {
      language: 'system',
      theme: 'system',
    }),
  ]);

  return {
    services,
    authStore,
    preferenceStore,
    deviceLanguage: services.getDeviceLanguage(),
    anonymousHttp: createHttpClient(services),
  };
}
