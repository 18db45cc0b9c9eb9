import { useNavigation } from '@react-navigation/native';

import { countDaysBetween, getAthensDay } from '../../domain/athensTime';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { ListCard, ListRow, Tag } from '../common';

export function NextDeadline({ deadlines }) {
  const { t, formatLongDay, getDeadlineTitle } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  // The header already counts down to the exam start.
  const deadline = deadlines.find(
    ({ done, isExamStart, dueAt }) => !done && !isExamStart && Date.parse(dueAt) >= now,
  );

  return (
    <ListCard>
      {deadline ? (
        <ListRow
          icon="alarm-outline"
          title={getDeadlineTitle(deadline)}
          subtitle={formatLongDay(deadline.dueAt)}
          trailing={
            <Tag
              tone="warning"
              label={t('home.dueIn', {
                count: countDaysBetween(getAthensDay(now), getAthensDay(deadline.dueAt)),
              })}
            />
          }
          onPress={() => navigation.navigate('Calendar')}
        />
      ) : (
        <ListRow
          icon="alarm-outline"
          title={t('deadline.add')}
          subtitle={t('deadline.reminderRule')}
          onPress={() => navigation.navigate('DeadlineEditor')}
        />
      )}
    </ListCard>
  );
}
