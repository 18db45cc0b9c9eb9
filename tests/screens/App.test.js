import { screen } from '@testing-library/react-native';

import { dropConnection, rejectWith } from '../support/fakeHttpServer';
import { buildDeadline } from '../support/records';
import { openTab, pressButton, pressRole, renderApp } from '../support/renderApp';

/** Queues a write that the server answers with 401, and signs in again as `userId`. */
async function signInAfterExpiry(userId, routes) {
  const writeRoute = 'PUT /deadlines/deadline-1/done';
  const { server } = await renderApp({
    routes: {
      'GET /deadlines': { items: [buildDeadline()] },
      [writeRoute]: rejectWith(401, 'unauthorized'),
    },
  });
  await openTab('Calendar');
  await pressRole('checkbox', 'Essay');
  Object.assign(server.routes, {
    [writeRoute]: null,
    'POST /auth/google': { token: 'token-2', userId },
    ...routes,
  });
  server.requests.length = 0;
  await pressButton('Sign in with Google');
  return server.listBodies(writeRoute);
}

it('sends the writes of an expired session when the same account signs in', async () => {
  expect(await signInAfterExpiry('user-1')).toEqual([{ done: true }]);
});

it('does not send them as another account', async () => {
  expect(await signInAfterExpiry('user-2')).toEqual([]);
});

it('does not show one account’s cache to another', async () => {
  await signInAfterExpiry('user-2', { 'GET /deadlines': dropConnection });

  expect(screen.getByText('Hi, Pupil')).toBeOnTheScreen();
  expect(screen.queryByText('Essay')).toBeNull();
});

it('recovers from a rendering error caused by cached data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { server } = await renderApp({ routes: { 'GET /deadlines': { items: 'malformed' } } });
  server.routes['GET /deadlines'] = { items: [] };

  await pressButton('Download the data again');

  expect(screen.getByText('Hi, Pupil')).toBeOnTheScreen();
  consoleError.mockRestore();
});
