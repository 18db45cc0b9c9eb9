import { screen } from '@testing-library/react-native';

import { rejectWith } from '../support/fakeHttpServer';
import { buildDeadline } from '../support/records';
import { openTab, pressButton, renderApp, typeText } from '../support/renderApp';

async function openCalendar(options) {
  const app = await renderApp(options);
  await openTab('Calendar');
  return app;
}

async function addDeadline(title) {
  await pressButton('New deadline');
  await typeText('Title', title);
  await pressButton('Save');
}

it('shows the next reminder in Athens time', async () => {
  await openCalendar({ routes: { 'GET /deadlines': { items: [buildDeadline()] } } });

  expect(screen.getByText('Reminder 11 Jan, 10:00')).toBeOnTheScreen();
});

it('adds a deadline on the selected day', async () => {
  const { server } = await openCalendar();

  await pressButton(/20 January/);
  await addDeadline(' Essay ');

  expect(server.listBodies('PUT /deadlines/id-1')[0]).toEqual({
    title: 'Essay',
    dueAt: '2027-01-20T16:00:00.000Z',
  });
});

it('reports a saved deadline to Push', async () => {
  const { services } = await openCalendar();

  await addDeadline('Essay');

  expect(services.push.calls.at(-1)).toMatchObject({
    method: 'schedule',
    deadline: { title: 'Essay' },
  });
});

it('shows a write that the server rejected', async () => {
  await openCalendar({ routes: { 'PUT /deadlines/id-1': rejectWith(409, 'deadline_limit') } });

  await addDeadline('Essay');

  expect(screen.getByText('Not saved · Essay · 10 Jan, 18:00')).toBeOnTheScreen();
});

it('deletes a deadline after confirmation', async () => {
  await openCalendar({ routes: { 'GET /deadlines': { items: [buildDeadline()] } } });
  await pressButton('Essay');

  await pressButton('Delete deadline');
  await pressButton('Delete');

  expect(screen.getByText('No deadlines')).toBeOnTheScreen();
});

it('asks before typed text is discarded', async () => {
  await openCalendar();
  await pressButton('New deadline');
  await typeText('Title', 'Essay');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('shows a banner when push permission is denied', async () => {
  await openCalendar({ outcomes: { push: 'denied' } });

  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
});

it('registers the push token when permission is granted', async () => {
  const { server } = await openCalendar({ outcomes: { push: 'granted' } });

  expect(server.listBodies('PATCH /me')).toEqual([{ pushToken: 'fake-push-token' }]);
});
