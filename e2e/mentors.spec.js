import { expect, test } from './support/fixtures';
import { API_URL, createAccount, listMailTexts, readSignInCode } from './support/server';

const REVIEW_BODY = 'The first year is demanding, and the clinics are worth it.';

async function approveAsStaff(page, applicantName) {
  await page.goto(`${API_URL}/staff`);
  await page.getByLabel('E-mail').fill('staff@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(await readSignInCode('staff@example.com'));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.goto(`${API_URL}/staff/mentor/list`);
  await page.getByRole('link', { name: applicantName }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Application approved.')).toBeVisible();
}

test('acceptance 9: cancelling in time reopens the slot and restores the call', async ({ app }) => {
  await createAccount('mentor', { ministryCode: '0385', displayName: 'Booking mentor' });
  await app.signInAs('pass_holder');
  await app.openProgramme('0385');
  await app.getButton('Talk to a mentor').click();
  const slot = app.getByRole('group', 'Booking mentor').getByRole('button', { name: '17:00' });
  await slot.click();
  await app.getButton('Book the call').click();
  await expect(app.getText('0 calls left')).toBeVisible();
  await expect(slot).toBeHidden();

  await app.getRow('Call with Booking mentor').click();
  await app.getRow('Cancel the booking').click();
  await app.getButton('Yes, cancel it').click();

  await expect(app.getText('1 call left')).toBeVisible();
  await expect(slot).toBeEnabled();
});

test('a student goes from a mentor application to a published review', async ({
  app,
  secondApp,
  page,
}) => {
  const { email } = await app.signInAs('undergraduate', { displayName: 'Applicant' });
  await app.openTab('Profile');
  await app.getRow('Become a mentor').click();
  await app.submitMentorApplication('0295');
  await expect(app.getText('We are reviewing your application')).toBeVisible();

  await approveAsStaff(await page.context().newPage(), 'Applicant');
  await expect.poll(() => listMailTexts(email)).toHaveLength(1);
  await page.reload();
  await app.getRow('Mentor home').click();
  await app.getButton('Write a review').click();
  await app.getByRole('radio', '5 out of 5').click();
  await app.getInput('Your experience').fill(REVIEW_BODY);
  await app.getButton('Publish').click();
  await expect(app.getButton('Edit the review')).toBeVisible();

  await secondApp.signInAs('pass_holder');
  await secondApp.openProgramme('0295');
  await expect(secondApp.getText(REVIEW_BODY)).toBeVisible();
});
