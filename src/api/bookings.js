import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/programmes/{programme_id}/mentors', 'get'>} */
export function getMentors(http, programmeId) {
  return http.get(`/programmes/${programmeId}/mentors`).then(readBody);
}

/** @returns {Result<'/bookings', 'get'>} */
export function getBookings(http) {
  return http.get('/bookings').then(readBody);
}

export async function postBooking(http, slotId) {
  await http.post('/bookings', { slotId });
}

export async function deleteBooking(http, bookingId) {
  await http.delete(`/bookings/${bookingId}`);
}
