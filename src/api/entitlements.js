import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/entitlements', 'get'>} */
export function getEntitlements(http) {
  return http.get('/entitlements').then(readBody);
}

/** @returns {Result<'/entitlements', 'post'>} */
export function postReceipt(http, { store, kind, receipt }) {
  return http.post('/entitlements', { store, kind, receipt }).then(readBody);
}
