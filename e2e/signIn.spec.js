import { expect, test } from './support/fixtures';
import { createEmail, readSignInCode } from './support/server';

test('acceptance 1: a new Google user onboards and is invited to the questionnaire', async ({
  app,
}) => {
  await app.open({ fakes: { googleEmail: createEmail('gmail.com') } });

  await app.getButton('Sign in with Google').click();
  await app.completeOnboarding('Test');
  await expect(app.getText('Question 1 of 24')).toBeVisible();
  await app.goBack();

  await expect(app.getButton('Take the questionnaire')).toBeVisible();
});

test('a code sent by e-mail signs a user in', async ({ app }) => {
  const email = createEmail();
  await app.open();

  await app.getInput('Your e-mail').fill(` ${email.toUpperCase()} `);
  await app.getButton('Send me a code').click();
  await app.getInput('Six-digit code').fill(await readSignInCode(email));

  await expect(app.getByRole('heading', 'About you')).toBeVisible();
});

test('a Google account with a third-party address confirms it by code', async ({ app }) => {
  const googleEmail = createEmail();
  await app.open({ fakes: { googleEmail } });

  await app.getButton('Sign in with Google').click();
  await app.getInput('Six-digit code').fill(await readSignInCode(googleEmail));

  await expect(app.getByRole('heading', 'About you')).toBeVisible();
});

test('account deletion leaves no account data on the device', async ({ app, page }) => {
  await app.signInAs('pupil');
  await app.openTab('Profile');

  await app.getButton('Delete account').click();
  await app.getButton('Delete for good').click();

  await expect(app.getButton('Sign in with Google')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('rota.account');
});
