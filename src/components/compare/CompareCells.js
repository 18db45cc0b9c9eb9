import { getLatestCutoff, listRecentCutoffs } from '../../domain/cutoffs';
import { useCareers } from '../../hooks/useCareers';
import { useLocale } from '../../hooks/useLocale';
import { useMatch } from '../../hooks/useMatches';
import { STATUS_TONES } from '../admission/LikelihoodTag';
import { Text } from '../common';
import { ScoreRing } from '../programme/ScoreRing';
import { Sparkline } from './Sparkline';

function CellValue({ value, note, noteColor = 'muted' }) {
  const { t } = useLocale();
  if (!value)
    return (
      <Text variant="caption" color="muted">
        {note ?? t('common.unknown')}
      </Text>
    );
  return (
    <>
      <Text variant="label">{value}</Text>
      {note && (
        <Text variant="caption" color={noteColor}>
          {note}
        </Text>
      )}
    </>
  );
}

export function MatchCell({ programme }) {
  const { t } = useLocale();
  const { match, isLocked } = useMatch(programme);
  return match ? (
    <ScoreRing score={match.score} />
  ) : (
    <CellValue note={isLocked ? t('compare.locked') : '–'} />
  );
}

export function CutoffCell({ programme }) {
  const { t, formatNumber } = useLocale();
  const cutoff = getLatestCutoff(programme);
  return cutoff ? (
    <CellValue value={formatNumber(cutoff.score)} note={cutoff.year} />
  ) : (
    <CellValue note={t('compare.noCutoff')} />
  );
}

export function TrendCell({ programme, color }) {
  const { formatChange } = useLocale();
  const cutoffs = listRecentCutoffs(programme);
  if (cutoffs.length < 2) return <CellValue note="–" />;
  const [first, last] = [cutoffs[0], cutoffs.at(-1)];
  return (
    <>
      <Sparkline scores={cutoffs.map(({ score }) => score)} color={color} />
      <CellValue
        value={formatChange(last.score - first.score)}
        note={`${first.year}–${last.year}`}
      />
    </>
  );
}

export function PointsCell({ assessment }) {
  const { t, formatNumber } = useLocale();
  if (!assessment) return <CellValue note="–" />;
  const { points, status } = assessment;
  return (
    <CellValue
      value={points !== null && formatNumber(points)}
      note={t(`admission.status.${status}`)}
      noteColor={STATUS_TONES[status]}
    />
  );
}

export function DurationCell({ programme }) {
  const { describeDuration } = useLocale();
  return <CellValue value={programme.durationYears && describeDuration(programme.durationYears)} />;
}

export function CityCell({ programme }) {
  return <CellValue value={programme.city} />;
}

export function SalaryCell({ programme }) {
  const { t, formatEuros, getPayGroupName } = useLocale();
  const { data } = useCareers(programme.id);
  if (!data) return <CellValue note={t('compare.notLoaded')} />;
  const pay = data.typicalPay;
  if (!pay) return <CellValue />;
  return (
    <CellValue
      value={formatEuros(pay.median)}
      note={`${getPayGroupName(pay)}, ${pay.source} ${pay.year}`}
    />
  );
}
