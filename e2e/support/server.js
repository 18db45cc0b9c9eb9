import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_PORT } from './ports';

export const API_URL = `http://127.0.0.1:${API_PORT}`;

export async function callApi(method, path, { session, body } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${session?.token}`,
      Connection: 'close',
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export function createEmail(domain = 'example.com') {
  return `test-${randomUUID().slice(0, 8)}@${domain}`;
}

/** Creates an account of its own for one test, and returns its session and address. */
export async function createAccount(persona, options) {
  const email = createEmail();
  return {
    email,
    ...(await callApi('POST', '/dev/logins', { body: { persona, email, ...options } })),
  };
}

export async function createBookedCall(minutesAhead) {
  const student = await createAccount('pass_holder');
  const mentor = await createAccount('mentor', { ministryCode: '0231' });
  await callApi('POST', '/dev/bookings', {
    body: { studentId: student.userId, mentorId: mentor.userId, minutesAhead },
  });
  return { student, mentor };
}

export function listMailTexts(email) {
  return callApi('GET', `/dev/mail?recipient=${email}`);
}

export async function readSignInCode(email) {
  await expect.poll(() => listMailTexts(email)).not.toEqual([]);
  return (await listMailTexts(email)).at(-1).match(/\d{6}/)[0];
}
