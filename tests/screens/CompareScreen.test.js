import { screen } from '@testing-library/react-native';

import { ACADEMY, INFORMATICS, MASTERS, MEDICINE } from '../support/records';
import { openProgramme, pressButton, pressRole, renderApp } from '../support/renderApp';

async function addToCompare(programmes) {
  for (const programme of programmes) {
    await openProgramme(programme);
    await pressButton('Add to compare');
    await pressButton('Back');
  }
}

it('lets a fourth programme replace a chosen one', async () => {
  await renderApp();
  await addToCompare([INFORMATICS, MEDICINE, ACADEMY]);
  await openProgramme(MASTERS);

  await pressButton('Add to compare');
  await pressRole('radio', 'Ιατρικής');

  expect(screen.getByText('Πληροφορικής, Data Science, Ακαδημία')).toBeOnTheScreen();
});

it('asks for another programme when one of two is removed', async () => {
  await renderApp();
  await addToCompare([INFORMATICS, MEDICINE]);
  await pressButton('Open comparison');

  await pressButton('Remove Ιατρικής');

  expect(screen.getByText(/Pick two or three programmes/)).toBeOnTheScreen();
});
