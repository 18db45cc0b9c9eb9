import { getLatestCutoff } from '../../domain/cutoffs';
import { useLocale } from '../../hooks/useLocale';
import { Divider, Row, Stack, Text } from '../common';
import { LikelihoodTag } from './LikelihoodTag';

function Figure({ label, value }) {
  const { formatNumber } = useLocale();
  return (
    <Text variant="caption" color="muted">
      {label} <Text variant="bodyStrong">{formatNumber(value)}</Text>
    </Text>
  );
}

/** The last cut-off of a programme, with the user's points and likelihood if there are any. */
export function AdmissionFigures({ programme, assessment }) {
  const { t } = useLocale();
  const cutoff = getLatestCutoff(programme);
  if (!cutoff && !assessment) return null;
  return (
    <>
      <Divider />
      <Row justify="space-between" wrap>
        <Stack>
          {cutoff && (
            <Figure label={t('cutoffs.ofYear', { year: cutoff.year })} value={cutoff.score} />
          )}
          {assessment && assessment.points !== null && (
            <Figure label={t('admission.yourPoints')} value={assessment.points} />
          )}
        </Stack>
        {assessment && <LikelihoodTag status={assessment.status} />}
      </Row>
    </>
  );
}
