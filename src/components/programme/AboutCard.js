import { useLocale } from '../../hooks/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Banner, Button, Card, Divider, Row, Text } from '../common';
import { SourceLink } from './SourceLink';

const VOCATIONAL_OFFER_URL = 'https://gsvetlly.minedu.gov.gr';

function describeTuition({ hasTuition, tuitionMin, tuitionMax }, { t, formatNumber }) {
  if (hasTuition === false) return t('about.noTuition');
  const amounts = new Set([tuitionMin, tuitionMax].filter((amount) => amount !== null));
  return [...amounts].map(formatNumber).join(' – ');
}

/** Returns the text of each fact by its translation key. An empty text means unknown. */
function listFacts({ type, externalId, city, durationYears, masters, vocational }, locale) {
  const { t, describeDuration } = locale;
  const translateAll = (group, codes) =>
    codes.map((code) => t(`about.${group}.${code}`, code)).join(', ');
  if (masters) {
    return {
      department: masters.department,
      city,
      semesters: masters.semesterCount,
      ects: masters.ects,
      language: translateAll('languages', masters.languages),
      studyMode: translateAll('studyModes', masters.studyModes),
      tuition: describeTuition(masters, locale),
    };
  }
  const duration = durationYears && describeDuration(durationYears);
  return type === 'department'
    ? { city, duration, code: externalId }
    : { sector: vocational.sector, city, duration };
}

export function AboutCard({ programme, studyField }) {
  const locale = useLocale();
  const { t, language } = locale;
  const openUrl = useOpenUrl();
  const { type, sourceYear, website, masters, vocational } = programme;
  return (
    <Card title={t('about.title')}>
      {studyField ? (
        <Text>
          <Text variant="bodyStrong">{studyField.name[language]}. </Text>
          {studyField.description[language]}
        </Text>
      ) : (
        <Text color="muted">{t('about.noDescription')}</Text>
      )}
      <Divider />
      {Object.entries(listFacts(programme, locale)).map(([key, text]) => (
        <Row key={key} gap="lg" align="flex-start" accessible>
          <Text variant="caption" color="muted">
            {t(`about.facts.${key}`)}
          </Text>
          <Text variant="captionStrong" align="right" grow>
            {text || t('common.unknown')}
          </Text>
        </Row>
      ))}
      {masters?.hasTuition && <Banner message={t('about.tuitionNote')} />}
      {vocational && (
        <Banner
          tone="warning"
          message={t(`about.vocationalNote.${vocational.kind}`, { year: sourceYear })}
          actions={[
            { label: t('about.currentOffer'), onPress: () => openUrl(VOCATIONAL_OFFER_URL) },
          ]}
        />
      )}
      {website && (
        <Button
          variant="secondary"
          isCompact
          icon="open-outline"
          label={t('about.website')}
          onPress={() => openUrl(website)}
        />
      )}
      <SourceLink>{t(`about.source.${type}`, { year: sourceYear })}</SourceLink>
    </Card>
  );
}
