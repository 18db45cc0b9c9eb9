import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/me', 'get'>} */
export function getAccount(http) {
  return http.get('/me').then(readBody);
}

/** @returns {Result<'/me', 'patch'>} */
export function patchAccount(http, changes) {
  return http.patch('/me', changes).then(readBody);
}

export async function deleteAccount(http) {
  await http.delete('/me');
}

/** @returns {Result<'/me/export', 'get'>} */
export function getAccountExport(http) {
  return http.get('/me/export').then(readBody);
}

/** @returns {Result<'/me/activity', 'post'>} */
export function postActivity(http) {
  return http.post('/me/activity').then(readBody);
}

/** @returns {Result<'/me/comparisons/{comparison_id}', 'put'>} */
export function putComparison(http, comparisonId) {
  return http.put(`/me/comparisons/${comparisonId}`).then(readBody);
}
