import { screen } from '@testing-library/react-native';

import { buildBooking } from '../support/records';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

async function openCall(booking, call) {
  await renderApp({ routes: { 'GET /bookings': { items: [booking] } }, outcomes: { call } });
  await pressButton('Call with Mentor');
}

it('opens the room 5 minutes before the start', async () => {
  await openCall(buildBooking(5.1));
  expect(screen.getByRole('button', { name: 'Join the call' })).toBeDisabled();

  await advanceTime(7000);

  expect(screen.getByRole('button', { name: 'Join the call' })).toBeEnabled();
});

it('offers a student no cancellation within 12 hours', async () => {
  await openCall(buildBooking(60));

  expect(screen.queryByText('Cancel the booking')).toBeNull();
});

it('lets a mentor decline within 12 hours', async () => {
  await openCall(buildBooking(60, { role: 'mentor' }));

  expect(screen.getByText('Decline the call')).toBeOnTheScreen();
});

it.each([
  ['denied', /needs permission to use the microphone/],
  ['reconnecting', 'Reconnecting…'],
  ['no_show', 'The mentor did not join'],
])('explains the call outcome %s', async (outcome, expectedText) => {
  await openCall(buildBooking(1), outcome);

  await pressButton('Join the call');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
