import { expect, test } from './support/fixtures';

test('acceptance 2: submitting lists programmes by score, each with three reasons', async ({
  app,
}) => {
  await app.signInAs('new_user');
  await app.completeOnboarding('Test');
  await app.answerQuestions(1, 24);

  await app.getButton('See your matches').click();

  const cards = app.getByTestId('programme-card');
  await expect(cards.nth(2)).toBeVisible();
  const rows = await cards.evaluateAll((elements) =>
    elements.map((element) => ({
      score: Number(element.textContent.match(/(\d+)%/)[1]),
      reasonCount: element.querySelector('[data-testid=match-reasons]').children.length,
    })),
  );
  expect(rows).toEqual(rows.toSorted((first, second) => second.score - first.score));
  expect(new Set(rows.map(({ reasonCount }) => reasonCount))).toEqual(new Set([3]));
});

test('the questionnaire resumes after a restart', async ({ app, page }) => {
  await app.signInAs('new_user');
  await app.completeOnboarding('Test');
  await app.answerQuestions(1, 3);

  await page.reload();
  await app.getButton('Continue the questionnaire').click();

  await expect(app.getText('Question 4 of 24')).toBeVisible();
});

test('acceptance 3: a free user sees three university matches and every Lyceum match', async ({
  app,
}) => {
  await app.signInAs('undergraduate');
  await app.getButton('See all').click();

  await expect(app.getByTestId('programme-card')).toHaveCount(3);
  await app.getByTestId('locked-matches').getByRole('button', { name: 'Go to the Store' }).click();
  await expect(app.getByRole('heading', 'Store')).toBeVisible();
  await app.goBack();
  await app.getByRole('tab', 'Lyceum').click();

  await expect(app.getByTestId('programme-card').nth(3)).toBeVisible();
  await expect(app.getByTestId('locked-matches')).toHaveCount(0);
});

test('Athens Medicine charts five years of cut-offs', async ({ app }) => {
  await app.signInAs('pupil');

  await app.openProgramme('0295');

  const label =
    'Cut-offs by year. 2022: 18,800; 2023: 19,000; 2024: 18,775; 2025: 18,775; 2026: 18,900';
  await expect(app.getByRole('img', label)).toBeVisible();
});
