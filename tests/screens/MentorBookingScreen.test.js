import { screen } from '@testing-library/react-native';

import { rejectWith } from '../support/fakeHttpServer';
import { ACTIVE_PASS, INFORMATICS } from '../support/records';
import { openProgramme, pressButton, renderApp } from '../support/renderApp';

async function openBooking(isBookingAvailable) {
  const items = [
    {
      id: 'mentor-1',
      displayName: 'Mentor',
      bio: 'Bio',
      slots: [{ id: 'slot-1', startsAt: '2027-01-12T15:00:00Z' }],
    },
  ];
  await renderApp({
    routes: {
      'GET /entitlements': ACTIVE_PASS,
      [`GET /programmes/${INFORMATICS.id}/mentors`]: { items, callCredit: 1, isBookingAvailable },
      'POST /bookings': rejectWith(409, 'slot_taken'),
    },
  });
  await openProgramme(INFORMATICS);
  await pressButton('Talk to a mentor');
}

it('says when another student took the slot', async () => {
  await openBooking(true);

  await pressButton(/17:00/);
  await pressButton('Book the call');

  expect(screen.getByText(/Someone took this slot first/)).toBeOnTheScreen();
});

it('disables the slots while calls are unavailable', async () => {
  await openBooking(false);

  expect(screen.getByRole('button', { name: /17:00/ })).toBeDisabled();
});
