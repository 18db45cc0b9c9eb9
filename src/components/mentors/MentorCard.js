import { getAthensDay } from '../../domain/athensTime';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { Card, Chip, Divider, IconButton, Row, Stack, Text } from '../common';
import { Avatar } from './Avatar';
import { BlockSheet } from './BlockSheet';

export function MentorCard({ mentor, canBook, onSelectSlot }) {
  const { t, formatLongDay, formatTime, formatLongDayAndTime } = useLocale();
  const blockSheet = useToggle();
  const slots = mentor.slots.map((slot) => ({ ...slot, day: getAthensDay(slot.startsAt) }));
  return (
    <Card role="group" aria-label={mentor.displayName}>
      <Row gap="md">
        <Avatar name={mentor.displayName} />
        <Stack grow>
          <Text variant="label">{mentor.displayName}</Text>
          <Text variant="caption" color="success">
            {t('booking.verified')}
          </Text>
        </Stack>
        <IconButton
          icon="ban-outline"
          color="muted"
          label={t('moderation.blockMentor')}
          onPress={blockSheet.open}
        />
      </Row>
      <Text>{mentor.bio}</Text>
      <Divider />
      {slots.length === 0 && (
        <Text variant="caption" color="muted">
          {t('booking.noSlots')}
        </Text>
      )}
      {[...new Set(slots.map(({ day }) => day))].map((day) => (
        <Stack key={day} gap="sm">
          <Text variant="captionStrong" color="muted">
            {formatLongDay(day)}
          </Text>
          <Row wrap>
            {slots
              .filter((slot) => slot.day === day)
              .map((slot) => (
                <Chip
                  key={slot.id}
                  label={formatTime(slot.startsAt)}
                  aria-label={formatLongDayAndTime(slot.startsAt)}
                  disabled={!canBook}
                  onPress={() => onSelectSlot(slot)}
                />
              ))}
          </Row>
        </Stack>
      ))}
      {blockSheet.isOpen && <BlockSheet mentorId={mentor.id} onClose={blockSheet.close} />}
    </Card>
  );
}
