import { screen } from '@testing-library/react-native';

import { rejectWith } from '../support/fakeHttpServer';
import { INFORMATICS } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

it('says when a new slot overlaps another', async () => {
  await renderApp({
    account: { role: 'mentor' },
    routes: {
      'GET /mentor/profile': { application: { programmeId: INFORMATICS.id }, review: null },
      'GET /mentor/slots': { items: [] },
      'POST /mentor/slots': rejectWith(409, 'slot_overlap'),
    },
  });
  await pressButton('Mentor home');

  await pressButton('New slot');
  await pressButton('Publish');

  expect(screen.getByText('This overlaps another of your slots.')).toBeOnTheScreen();
});
