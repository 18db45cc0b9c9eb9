import { readBody } from './client';

/** @import { Result } from './client' */

export async function requestCode(http, body) {
  await http.post('/auth/code', body);
}

/** @returns {Result<'/auth/verify', 'post'>} */
export function verifyCode(http, body) {
  return http.post('/auth/verify', body).then(readBody);
}

/** @returns {Result<'/auth/google', 'post'>} */
export function exchangeGoogleToken(http, idToken) {
  return http.post('/auth/google', { idToken }).then(readBody);
}

export async function revokeToken(http) {
  await http.post('/auth/sign-out');
}
