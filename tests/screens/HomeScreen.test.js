import { screen } from '@testing-library/react-native';

import { ACCOUNT, buildDeadline } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

it('counts the days to the exam start', async () => {
  const examStart = buildDeadline({
    system: true,
    isExamStart: true,
    dueAt: '2027-01-29T09:00:00Z',
  });

  await renderApp({ routes: { 'GET /deadlines': { items: [examStart] } } });

  expect(screen.getByText('20')).toBeOnTheScreen();
});

it('says when the exam date is not announced', async () => {
  await renderApp();

  expect(screen.getByText('Date not announced yet')).toBeOnTheScreen();
});

it('offers a graduate master’s programmes instead of the points calculator', async () => {
  await renderApp({ account: { stage: 'graduate' } });

  expect(screen.getByRole('button', { name: /Master’s/ })).toBeOnTheScreen();
  expect(screen.queryByText('My points')).toBeNull();
});

it('marks a reminder as read', async () => {
  const reminders = { items: [buildDeadline({ id: 'reminder-1' })] };
  const { server } = await renderApp({
    routes: { 'GET /reminders': reminders, 'POST /reminders/read': null },
  });

  await pressButton('Mark as read');

  expect(server.listBodies('POST /reminders/read')).toEqual([{ ids: ['reminder-1'] }]);
});

it('renders from the cache before any request returns', async () => {
  const { server, restartApp } = await renderApp();
  for (const route in server.routes) server.routes[route] = () => new Promise(() => {});

  await restartApp();

  expect(screen.getAllByTestId('top-match')).toHaveLength(3);
});

it('celebrates a new level with haptics', async () => {
  const { server, services, restartApp } = await renderApp();
  server.routes['GET /me'] = server.routes['POST /me/activity'] = { ...ACCOUNT, level: 2 };

  await restartApp();

  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});
