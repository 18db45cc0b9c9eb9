import { screen } from '@testing-library/react-native';

import { pressButton, pressRole, renderApp, typeText } from '../support/renderApp';

const account = {
  isOnboarded: false,
  ageConfirmed: false,
  displayName: null,
  stage: null,
  hasResults: false,
};

it('saves nothing until the age is confirmed', async () => {
  const { server } = await renderApp({ account });

  await typeText('What should we call you?', 'Test');
  await pressButton('Continue');

  expect(screen.getByText('You must be at least 15 to use Rota.')).toBeOnTheScreen();
  expect(server.listBodies('PATCH /me')).toEqual([]);
});

it('derives the exam year from the school year', async () => {
  await renderApp({ account });

  await pressRole('radio', 'First year');

  expect(screen.getByRole('radio', { name: '2029' })).toBeChecked();
});

it('does not ask a graduate for an exam field', async () => {
  await renderApp({ account });

  await pressRole('radio', 'I have a degree');

  expect(screen.queryByText('What is your exam field?')).toBeNull();
});
