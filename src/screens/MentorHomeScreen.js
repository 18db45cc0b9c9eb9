import { Button, Card, QueryView, Screen, SectionTitle, Text } from '../components/common';
import { CallList } from '../components/mentors/CallList';
import { SlotEditor } from '../components/mentors/SlotEditor';
import { Stars } from '../components/reviews/Stars';
import { useBookings } from '../hooks/useBookings';
import { useProgrammeLabel } from '../hooks/useCatalogue';
import { useLocale } from '../hooks/useLocale';
import { useMentorProfile, useSlots } from '../hooks/useMentor';

export function MentorHomeScreen({ navigation }) {
  const { t } = useLocale();
  const profile = useMentorProfile();
  const slots = useSlots();
  const bookings = useBookings();
  const programmeId = profile.data?.application?.programmeId;
  const programmeLabel = useProgrammeLabel(programmeId);
  const queries = [profile, slots, bookings];

  return (
    <Screen
      title={t('mentorHome.title')}
      headerContent={<Text color="onHeader">{programmeLabel}</Text>}
      queries={queries}
    >
      <QueryView queries={queries}>
        {({ review }, { items }) => (
          <>
            <SectionTitle title={t('mentorHome.calls')} />
            {bookings.upcoming.length === 0 && (
              <Card>
                <Text color="muted">{t('mentorHome.noCalls')}</Text>
              </Card>
            )}
            <CallList bookings={bookings.upcoming} />
            <SlotEditor slots={items} />
            <SectionTitle title={t('reviews.own')} />
            <Card>
              {review && <Stars rating={review.rating} />}
              <Text color={review ? 'text' : 'muted'}>{review?.body ?? t('reviews.prompt')}</Text>
              <Button
                variant="secondary"
                isCompact
                icon="create-outline"
                label={t(review ? 'reviews.edit' : 'reviews.write')}
                onPress={() => navigation.navigate('ReviewEditor', { programmeId, review })}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
