import { expect, test } from './support/fixtures';
import { callApi } from './support/server';

test('acceptance 8: a deadline for tomorrow is listed and gets its 1-day reminder', async ({
  app,
}) => {
  const session = await app.signInAs('undergraduate');
  await app.openTab('Calendar');
  await expect(app.getText('No deadlines')).toBeVisible();

  await app.addDeadline('Essay');

  await expect(app.getByRole('checkbox', 'Essay')).toBeVisible();
  // After 10:00 the reminder is due at once, so it may already have been delivered.
  async function hasReminder() {
    const [deadline] = (await callApi('GET', '/deadlines', { session })).items;
    const [reminder] = (await callApi('GET', '/reminders', { session })).items;
    return Boolean(deadline?.nextReminderAt) || reminder?.daysBefore === 1;
  }
  await expect.poll(hasReminder).toBe(true);
});

test('acceptance 11: opening the app a day after a streak of 3 makes it 4', async ({ app }) => {
  await app.signInAs('pupil');

  await expect(app.getButton('4-day streak')).toBeVisible();
});

test('a deadline added offline survives a restart and is sent once', async ({ app, page }) => {
  const session = await app.signInAs('undergraduate');
  await app.openTab('Calendar');
  await expect(app.getText('No deadlines')).toBeVisible();
  await app.setOffline(true);
  await app.addDeadline('Offline essay');
  await expect(app.getText('Waiting to sync')).toBeVisible();

  await page.reload();
  await app.openTab('Calendar');
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getText('Waiting to sync')).toBeHidden();
  const { items } = await callApi('GET', '/deadlines', { session });
  expect(items.map(({ title }) => title)).toEqual(['Offline essay']);
});
