import { View } from 'react-native';

import { countDaysBetween, getAthensDay, listWeekDays } from '../../domain/athensTime';
import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../styles/HomeStyles';
import { Row, Stack, Text } from '../common';

/** This week's days, with those of the current streak highlighted. */
export function WeekStrip() {
  const styles = useStyles();
  const { t } = useLocale();
  const { streakDays, lastActiveDate } = useAccount();
  const today = getAthensDay(useNow());
  const weekdayNames = t('calendar.weekdays', { returnObjects: true });
  return (
    <Row gap="none" justify="space-between" aria-hidden>
      {listWeekDays(today).map((day) => {
        const daysAgo = countDaysBetween(day, lastActiveDate);
        const isInStreak = daysAgo >= 0 && daysAgo < streakDays;
        const date = new Date(day);
        return (
          <Stack key={day} align="center" gap="xs">
            <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={1.3}>
              {weekdayNames[date.getUTCDay()]}
            </Text>
            <View
              style={[styles.day, isInStreak && styles.streakDay, day === today && styles.today]}
            >
              <Text
                variant="bodyStrong"
                color={day === today ? 'onAccent' : 'onHeader'}
                maxFontSizeMultiplier={1.3}
              >
                {date.getUTCDate()}
              </Text>
            </View>
          </Stack>
        );
      })}
    </Row>
  );
}
