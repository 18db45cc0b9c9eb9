import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/programmes/{programme_id}/careers', 'get'>} */
export function getCareers(http, programmeId) {
  return http.get(`/programmes/${programmeId}/careers`).then(readBody);
}
