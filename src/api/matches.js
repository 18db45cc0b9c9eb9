import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/matches', 'get'>} */
export function getMatches(http, stage) {
  return http.get('/matches', { params: { stage } }).then(readBody);
}
