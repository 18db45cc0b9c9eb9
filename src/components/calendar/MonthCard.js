import { Calendar } from 'react-native-calendars';

import { createAthensDate } from '../../domain/athensTime';
import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/CalendarStyles';
import { useTheme } from '../../styles/themeContext';
import { Card, IconButton, Row, Stack, Text, Touchable } from '../common';

const MONDAY = 1;

function MonthHeader({ month, addMonth }) {
  const { t } = useLocale();
  const [sunday, ...otherWeekdays] = t('calendar.weekdays', { returnObjects: true });
  return (
    <Stack>
      <Row>
        <IconButton
          icon="chevron-back"
          color="text"
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="label" align="center" aria-live="polite" grow>
          {t(`calendar.months.${month.getMonth()}`)} {month.getFullYear()}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="text"
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {[...otherWeekdays, sunday].map((name) => (
          <Text
            key={name}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            grow
          >
            {name}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

function DayCell({ date, marking = {}, onPress }) {
  const styles = useStyles();
  const { t, formatLongDay } = useLocale();
  const { isToday, hasEvents, isSelected } = marking;
  const label = [
    formatLongDay(createAthensDate(date.dateString, '12:00')),
    hasEvents && t('calendar.hasDeadlines'),
  ];
  const eventColor = hasEvents ? 'warning' : 'text';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.dayTarget}
      onPress={() => onPress(date)}
    >
      <Stack
        style={[
          styles.day,
          hasEvents && styles.eventDay,
          isToday && styles.today,
          isSelected && styles.selectedDay,
        ]}
      >
        <Text
          variant={isToday || hasEvents ? 'bodyStrong' : 'body'}
          color={isToday ? 'onPrimary' : eventColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </Stack>
    </Touchable>
  );
}

export function MonthCard({ today, eventDays, selectedDay, onSelectDay }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const markings = [today, selectedDay, ...eventDays].filter(Boolean).map((day) => [
    day,
    {
      isToday: day === today,
      isSelected: day === selectedDay,
      hasEvents: eventDays.includes(day),
    },
  ]);
  return (
    <Card style={styles.month}>
      <Calendar
        current={today}
        firstDay={MONDAY}
        hideExtraDays
        markedDates={Object.fromEntries(markings)}
        customHeader={MonthHeader}
        dayComponent={DayCell}
        theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
        onDayPress={({ dateString }) => onSelectDay(dateString === selectedDay ? null : dateString)}
      />
    </Card>
  );
}
