import { screen } from '@testing-library/react-native';

import { dropConnection } from '../support/fakeHttpServer';
import { buildDeadline } from '../support/records';
import { openTab, pressButton, pressRole, renderApp } from '../support/renderApp';

it('keeps the chosen language after a restart', async () => {
  const { restartApp } = await renderApp();
  await openTab('Profile');
  await pressButton('Language');
  await pressRole('radio', 'Ελληνικά');

  await restartApp();

  expect(screen.getByText('Γεια σου, Pupil')).toBeOnTheScreen();
});

it('shares the export of the user’s data', async () => {
  const { services } = await renderApp({ routes: { 'GET /me/export': { users: [] } } });
  await openTab('Profile');

  await pressButton('Export my data');

  expect(services.sharing.shareJson).toHaveBeenCalledWith('rota-data.json', { users: [] });
});

it('warns of unsent writes before sign-out', async () => {
  const { setOnline } = await renderApp({
    routes: { 'GET /deadlines': { items: [buildDeadline()] } },
  });
  await setOnline(false);
  await openTab('Calendar');
  await pressRole('checkbox', 'Essay');
  await openTab('Profile');

  await pressButton('Sign out');

  expect(screen.getByText(/1 change has not been sent yet/)).toBeOnTheScreen();
});

it('clears the device’s cache at sign-out', async () => {
  const { services } = await renderApp({ routes: { 'POST /auth/sign-out': null } });
  await openTab('Profile');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect((await services.storage.getAllKeys()).join()).not.toContain('rota.account');
});

it('stays signed in when account deletion fails', async () => {
  await renderApp({ routes: { 'DELETE /me': dropConnection } });
  await openTab('Profile');

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(screen.getByText(/We could not connect/)).toBeOnTheScreen();
});

it('reloads the matches after the exam field changes', async () => {
  const { server } = await renderApp();
  await openTab('Profile');
  await pressButton('My details');
  server.requests.length = 0;

  await pressRole('radio', 'Field 3');
  await pressButton('Save');

  expect(server.listBodies('GET /matches')).toHaveLength(1);
});
