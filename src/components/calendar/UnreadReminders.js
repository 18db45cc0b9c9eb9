import { useMarkRemindersRead } from '../../hooks/useDeadlines';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../styles/theme';
import { Card, IconButton, ListRow } from '../common';

export function UnreadReminders({ reminders = [] }) {
  const { t, formatLongDayAndTime, getDeadlineTitle } = useLocale();
  const markRead = useMarkRemindersRead();
  if (reminders.length === 0) return null;
  return (
    <Card
      isHighlighted
      gap="none"
      style={{ paddingVertical: SPACING.xs, paddingRight: SPACING.xs }}
    >
      {reminders.map((reminder) => (
        <ListRow
          key={reminder.id}
          icon="notifications"
          tone="warning"
          title={t('reminders.title', { title: getDeadlineTitle(reminder) })}
          subtitle={formatLongDayAndTime(reminder.dueAt)}
          trailing={
            <IconButton
              icon="close"
              color="muted"
              label={t('reminders.markRead')}
              onPress={() => markRead.run([reminder.id])}
            />
          }
        />
      ))}
    </Card>
  );
}
