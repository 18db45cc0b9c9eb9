import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/programmes/{programme_id}/community', 'get'>} */
export function getCommunity(http, programmeId) {
  return http.get(`/programmes/${programmeId}/community`).then(readBody);
}

/** @returns {Result<'/programmes/{programme_id}/reviews', 'get'>} */
export function getReviews(http, programmeId) {
  return http.get(`/programmes/${programmeId}/reviews`).then(readBody);
}

export async function putReview(http, { programmeId, rating, body }) {
  await http.put(`/programmes/${programmeId}/review`, { rating, body });
}

export async function deleteReview(http, programmeId) {
  await http.delete(`/programmes/${programmeId}/review`);
}
