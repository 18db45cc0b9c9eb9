import { deleteBooking, getBookings, getMentors, postBooking } from '../api/bookings';
import { useApiAction, useApiQuery } from './useApi';
import { usePassQuery } from './useEntitlements';
import { useNow } from './useNow';

const BOOKING_QUERIES = ['bookings', 'mentors', 'slots'];

export function useMentors(programmeId) {
  return usePassQuery(['mentors', programmeId], getMentors, { staleTime: 0 });
}

/** Queries the user's calls, as student and as mentor, and splits them into `upcoming` and `past`. */
export function useBookings() {
  const query = useApiQuery(['bookings'], getBookings, { staleTime: 0 });
  const now = useNow();
  const bookings = query.data?.items ?? [];
  const upcoming = bookings.filter(
    ({ state, endsAt }) => state === 'booked' && Date.parse(endsAt) > now,
  );
  return { ...query, upcoming, past: bookings.filter((booking) => !upcoming.includes(booking)) };
}

export function useBookSlot() {
  return useApiAction(postBooking, BOOKING_QUERIES, { isErrorInline: true });
}

export function useCancelBooking() {
  return useApiAction(deleteBooking, BOOKING_QUERIES, { isErrorInline: true });
}
