import { expect, test } from './support/fixtures';

test('acceptance 7: two compared programmes show their latest cut-offs after a restart', async ({
  app,
  page,
}) => {
  await app.signInAs('pupil');
  for (const ministryCode of ['0295', '0333']) {
    await app.openProgramme(ministryCode);
    await app.getButton('Add to compare').click();
    await app.goBack();
  }

  await page.reload();
  await app.openTab('Explore');
  await app.getButton('Open comparison').click();

  await expect(app.getByRole('group', 'Latest ΓΕΛ cut-off')).toContainText(/18,900.*17,680/);
});

test('acceptance 10: after an offline start, Explore is cached and the advisor is offline', async ({
  app,
  page,
}) => {
  await app.signInAs('pupil');
  await expect(app.getByTestId('top-match')).toHaveCount(3);

  await app.setOffline(true);
  await page.reload();

  await expect(app.getByTestId('top-match')).toHaveCount(3);
  await app.openTab('Explore');
  await expect(app.getText('Last updated')).toBeVisible();
  await app.openProgramme('0295');
  await expect(app.getText('18,900')).toBeVisible();
  await app.goBack();
  await app.openAdvisor();
  await expect(app.getText(/^Offline$/)).toBeVisible();
  await expect(app.getInput('Your question')).not.toBeEditable();
});

test('a Greeklish name and city put the department first', async ({ app }) => {
  await app.signInAs('pupil');
  await app.openTab('Explore');

  await app.searchFor('iatrikh patra');

  await expect(app.getByTestId('programme-card').first()).toContainText(/^Ιατρικής.*Πάτρα/);
});
