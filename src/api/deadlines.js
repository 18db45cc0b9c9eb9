import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/deadlines', 'get'>} */
export function getDeadlines(http) {
  return http.get('/deadlines').then(readBody);
}

/** @returns {Result<'/deadlines/{deadline_id}', 'put'>} */
export function putDeadline(http, { id: deadlineId, title, dueAt }) {
  return http.put(`/deadlines/${deadlineId}`, { title, dueAt }).then(readBody);
}

/** @returns {Result<'/deadlines/{deadline_id}/done', 'put'>} */
export function putDeadlineDone(http, { id: deadlineId, done }) {
  return http.put(`/deadlines/${deadlineId}/done`, { done }).then(readBody);
}

export async function deleteDeadline(http, { id: deadlineId }) {
  await http.delete(`/deadlines/${deadlineId}`);
}

/** @returns {Result<'/reminders', 'get'>} */
export function getReminders(http) {
  return http.get('/reminders').then(readBody);
}

export async function markRemindersRead(http, ids) {
  await http.post('/reminders/read', { ids });
}
