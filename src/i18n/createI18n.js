import { createInstance } from 'i18next';

import el from './el.json';
import en from './en.json';

export const LANGUAGES = ['el', 'en'];

// Without Intl.PluralRules, as on Hermes, i18next uses a one/other rule that suits both languages.
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'el',
    initAsync: false,
    resources: { el: { translation: el }, en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
