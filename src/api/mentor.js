import { readBody } from './client';

/** @import { Result } from './client' */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Result<'/mentor/profile', 'get'>} */
export function getMentorProfile(http) {
  return http.get('/mentor/profile').then(readBody);
}

/** @returns {Result<'/mentor/slots', 'get'>} */
export function getSlots(http) {
  return http.get('/mentor/slots').then(readBody);
}

export async function postSlot(http, startsAt) {
  await http.post('/mentor/slots', { startsAt });
}

export async function deleteSlot(http, slotId) {
  await http.delete(`/mentor/slots/${slotId}`);
}

export async function postApplication(http, { programmeId, bio, proof }) {
  const form = new FormData();
  form.append('programmeId', programmeId);
  form.append('bio', bio);
  form.append('proof', proof.formPart);
  await http.postForm('/mentor/application', form, { timeout: UPLOAD_TIMEOUT_MS });
}
