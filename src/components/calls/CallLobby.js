import { useProgrammeLabel } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { useHasPassed } from '../../hooks/useNow';
import { useServices } from '../../hooks/useScope';
import { TimeZoneNote } from '../calendar/DateTimeFields';
import { Banner, Button, Card, EmptyState, IconText, Text } from '../common';
import { Avatar } from '../mentors/Avatar';
import { BookingActions } from './BookingActions';

/** A booking before and after its call. `callState` is the state of the last attempt to join. */
export function CallLobby({ booking, peerName, callState, onJoin }) {
  const { t, describeError, formatDayAndTime, formatLongDayAndTime } = useLocale();
  const { openSettings } = useServices();
  const programmeLabel = useProgrammeLabel(booking.programmeId);
  const isOpen = useHasPassed(booking.opensAt);
  const hasTimeRunOut = useHasPassed(booking.endsAt);
  const { status, endReason, errorCode } = callState ?? {};
  const isMentorAbsent = [booking.state, endReason].includes('no_show');
  const isOver =
    hasTimeRunOut || booking.state !== 'booked' || (status === 'ended' && endReason !== 'left');

  function renderStatus() {
    if (isMentorAbsent)
      return (
        <EmptyState
          icon="person-remove-outline"
          tone="warning"
          title={t('call.absentTitle')}
          message={t(`call.absentMessage.${booking.role}`)}
        />
      );
    if (isOver)
      return <EmptyState icon="checkmark-circle-outline" tone="success" title={t('call.ended')} />;
    return (
      <>
        {!isOpen && (
          <Banner
            icon="time-outline"
            title={t('errors.call_not_open')}
            message={t('call.opensAt', { time: formatDayAndTime(booking.opensAt) })}
          />
        )}
        {status === 'denied' && (
          <Banner
            tone="danger"
            icon="mic-off-outline"
            message={t('call.microphoneDenied')}
            actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
          />
        )}
        {status === 'failed' && (
          <Banner tone="danger" message={describeError({ code: errorCode })} />
        )}
        {status === 'ended' && <Banner message={t('call.rejoinHint')} />}
        <Button icon="call" label={t('call.join')} disabled={!isOpen} onPress={onJoin} />
        <IconText icon="shield-checkmark-outline" color="muted">
          {t('call.safety')}
        </IconText>
      </>
    );
  }

  return (
    <>
      <Card gap="xs" style={{ alignItems: 'center' }}>
        <Avatar name={peerName} />
        <Text variant="heading" align="center">
          {peerName}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {programmeLabel}
        </Text>
        <Text variant="bodyStrong" align="center">
          {formatLongDayAndTime(booking.startsAt)}
        </Text>
        <TimeZoneNote />
      </Card>
      {renderStatus()}
      <BookingActions booking={booking} isOver={isOver} />
    </>
  );
}
