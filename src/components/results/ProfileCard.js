import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../styles/theme';
import { Banner, Card, IconText, ProgressBar, Row, Stack } from '../common';
import { DIMENSION_ICONS } from '../programme/MatchReasons';

/** The student's six dimension scores, strongest first, and what follows from them. */
export function ProfileCard({ matches }) {
  const { t } = useLocale();
  const { dimensionScores, hasClearPreference, suggestedExamField } = matches;
  const dimensions = Object.entries(dimensionScores).sort(
    ([, first], [, second]) => second - first,
  );
  return (
    <Card title={t('results.profile')}>
      <Row wrap gap="md" style={{ columnGap: SPACING.lg }}>
        {dimensions.map(([dimension, score]) => (
          <Stack key={dimension} gap="xs" style={{ flexGrow: 1, flexBasis: '40%' }}>
            <IconText icon={DIMENSION_ICONS[dimension]} variant="captionStrong">
              {t(`dimensions.${dimension}.name`)}
            </IconText>
            <ProgressBar fraction={score} label={t(`dimensions.${dimension}.name`)} />
          </Stack>
        ))}
      </Row>
      {!hasClearPreference && (
        <Banner
          tone="warning"
          title={t('results.noPreferenceTitle')}
          message={t('results.noPreferenceMessage')}
        />
      )}
      {suggestedExamField !== null && (
        <Banner
          icon="compass-outline"
          title={t('results.suggestedExamField', {
            examField: t(`examFields.${suggestedExamField}.short`),
          })}
          message={t(`examFields.${suggestedExamField}.name`)}
        />
      )}
    </Card>
  );
}
