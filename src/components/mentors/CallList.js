import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { ListCard, ListRow } from '../common';

export function CallList({ bookings }) {
  const { t, formatLongDayAndTime } = useLocale();
  const navigation = useNavigation();
  if (bookings.length === 0) return null;
  return (
    <ListCard>
      {bookings.map(({ id, peerName, startsAt, state }) => (
        <ListRow
          key={id}
          icon="videocam"
          tone={state === 'booked' ? 'success' : 'muted'}
          title={t('call.with', { name: peerName ?? t('call.deletedPeer') })}
          subtitle={formatLongDayAndTime(startsAt)}
          onPress={() => navigation.navigate('Call', { bookingId: id })}
        />
      ))}
    </ListCard>
  );
}
