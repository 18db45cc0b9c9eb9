import { CallLobby } from '../components/calls/CallLobby';
import { CallRoomView } from '../components/calls/CallRoomView';
import { EmptyState, QueryView, Screen } from '../components/common';
import { useBookings } from '../hooks/useBookings';
import { useCall } from '../hooks/useCall';
import { useLocale } from '../hooks/useLocale';

const IN_ROOM_STATUSES = ['connecting', 'waiting', 'connected', 'reconnecting'];

export function CallScreen({ route }) {
  const { t } = useLocale();
  const bookings = useBookings();
  const booking = bookings.data?.items.find(({ id }) => id === route.params.bookingId);
  const { state, controls, joinCall } = useCall(booking?.roomId);
  const peerName = booking?.peerName ?? t('call.deletedPeer');

  if (booking && IN_ROOM_STATUSES.includes(state?.status)) {
    return (
      <CallRoomView peerName={peerName} endsAt={booking.endsAt} state={state} controls={controls} />
    );
  }
  return (
    <Screen title={t('call.title')} queries={[bookings]}>
      <QueryView queries={[bookings]} skeleton={{ cardCount: 1, bodyHeight: 96 }}>
        {() =>
          booking ? (
            <CallLobby booking={booking} peerName={peerName} callState={state} onJoin={joinCall} />
          ) : (
            <EmptyState icon="close-circle-outline" tone="muted" title={t('call.cancelled')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
