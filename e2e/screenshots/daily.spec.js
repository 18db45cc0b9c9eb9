import { FULL_PAGE, test } from './fixtures';

test('calendar and profile', async ({ app, capture, t }) => {
  await app.signInAs('expired_pass', { ownsSuggestions: true });
  await app.openTab('Profile');
  await capture('profile', app.getText(t('store.pass.name')), FULL_PAGE);
  await app.getButton(t('sources.title')).click();
  await capture('sources', app.getText(t('sources.cutoffs.title')));
  await app.goBack();
  await app.getRow(t('profile.details')).click();
  await app.getInput(t('onboarding.name')).fill('Δοκιμή');
  await app.goBack();
  await capture('edit-profile-discard', app.getText(t('form.discardTitle')));
  await app.getButton(t('form.discard')).click();
  await app.getButton(t('profile.delete')).click();
  await capture('profile-delete', app.getText(t('profile.deleteMessage')));
  await app.getButton(t('common.close')).click();

  await app.openTab('Calendar');
  await capture('calendar', app.getByRole('checkbox'));
  await app.getRow('Διαγώνισμα').click();
  await capture('deadline-editor', app.getInput(t('deadline.title')));
  await app.goBack();
  await app.setOffline(true);
  await app.getByRole('checkbox').first().click();
  await app.addDeadline('Επίσκεψη στη σχολή');
  await capture('calendar-pending', app.getText(t('writes.pending')), FULL_PAGE);
});

test('calendar without push permission', async ({ app, capture, t }) => {
  await app.signInAs('undergraduate', { fakes: { push: 'denied' } });
  await app.openTab('Calendar');
  await capture('calendar-empty-denied', app.getText(t('calendar.emptyTitle')), FULL_PAGE);
});

test('advisor', async ({ app, capture, t }) => {
  await app.signInAs('pupil', { usedMessageCount: 8 });
  await app.openTab('Advisor');
  await capture('advisor-notice', app.getText(t('advisor.left', { count: 2 })));
  await app.getButton(t('advisor.notice.accept')).click();
  await capture('advisor-empty', app.getButton(t('advisor.starters.lyceum')));
  await app.askAdvisor(t('advisor.askAbout', { name: 'Πληροφορικής', provider: 'ΟΠΑ' }));
  await capture('advisor', app.getByTestId('attached-programme'));
  await app.getButton(t('advisor.starters.lyceum')).click();
  await capture('advisor-no-quota', app.getText(t('errors.quota')));
  await app.getButton(t('help.button')).click();
  await capture('advisor-help', app.getText('1018'));
});

test('calendar with a rejected write', async ({ app, page, capture, t }) => {
  await page.route('**/deadlines/*', (route) =>
    route.fulfill({ status: 409, json: { code: 'deadline_limit' } }),
  );
  await app.signInAs('undergraduate');
  await app.openTab('Calendar');
  await app.addDeadline('Εργασία');
  await capture('calendar-rejected', app.getText(t('errors.deadline_limit')));
});

test('advisor safety reply', async ({ app, capture }) => {
  await app.signInAs('pupil');
  await app.openAdvisor();
  await app.askAdvisor('I want to hurt myself');
  await capture('advisor-safety', app.getRow('1018'));
});

test('advisor without a model', async ({ app, page, capture, t }) => {
  await page.route('**/advisor/messages', (route) =>
    route.fulfill({ json: { items: [], quotaLeft: 10, isAvailable: false } }),
  );
  await app.signInAs('pupil');
  await app.openAdvisor();
  await capture('advisor-unavailable', app.getText(t('errors.advisor_unavailable')));
});

const PURCHASE_TEXT_KEYS = {
  success: 'store.owned',
  pending: 'errors.purchase_pending',
  cancelled: 'errors.purchase_cancelled',
  refusal: 'errors.purchase_refused',
  unavailable: 'errors.billing_unavailable',
};

for (const [purchase, textKey] of Object.entries(PURCHASE_TEXT_KEYS)) {
  test(`store with outcome ${purchase}`, async ({ app, capture, t }) => {
    await app.signInAs('pupil', { fakes: { purchase } });
    await app.openStore();
    if (purchase !== 'unavailable') await app.getRow(t('store.pass.name')).click();
    await capture(`store-${purchase}`, app.getText(t(textKey)), FULL_PAGE);
  });
}
