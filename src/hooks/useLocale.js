import { memoize } from '../domain/memoize';
import { createI18n } from '../i18n/createI18n';
import { FORMATTERS } from '../i18n/formatters';
import { usePreferences } from './usePreferences';
import { useAppScope } from './useScope';

const getLocale = memoize((language) => {
  const { t } = createI18n(language);
  return {
    t,
    language,
    ...FORMATTERS[language],
    describeError: ({ code }) => t([`errors.${code}`, 'errors.unknown']),
    getProgrammeName: ({ name, nameEn }) => (language === 'en' && nameEn) || name,
    getDeadlineTitle: ({ title, titleEn }) => (language === 'en' && titleEn) || title,
    describeDuration: (years) =>
      t('programme.years', { count: years, years: FORMATTERS[language].formatNumber(years) }),
    describeProvider: ({ type, institutionShort, city }) =>
      [type !== 'department' && t(`programme.type.${type}`), institutionShort, city]
        .filter(Boolean)
        .join(' · '),
  };
});

/** Returns the translation function and the number and date formatters of the app's language. */
export function useLocale() {
  const { language } = usePreferences();
  const { deviceLanguage } = useAppScope();
  return getLocale(language === 'system' ? deviceLanguage : language);
}
