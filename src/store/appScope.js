import { createHttpClient } from '../api/client';
import { createI18n } from '../i18n/createI18n';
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

  const resolveLanguage = ({ language }) =>
    language === 'system' ? services.getDeviceLanguage() : language;
  const i18n = createI18n(resolveLanguage(preferenceStore.getState()));
  preferenceStore.subscribe((preferences) => i18n.changeLanguage(resolveLanguage(preferences)));

  return { services, authStore, preferenceStore, i18n, anonymousHttp: createHttpClient(services) };
}
