import { useState } from 'react';

import { TimeZoneNote } from '../components/calendar/DateTimeFields';
import {
  ActionSheet,
  Banner,
  EmptyState,
  ListScreen,
  QueryView,
  Row,
  Tag,
  Text,
} from '../components/common';
import { CallList } from '../components/mentors/CallList';
import { MentorCard } from '../components/mentors/MentorCard';
import { CommunityCounts } from '../components/reviews/ReviewsCard';
import { LockedCard } from '../components/store/LockedCard';
import { useBookings, useBookSlot, useMentors } from '../hooks/useBookings';
import { useProgrammeLabel } from '../hooks/useCatalogue';
import { useLocale } from '../hooks/useLocale';
import { useToast } from '../hooks/useToast';

export function MentorBookingScreen({ navigation, route }) {
  const { programmeId } = route.params;
  const { t, formatLongDayAndTime } = useLocale();
  const { showSuccess } = useToast();
  const programmeLabel = useProgrammeLabel(programmeId);
  const mentors = useMentors(programmeId);
  const bookings = useBookings();
  const booking = useBookSlot();
  const [selectedSlot, setSelectedSlot] = useState(null);
  const { items = [], callCredit, isBookingAvailable } = mentors.data ?? {};

  function renderNotice() {
    if (!isBookingAvailable)
      return <Banner tone="warning" message={t('errors.calls_unavailable')} />;
    if (items.length === 0) {
      const action = {
        label: t('advisor.ask'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Advisor' }),
      };
      return (
        <EmptyState
          icon="people-outline"
          title={t('booking.emptyTitle')}
          message={t('booking.emptyMessage')}
          action={action}
        />
      );
    }
    return (
      <Banner message={t(callCredit > 0 ? 'booking.instructions' : 'errors.no_call_credit')} />
    );
  }

  return (
    <ListScreen
      title={t('booking.title')}
      hero={
        <>
          <Text color="onHeader">{programmeLabel}</Text>
          {mentors.data && (
            <Row>
              <Tag
                tone="header"
                icon="videocam-outline"
                label={t('booking.credit', { count: callCredit })}
              />
            </Row>
          )}
        </>
      }
      queries={[mentors, bookings]}
      list={{
        data: items,
        keyExtractor: ({ id }) => id,
        renderItem: (mentor) => (
          <MentorCard
            mentor={mentor}
            canBook={isBookingAvailable && callCredit > 0}
            onSelectSlot={setSelectedSlot}
          />
        ),
      }}
    >
      <CallList bookings={bookings.upcoming.filter(({ role }) => role === 'student')} />
      {mentors.isLocked ? (
        <LockedCard title={t('booking.lockedTitle')} message={t('booking.locked')}>
          <CommunityCounts programmeId={programmeId} />
        </LockedCard>
      ) : (
        <QueryView queries={[mentors]} skeleton={{ cardCount: 2, bodyHeight: 96 }}>
          {renderNotice}
        </QueryView>
      )}
      {items.length > 0 && <TimeZoneNote />}
      {selectedSlot && (
        <ActionSheet
          title={formatLongDayAndTime(selectedSlot.startsAt)}
          message={t('booking.confirmMessage')}
          confirmLabel={t('booking.confirm')}
          confirmVariant="primary"
          action={booking}
          argument={selectedSlot.id}
          onSuccess={() => showSuccess(t('booking.booked'))}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </ListScreen>
  );
}
