import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/grades', 'get'>} */
export function getGrades(http) {
  return http.get('/grades').then(readBody);
}

/** @returns {Result<'/grades', 'put'>} */
export function putGrades(http, gradeSheet) {
  return http.put('/grades', gradeSheet).then(readBody);
}

/** @returns {Result<'/shortlist', 'get'>} */
export function getShortlist(http) {
  return http.get('/shortlist').then(readBody);
}

/** @returns {Result<'/shortlist/{programme_id}', 'put'>} */
export function addToShortlist(http, { id: programmeId }) {
  return http.put(`/shortlist/${programmeId}`).then(readBody);
}

/** @returns {Result<'/shortlist/{programme_id}', 'delete'>} */
export function removeFromShortlist(http, { id: programmeId }) {
  return http.delete(`/shortlist/${programmeId}`).then(readBody);
}

/** @returns {Result<'/shortlist', 'put'>} */
export function reorderShortlist(http, { programmeIds }) {
  return http.put('/shortlist', { programmeIds }).then(readBody);
}
