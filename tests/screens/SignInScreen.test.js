import { screen } from '@testing-library/react-native';

import { dropConnection } from '../support/fakeHttpServer';
import { advanceTime, pressButton, renderApp, SESSION, typeText } from '../support/renderApp';

async function requestCode(routes) {
  const app = await renderApp({ session: null, routes: { 'POST /auth/code': null, ...routes } });
  await typeText('Your e-mail', ' pupil@example.com ');
  await pressButton('Send me a code');
  return app;
}

it('sends the trimmed address and the language', async () => {
  const { server } = await requestCode();

  expect(server.listBodies('POST /auth/code')).toEqual([
    { email: 'pupil@example.com', language: 'en' },
  ]);
});

it('shows an error beside a malformed address', async () => {
  await renderApp({ session: null });

  await typeText('Your e-mail', 'pupil@');
  await pressButton('Send me a code');

  expect(screen.getByText(/Enter an address such as/)).toBeOnTheScreen();
});

it('stays on Sign-in with a toast when the server is unreachable', async () => {
  await renderApp({ session: null, routes: { 'POST /auth/google': dropConnection } });

  await pressButton('Sign in with Google');

  expect(screen.getByText(/We could not connect/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeEnabled();
});

it('opens Home for a returning user who pastes a code with a space', async () => {
  await requestCode({ 'POST /auth/verify': SESSION });

  await typeText('Six-digit code', '123 456');

  expect(screen.getByText('Hi, Pupil')).toBeOnTheScreen();
});

it('allows a new code after 30 seconds', async () => {
  await requestCode();
  expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
