import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMATTERS } from '../i18n/formatters';

/** Returns the translation function and the number and date formatters of the app's language. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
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
    }),
    [t, language],
  );
}
