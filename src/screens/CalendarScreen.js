import { useState } from 'react';

import { RejectedWrites } from '../components/app/RejectedWrites';
import { Countdown } from '../components/calendar/Countdown';
import { TimeZoneNote } from '../components/calendar/DateTimeFields';
import { DeadlineRow } from '../components/calendar/DeadlineRow';
import { MonthCard } from '../components/calendar/MonthCard';
import { PushBanner } from '../components/calendar/PushBanner';
import { UnreadReminders } from '../components/calendar/UnreadReminders';
import {
  Button,
  Chip,
  EmptyState,
  ListScreen,
  QueryView,
  Row,
  SectionTitle,
} from '../components/common';
import { CallList } from '../components/mentors/CallList';
import { getAthensDay } from '../domain/athensTime';
import { useAccount } from '../hooks/useAccount';
import { useBookings } from '../hooks/useBookings';
import { useDeadlines, useReminders } from '../hooks/useDeadlines';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function CalendarScreen({ navigation }) {
  const { t, formatLongDay } = useLocale();
  const { stage } = useAccount();
  const deadlines = useDeadlines();
  const reminders = useReminders();
  const bookings = useBookings();
  const now = useNow();
  const [selectedDay, setSelectedDay] = useState(null);
  useRefetchOnFocus();

  const allDeadlines = deadlines.data ?? [];
  const openDeadlines = allDeadlines.filter(({ done }) => !done);
  const isShown = (instant) => !selectedDay || getAthensDay(instant) === selectedDay;
  const isArchived = ({ done, system, dueAt }) => (done || system) && Date.parse(dueAt) < now;
  const shownDeadlines = allDeadlines
    .filter(({ dueAt }) => isShown(dueAt))
    .sort((first, second) => isArchived(first) - isArchived(second));
  const filterCalls = (calls) => calls.filter(({ startsAt }) => isShown(startsAt));

  return (
    <ListScreen
      isRoot
      title={t('tabs.Calendar')}
      hero={stage === 'lyceum' && <Countdown deadlines={deadlines.data} isDetailed />}
      queries={[deadlines, reminders, bookings]}
      list={{
        data: shownDeadlines,
        keyExtractor: ({ id }) => id,
        renderItem: (deadline) => <DeadlineRow deadline={deadline} now={now} />,
      }}
      listFooter={<CallList bookings={filterCalls(bookings.past)} />}
    >
      <PushBanner />
      <RejectedWrites resource="deadlines" />
      <UnreadReminders reminders={reminders.data?.items} />
      <MonthCard
        today={getAthensDay(now)}
        eventDays={[
          ...openDeadlines.map(({ dueAt }) => dueAt),
          ...bookings.upcoming.map(({ startsAt }) => startsAt),
        ].map(getAthensDay)}
        selectedDay={selectedDay}
        onSelectDay={setSelectedDay}
      />
      <SectionTitle title={t('calendar.deadlines')}>
        <Button
          isCompact
          icon="add"
          label={t('deadline.new')}
          aria-label={t('deadline.add')}
          onPress={() => navigation.navigate('DeadlineEditor', { day: selectedDay })}
        />
      </SectionTitle>
      {selectedDay && (
        <Row>
          <Chip
            isSelected
            icon="close"
            label={formatLongDay(selectedDay)}
            onPress={() => setSelectedDay(null)}
          />
        </Row>
      )}
      <TimeZoneNote />
      <CallList bookings={filterCalls(bookings.upcoming)} />
      <QueryView queries={[deadlines]}>
        {() =>
          shownDeadlines.length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={t('calendar.emptyTitle')}
              message={t('calendar.emptyMessage')}
            />
          )
        }
      </QueryView>
    </ListScreen>
  );
}
