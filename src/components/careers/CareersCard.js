import { useCareers } from '../../hooks/useCareers';
import { useLocale } from '../../hooks/useLocale';
import { Card, Divider, QueryView, Row, Stack, Tag, Text } from '../common';
import { SourceLink } from '../programme/SourceLink';
import { LockedCard } from '../store/LockedCard';

const DEMAND_TONES = { high: 'success', medium: 'warning', low: 'muted' };

/** Groups the careers that share a pay figure, so that it is not shown as each job's own. */
function groupByPay(careers) {
  const groupCodes = new Set(careers.map(({ pay }) => pay?.iscoCode));
  return [...groupCodes].map((code) => careers.filter(({ pay }) => pay?.iscoCode === code));
}

function GroupPay({ pay }) {
  const { t, formatEuros, getPayGroupName } = useLocale();
  if (!pay)
    return (
      <Text variant="caption" color="muted">
        {t('careers.noPay')}
      </Text>
    );
  return (
    <Stack>
      <Row align="baseline" wrap gap="xs">
        <Text variant="title">{formatEuros(pay.median)}</Text>
        <Text variant="caption">{t('careers.grossMonthly')}</Text>
      </Row>
      {pay.p10 !== null && pay.p90 !== null && (
        <Text variant="caption">
          {t('careers.range', { low: formatEuros(pay.p10), high: formatEuros(pay.p90) })}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {t('careers.payMeasure', {
          group: getPayGroupName(pay),
          source: pay.source,
          year: pay.year,
        })}
      </Text>
    </Stack>
  );
}

function CareerList({ careers }) {
  const { t, language } = useLocale();
  const demandSources = new Set(
    careers
      .flatMap(({ demand }) => demand?.sources ?? [])
      .map(({ name, year }) => `${name} ${year}`),
  );
  return (
    <Card title={t('careers.title')}>
      {careers.length === 0 && <Text color="muted">{t('careers.empty')}</Text>}
      {groupByPay(careers).map((group) => (
        <Stack key={group[0].escoCode} gap="md">
          <Divider />
          <GroupPay pay={group[0].pay} />
          {group.map(({ escoCode, title, demand }) => (
            <Stack key={escoCode} gap="xs" align="flex-start" accessible>
              <Text variant="bodyStrong">{title[language]}</Text>
              <Tag
                tone={DEMAND_TONES[demand?.level] ?? 'muted'}
                label={t(`careers.demand.${demand?.level ?? 'unknown'}`)}
              />
            </Stack>
          ))}
        </Stack>
      ))}
      {demandSources.size > 0 && (
        <SourceLink>
          {t('careers.demandSource', { sources: [...demandSources].join(', ') })}
        </SourceLink>
      )}
    </Card>
  );
}

export function CareersCard({ programme }) {
  const { t } = useLocale();
  const careers = useCareers(programme.id);
  if (careers.isLocked)
    return <LockedCard title={t('careers.title')} message={t('careers.locked')} />;
  return (
    <QueryView
      queries={[careers]}
      inlineTitle={t('careers.title')}
      skeleton={{ cardCount: 1, bodyHeight: 96 }}
    >
      {({ items }) => <CareerList careers={items} />}
    </QueryView>
  );
}
