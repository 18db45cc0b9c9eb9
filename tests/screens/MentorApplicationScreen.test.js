import { screen } from '@testing-library/react-native';

import { INFORMATICS } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

async function openApplication(application, services) {
  await renderApp({
    account: { stage: 'university' },
    routes: { 'GET /mentor/profile': { application, review: null } },
    services,
  });
  await pressButton('Become a mentor');
}

it('refuses a proof larger than 5 MB', async () => {
  await openApplication(null, {
    pickDocument: async () => ({ name: 'proof.pdf', size: 6_000_000 }),
  });

  await pressButton('Choose a file');
  await pressButton('Send the application');

  expect(screen.getByText('The file is larger than 5 MB.')).toBeOnTheScreen();
});

it('shows why an application was rejected', async () => {
  await openApplication({
    status: 'rejected',
    programmeId: INFORMATICS.id,
    bio: 'Bio',
    rejectionReason: 'The proof is unreadable.',
  });

  expect(screen.getByText('The proof is unreadable.')).toBeOnTheScreen();
});
