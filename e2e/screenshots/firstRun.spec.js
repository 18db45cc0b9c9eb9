import { createEmail, readSignInCode } from '../support/server';
import { FULL_PAGE, test } from './fixtures';

test('from sign-in to results', async ({ app, capture, t }) => {
  const email = createEmail();
  await app.open();
  await capture('sign-in', app.getButton(t('signIn.google')));
  await app.getButton(t('legal.privacy.title')).click();
  await capture('privacy', app.getText(t('legal.privacy.sections.stored.title')));
  await app.goBack();
  await app.getInput(t('signIn.email')).fill('name@');
  await app.getButton(t('signIn.sendCode')).click();
  await capture('sign-in-invalid', app.getText(t('signIn.invalidEmail')));
  await app.getInput(t('signIn.email')).fill(email);
  await app.getButton(t('signIn.sendCode')).click();
  const code = await readSignInCode(email);
  await app.getInput(t('code.label')).fill(code === '123456' ? '654321' : '123456');
  await capture('code-incorrect', app.getText(t('errors.code_incorrect')));
  await app.getInput(t('code.label')).fill(code);

  await capture('onboarding', app.getInput(t('onboarding.name')), FULL_PAGE);
  await app.completeOnboarding('Κωνσταντίνα');
  await app.getByRole('radio', t('questionnaire.scale.1')).waitFor();
  await app.goBack();
  await capture('home-new-user', app.getButton(t('questionnaire.start')));
  await app.getButton(t('questionnaire.start')).click();
  await app.answerQuestions(1, 6);
  await capture(
    'questionnaire',
    app.getText(t('questionnaire.position', { position: 7, total: 24 })),
  );
  await app.answerQuestions(7, 24, (position) => [2, 5, 2, 3, 5, 1][position % 6]);
  await capture('questionnaire-complete', app.getButton(t('questionnaire.submit')));
  await app.getButton(t('questionnaire.submit')).click();
  await capture('results-celebration', app.getByTestId('programme-card'));
});
