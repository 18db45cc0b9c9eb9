import { screen } from '@testing-library/react-native';

import { GRADE_SHEET, INFORMATICS, MEDICINE } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

async function openShortlist(account) {
  const routes = {
    'GET /grades': GRADE_SHEET,
    'GET /shortlist': { programmeIds: [INFORMATICS.id, MEDICINE.id] },
  };
  const app = await renderApp({ account, routes });
  await pressButton('My shortlist');
  return app;
}

it('warns when no choice is likely', async () => {
  await openShortlist();

  expect(screen.getByText('The list has no likely choice')).toBeOnTheScreen();
});

it('reorders with labelled buttons', async () => {
  const { server } = await openShortlist();

  await pressButton('Move down: Πληροφορικής');

  expect(server.listBodies('PUT /shortlist')[0]).toEqual({
    programmeIds: [MEDICINE.id, INFORMATICS.id],
  });
});

it('escapes the display name in the PDF', async () => {
  const { services } = await openShortlist({ displayName: '<img src=x>' });

  await pressButton('Share as PDF');

  expect(services.sharing.sharePdf.mock.calls[0][1]).toContain('&#60;img src=x&#62;');
});

it('marks a choice that does not admit from the pupil’s exam field', async () => {
  await openShortlist();

  expect(screen.getAllByTestId('shortlist-item')[1]).toHaveTextContent(/Other exam field/);
});
