import { DAY_MS } from '../../domain/athensTime';
import { computeCountdown } from '../../domain/countdown';
import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { HeroFigure, Row, Stack, Text } from '../common';

const EXAM_PERIOD_MS = 30 * DAY_MS;

function getExamPhase(examStart, now) {
  if (!examStart) return 'unknown';
  return now - Date.parse(examStart.dueAt) < EXAM_PERIOD_MS ? 'started' : 'finished';
}

/** The time left to the exam start among `deadlines`. `isDetailed` centres it and adds the hours. */
export function Countdown({ deadlines, isDetailed }) {
  const { t } = useLocale();
  const { examYear } = useAccount();
  const now = useNow();
  const examStart = deadlines?.find(({ isExamStart }) => isExamStart);
  const countdown = examStart && computeCountdown(examStart.dueAt, now);

  if (!countdown) {
    return (
      <Stack align={isDetailed ? 'center' : 'flex-start'}>
        <Text variant="caption" color="onHeaderMuted">
          {t('countdown.exams', { year: examYear })}
        </Text>
        <Text variant="heading" color="onHeader">
          {deadlines ? t(`countdown.${getExamPhase(examStart, now)}`) : '…'}
        </Text>
      </Stack>
    );
  }

  const { days, hours } = countdown;
  if (!isDetailed && days > 0)
    return <HeroFigure value={days} unit={t('countdown.daysLeft', { count: days })} />;
  return (
    <Stack align="center">
      <Text variant="caption" color="onHeaderMuted">
        {t('countdown.until')}
      </Text>
      <Row gap="md" wrap justify="center">
        <HeroFigure value={days} unit={t('countdown.days', { count: days })} />
        <HeroFigure value={hours} unit={t('countdown.hours', { count: hours })} />
      </Row>
    </Stack>
  );
}
