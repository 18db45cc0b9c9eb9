import { expect, test } from './support/fixtures';

async function buyPass(app) {
  await app.openStore();
  await app.getRow('Annual Pass: Buy').click();
}

test('acceptance 5: the pass gives 300 messages, careers and reviews for 12 months', async ({
  app,
}) => {
  const [month, year] = new Date()
    .toLocaleDateString('en-GB', { month: 'long', year: 'numeric', timeZone: 'Europe/Athens' })
    .split(' ');
  await app.signInAs('pupil');

  await buyPass(app);

  await expect(
    app.getText(new RegExp(`Valid until \\d+ ${month} ${Number(year) + 1}`)),
  ).toBeVisible();
  await app.goBack();
  await app.openTab('Advisor');
  await expect(app.getText('300 left')).toBeVisible();
  await app.openProgramme('0333');
  await expect(app.getText('gross a month')).toBeVisible();
  await expect(app.getByRole('img', '4 out of 5').first()).toBeVisible();
});

test('acceptance 6: an expired pass locks careers and keeps bought suggestions', async ({
  app,
}) => {
  await app.signInAs('expired_pass', { ownsSuggestions: true });

  await app.getButton('See all').click();
  await app.getByRole('tab', 'Postgraduate').click();
  await expect(app.getByTestId('programme-card').nth(3)).toContainText('Master’s');
  await expect(app.getByTestId('locked-matches')).toHaveCount(0);
  await app.goBack();
  await app.openProgramme('0333');

  await expect(app.getText('The Annual Pass shows the jobs')).toBeVisible();
  await expect(app.getText('gross a month')).toBeHidden();
});

test('a purchase interrupted after payment completes at the next start', async ({ app, page }) => {
  await app.signInAs('pupil');
  await page.route('**/entitlements', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await buyPass(app);
  await expect(app.getText('You paid, but')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await app.openTab('Profile');
  await expect(app.getText('300 of 300 messages left')).toBeVisible();
});

test('cached careers lock when the pass expires offline', async ({ app, page }) => {
  await app.signInAs('pass_holder');
  await app.openProgramme('0333');
  await expect(app.getText('gross a month')).toBeVisible();

  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 367 * 86_400_000);

  await expect(app.getText('The Annual Pass shows the jobs')).toBeVisible();
});
