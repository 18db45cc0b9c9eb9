import { screen } from '@testing-library/react-native';

import { GRADE_SHEET } from '../support/records';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function openPoints() {
  const app = await renderApp({ routes: { 'GET /grades': GRADE_SHEET } });
  await pressButton('My points');
  return app;
}

it('recomputes the points offline from a grade with a comma', async () => {
  const { setOnline } = await openPoints();
  await setOnline(false);

  await typeText('Mathematics', '19,5');

  expect(screen.getByText('17,800')).toBeOnTheScreen();
});

it('keeps the saved grade while its text is invalid', async () => {
  await openPoints();

  await typeText('Mathematics', '25');

  expect(screen.getByText(/Enter a grade from 0 to 20/)).toBeOnTheScreen();
  expect(screen.getByText('17,350')).toBeOnTheScreen();
});

it('shows the grade that would reach the last cut-off', async () => {
  await openPoints();

  expect(screen.getByText('Mathematics: 19.1 would reach the last cut-off')).toBeOnTheScreen();
});
