import { readBody } from './client';

/** @import { Result } from './client' */

/** @returns {Result<'/questionnaire', 'get'>} */
export function getQuestionnaire(http, language) {
  return http.get('/questionnaire', { params: { language } }).then(readBody);
}

export async function putAnswer(http, { itemId, value }) {
  await http.put(`/questionnaire/answers/${itemId}`, { value });
}

export async function deleteAnswers(http) {
  await http.delete('/questionnaire/answers');
}

export async function submitQuestionnaire(http) {
  await http.post('/questionnaire/submit');
}
