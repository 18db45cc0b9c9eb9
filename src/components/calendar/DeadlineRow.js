import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useDeadlineWrites } from '../../hooks/useDeadlines';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useScope';
import { useStyles } from '../../styles/CalendarStyles';
import { Card, Icon, IconButton, IconText, Row, Stack, Text, Touchable } from '../common';

export function DeadlineRow({ deadline, now }) {
  const styles = useStyles();
  const { t, formatDayAndTime, getDeadlineTitle } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { toggleDone } = useDeadlineWrites();
  const { dueAt, done, system, nextReminderAt, isPending } = deadline;
  const title = getDeadlineTitle(deadline);
  const isOverdue = !done && Date.parse(dueAt) < now;
  const Body = system ? View : Touchable;

  function handleToggle() {
    haptics.playSelection();
    toggleDone(deadline);
  }

  return (
    <Card style={{ paddingVertical: 0 }}>
      <Row gap="xs" style={styles.deadline}>
        <IconButton
          role="checkbox"
          aria-checked={done}
          icon={done ? 'checkmark-circle' : 'ellipse-outline'}
          color={done ? 'success' : 'muted'}
          label={title}
          onPress={handleToggle}
        />
        <Body
          style={styles.deadlineText}
          onPress={() => navigation.navigate('DeadlineEditor', { deadline })}
        >
          <Stack grow>
            <Text variant="bodyStrong" style={done && styles.doneTitle}>
              {title}
            </Text>
            <Text variant="caption" color={isOverdue ? 'danger' : 'muted'}>
              {[
                formatDayAndTime(dueAt),
                isOverdue && t('deadline.overdue'),
                system && t('deadline.system'),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {!done && nextReminderAt && (
              <IconText icon="notifications-outline" color="muted">
                {t('deadline.nextReminder', { time: formatDayAndTime(nextReminderAt) })}
              </IconText>
            )}
            {isPending && (
              <IconText icon="cloud-upload-outline" color="warning">
                {t('writes.pending')}
              </IconText>
            )}
          </Stack>
          {!system && <Icon name="chevron-forward" size={18} color="muted" />}
        </Body>
      </Row>
    </Card>
  );
}
