import { screen } from '@testing-library/react-native';

import { buildMatches, CATALOGUE, GRADE_SHEET, INFORMATICS, MEDICINE } from '../support/records';
import { advanceTime, pressButton, pressRole, renderApp } from '../support/renderApp';

async function openResults(programmes, overrides, routes) {
  const app = await renderApp({
    routes: { 'GET /matches': buildMatches(programmes, overrides), ...routes },
  });
  await pressButton('See all');
  return app;
}

it('does not word a low dimension as a liking', async () => {
  await openResults([INFORMATICS]);

  expect(screen.getByText('It involves people, which appeals to you less')).toBeOnTheScreen();
});

it('puts a heading above programmes outside the exam field', async () => {
  await openResults([INFORMATICS, MEDICINE]);

  expect(screen.getByText('Outside your exam field')).toBeOnTheScreen();
});

it('filters by study field', async () => {
  await openResults([INFORMATICS, MEDICINE]);

  await pressRole('radio', 'Medicine 89%');

  expect(screen.getByTestId('programme-card')).toHaveTextContent(/Ιατρικής/);
});

it('filters by likelihood once grades are entered', async () => {
  await openResults([INFORMATICS, MEDICINE], {}, { 'GET /grades': GRADE_SHEET });

  await pressRole('radio', 'Borderline');

  expect(screen.getByTestId('programme-card')).toHaveTextContent(/Πληροφορικής/);
});

it('notes uniform answers', async () => {
  await openResults([INFORMATICS], { hasClearPreference: false });

  expect(screen.getByText('No clear preference yet')).toBeOnTheScreen();
});

it('suggests an exam field', async () => {
  await openResults([INFORMATICS], { suggestedExamField: 4 });

  expect(screen.getByText('Field 4 fits you best')).toBeOnTheScreen();
});

it('locks cached rows when the pass expires offline', async () => {
  const { setOnline } = await openResults(CATALOGUE.programmes, {
    expiry: { at: '2027-01-09T08:00:05Z', freeCount: 3 },
  });
  await setOnline(false);

  await advanceTime(6000);

  expect(screen.getAllByTestId('programme-card')).toHaveLength(3);
  expect(screen.getByText('1 more match')).toBeOnTheScreen();
});
