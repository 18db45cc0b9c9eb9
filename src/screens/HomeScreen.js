import { Countdown } from '../components/calendar/Countdown';
import { UnreadReminders } from '../components/calendar/UnreadReminders';
import { ListCard, Screen, Tag, Text, Touchable } from '../components/common';
import { NextDeadline } from '../components/home/NextDeadline';
import { Shortcuts } from '../components/home/Shortcuts';
import { TopMatches } from '../components/home/TopMatches';
import { WeekStrip } from '../components/home/WeekStrip';
import { CallList } from '../components/mentors/CallList';
import { isMentoringOffered, MentoringRow } from '../components/mentors/MentoringRow';
import { QuestionnaireInvitation } from '../components/results/QuestionnaireInvitation';
import { useAccountQuery } from '../hooks/useAccount';
import { useBookings } from '../hooks/useBookings';
import { useCatalogue } from '../hooks/useCatalogue';
import { useDeadlines, useReminders } from '../hooks/useDeadlines';
import { useLocale } from '../hooks/useLocale';
import { useMatches } from '../hooks/useMatches';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const account = useAccountQuery();
  const { displayName, stage, streakDays, hasResults } = account.data;
  const catalogue = useCatalogue();
  const matches = useMatches(stage);
  const deadlines = useDeadlines();
  const reminders = useReminders();
  const bookings = useBookings();
  useRefetchOnFocus();

  return (
    <Screen
      isRoot
      title={t('home.greeting', { name: displayName })}
      actions={
        <Touchable
          aria-label={t('profile.streak', { count: streakDays })}
          style={{ justifyContent: 'center' }}
          onPress={() => navigation.navigate('Profile')}
        >
          <Tag tone="header" icon="flame" label={streakDays} />
        </Touchable>
      }
      hero={
        <>
          {stage === 'lyceum' ? (
            <Countdown deadlines={deadlines.data} />
          ) : (
            <Text color="onHeader">{t(`stages.${stage}.tagline`)}</Text>
          )}
          <WeekStrip />
        </>
      }
      queries={[
        account,
        catalogue,
        deadlines,
        reminders,
        bookings,
        ...(hasResults ? [matches] : []),
      ]}
    >
      <UnreadReminders reminders={reminders.data?.items} />
      <CallList bookings={bookings.upcoming.slice(0, 1)} />
      {hasResults ? (
        <TopMatches matches={matches} catalogue={catalogue} />
      ) : (
        <QuestionnaireInvitation />
      )}
      <Shortcuts />
      {deadlines.data && <NextDeadline deadlines={deadlines.data} />}
      {isMentoringOffered(account.data) && (
        <ListCard>
          <MentoringRow />
        </ListCard>
      )}
    </Screen>
  );
}
