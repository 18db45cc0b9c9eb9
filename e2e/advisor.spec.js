import { expect, test } from './support/fixtures';

test('acceptance 4: the tenth message disables the input and offers the Store', async ({ app }) => {
  await app.signInAs('pupil', { usedMessageCount: 9 });
  await app.openAdvisor();

  await app.askAdvisor('Which programmes suit me?');

  await expect(app.getText(/^0 left$/)).toBeVisible();
  await expect(app.getInput('Your question')).not.toBeEditable();
  await expect(app.getButton('Go to the Store')).toBeVisible();
});

test('an answer carries a card that opens the programme it used', async ({ app }) => {
  await app.signInAs('pupil');
  await app.openAdvisor();

  await app.askAdvisor('ti vasi exei i pliroforiki sto OPA?');
  await app.getByTestId('attached-programme').filter({ hasText: '17,680' }).click();

  await expect(app.getText('Οικονομικό Πανεπιστήμιο Αθηνών')).toBeVisible();
});
