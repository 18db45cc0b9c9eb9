import { memoize } from '../domain/memoize';
import { createI18n } from '../i18n/createI18n';
import { FORMATTERS } from '../i18n/formatters';
import { usePreferences } from './usePreferences';
import { useAppScope } from './useScope';

const getLocale = memoize((language) => {
  const { t } = createI18n(language);
  const { formatNumber } = FORMATTERS[language];
  const getProgrammeName = ({ name, nameEn }) => (language === 'en' && nameEn) || name;
  const describeProvider = ({ type, institutionShort, city }) =>
    [type !== 'department' && t(`programme.type.${type}`), institutionShort, city]
      .filter(Boolean)
      .join(' · ');

  return {
    t,
    language,
    ...FORMATTERS[language],
    getProgrammeName,
    getDeadlineTitle: ({ title, titleEn }) => (language === 'en' && titleEn) || title,
    getPayGroupName: ({ groupName, iscoCode }) => groupName?.[language] ?? `ISCO ${iscoCode}`,
    describeError: ({ code }) => t([`errors.${code}`, 'errors.unknown']),
    describeProvider,
    describeProgramme: (programme) =>
      `${getProgrammeName(programme)}, ${describeProvider(programme)}`,
    describeCutoff: ({ year, score }) => `${t('cutoffs.ofYear', { year })}: ${formatNumber(score)}`,
    describeDuration: (years) => t('programme.years', { count: years, years: formatNumber(years) }),
  };
});

/** Returns the translation function and the number and date formatters of the app's language. */
export function useLocale() {
  const { language } = usePreferences();
  const { deviceLanguage } = useAppScope();
  return getLocale(language === 'system' ? deviceLanguage : language);
}
