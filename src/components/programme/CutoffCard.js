import { useState } from 'react';

import { EPAL, GEL, listRecentCutoffs } from '../../domain/cutoffs';
import { useLocale } from '../../hooks/useLocale';
import { Banner, Card, ChipOptions, Row, Stack, Tag, Text } from '../common';
import { CutoffChart } from './CutoffChart';
import { SourceLink } from './SourceLink';

const CHANGE_ICONS = { '-1': 'trending-down', 0: 'remove', 1: 'trending-up' };

function ChangeTag({ latest, previous }) {
  const { t, formatChange } = useLocale();
  const change = latest.score - previous.score;
  const label = t(change === 0 ? 'cutoffs.unchanged' : 'cutoffs.change', {
    change: formatChange(change),
    year: previous.year,
  });
  return <Tag icon={CHANGE_ICONS[Math.sign(change)]} label={label} />;
}

export function CutoffCard({ programme }) {
  const { t, formatNumber, formatAverage } = useLocale();
  const categories = [GEL, EPAL].filter(
    (category) => listRecentCutoffs(programme, category).length > 0,
  );
  const [category = categories[0], setCategory] = useState();
  if (!category) return <Banner message={t('cutoffs.none')} />;

  const cutoffs = listRecentCutoffs(programme, category);
  const latest = cutoffs.at(-1);
  const minimumAverage = category === GEL ? programme.minimumGrades?.bySubject.average : undefined;
  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Stack>
          <Text variant="caption" color="muted">
            {t('cutoffs.ofYear', { year: latest.year })} · {t(`cutoffs.category.${category}`)}
          </Text>
          <Text variant="title">{formatNumber(latest.score)}</Text>
        </Stack>
        {cutoffs.length > 1 && <ChangeTag latest={latest} previous={cutoffs.at(-2)} />}
      </Row>
      {cutoffs.length > 1 && <CutoffChart cutoffs={cutoffs} />}
      {cutoffs.length === 1 && (
        <Text variant="caption" color="muted">
          {t('cutoffs.singleYear')}
        </Text>
      )}
      {minimumAverage !== undefined && (
        <Text variant="caption">
          {t('cutoffs.minimum', {
            year: programme.minimumGrades.year,
            grade: formatAverage(minimumAverage),
          })}
        </Text>
      )}
      {categories.length > 1 && (
        <Row role="radiogroup">
          <ChipOptions
            options={categories.map((value) => ({ value, label: t(`cutoffs.category.${value}`) }))}
            value={category}
            onChange={setCategory}
          />
        </Row>
      )}
      <SourceLink>{t('cutoffs.source')}</SourceLink>
    </Card>
  );
}
