import { createBookedCall } from '../support/server';
import { FULL_PAGE, test } from './fixtures';

test('booking', async ({ app, capture, t }) => {
  await app.signInAs('pass_holder');
  await app.openProgramme('0333');
  await app.getButton(t('moderation.reportReview')).click();
  await capture('report', app.getInput(t('moderation.reason')));
  await app.getButton(t('common.close')).click();
  await app.getButton(t('booking.title')).click();
  await capture('booking', app.getRow('17:00'));
  await app.getRow('17:00').click();
  await capture('booking-confirmation', app.getButton(t('booking.confirm')));
});

test('mentor application', async ({ app, capture, t }) => {
  await app.signInAs('undergraduate');
  await app.getRow(t('application.title')).click();
  await app.getButton(t('application.submit')).click();
  await capture('application-invalid', app.getText(t('form.required')), FULL_PAGE);
  await app.submitMentorApplication('0295');
  await capture('application-pending', app.getText(t('application.pending.title')));
});

test('mentor home', async ({ app, capture, t }) => {
  await app.open({ session: (await createBookedCall(20 * 60)).mentor });
  await app.getRow(t('mentorHome.title')).click();
  await capture('mentor-home', app.getButton(t('reviews.edit')), FULL_PAGE);
  await app.getButton(t('slots.add')).click();
  await capture('slot-editor', app.getButton(t('slots.publish')));
  await app.getButton(t('common.close')).click();
  await app.getButton(t('reviews.edit')).click();
  await capture('review-editor', app.getInput(t('reviews.bodyLabel')));
  await app.goBack();
  await app.getRow(t('call.with', { name: '' })).click();
  await capture('call-not-open', app.getText(t('errors.call_not_open')));
});

const CALL_TEXT_KEYS = {
  waiting: 'call.status.waiting',
  connected: 'call.status.connected',
  reconnecting: 'call.status.reconnecting',
  denied: 'call.microphoneDenied',
  no_show: 'call.absentTitle',
  finished: 'call.ended',
};

for (const [call, textKey] of Object.entries(CALL_TEXT_KEYS)) {
  test(`call with outcome ${call}`, async ({ app, capture, t }) => {
    await app.open({ session: (await createBookedCall(1)).student, fakes: { call } });
    await app.getRow(t('call.with', { name: '' })).click();
    await app.getButton(t('call.join')).click();
    await capture(`call-${call}`, app.getText(t(textKey)));
  });
}
