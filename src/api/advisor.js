import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/advisor/messages', 'get'>} */
export function getAdvisorMessages(http) {
  return http.get('/advisor/messages').then(readBody);
}
