import { useNavigation } from '@react-navigation/native';

import { useCancelBooking } from '../../hooks/useBookings';
import { useLocale } from '../../hooks/useLocale';
import { useHasPassed } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useToggle } from '../../hooks/useToggle';
import { ActionSheet, ListCard, ListRow } from '../common';
import { BlockSheet } from '../mentors/BlockSheet';
import { ReportSheet } from '../mentors/ReportSheet';

export function BookingActions({ booking, isOver }) {
  const { t, formatDayAndTime } = useLocale();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const cancellation = useCancelBooking();
  const cancelSheet = useToggle();
  const reportSheet = useToggle();
  const blockSheet = useToggle();
  const { id, role, mentorId, cancellableUntil } = booking;
  const isStudent = role === 'student';
  const isPastNotice = useHasPassed(cancellableUntil);
  const isCancellable = !isOver && !(isStudent && isPastNotice);

  function handleCancelled() {
    navigation.goBack();
    showSuccess(t('call.cancelled'));
  }

  if (!isStudent && !isCancellable) return null;
  return (
    <>
      <ListCard>
        {isCancellable && (
          <ListRow
            icon="close-circle-outline"
            tone="danger"
            title={t(`call.cancel.${role}.title`)}
            subtitle={
              isStudent && t('call.cancellableUntil', { time: formatDayAndTime(cancellableUntil) })
            }
            onPress={cancelSheet.open}
          />
        )}
        {isStudent && (
          <ListRow
            icon="flag-outline"
            title={t('moderation.reportCall')}
            onPress={reportSheet.open}
          />
        )}
        {isStudent && mentorId && (
          <ListRow
            icon="ban-outline"
            title={t('moderation.blockMentor')}
            onPress={blockSheet.open}
          />
        )}
      </ListCard>
      {cancelSheet.isOpen && (
        <ActionSheet
          title={t(`call.cancel.${role}.title`)}
          message={t(`call.cancel.${role}.message`)}
          confirmLabel={t('call.confirmCancel')}
          action={cancellation}
          argument={id}
          onSuccess={handleCancelled}
          onClose={cancelSheet.close}
        />
      )}
      {reportSheet.isOpen && (
        <ReportSheet
          title={t('moderation.reportCall')}
          target={{ bookingId: id }}
          onClose={reportSheet.close}
        />
      )}
      {blockSheet.isOpen && <BlockSheet mentorId={mentorId} onClose={blockSheet.close} />}
    </>
  );
}
