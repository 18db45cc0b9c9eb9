import { readBody } from './client';

/** @import { Result } from './client' */

export async function postReport(http, report) {
  await http.post('/reports', report);
}

/** @returns {Result<'/blocks', 'get'>} */
export function getBlocks(http) {
  return http.get('/blocks').then(readBody);
}

export async function putBlock(http, mentorId) {
  await http.put(`/blocks/${mentorId}`);
}

export async function deleteBlock(http, mentorId) {
  await http.delete(`/blocks/${mentorId}`);
}
