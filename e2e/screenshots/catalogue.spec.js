import { callApi } from '../support/server';
import { FULL_PAGE, test } from './fixtures';

async function findLongestName(type, language) {
  const { programmes } = await callApi('GET', '/catalogue');
  return programmes
    .filter((programme) => programme.type === type)
    .map(({ name, nameEn }) => (language === 'en' && nameEn) || name)
    .toSorted((first, second) => second.length - first.length)[0];
}

async function addToCompare(app, ministryCodes) {
  for (const ministryCode of ministryCodes) {
    await app.openProgramme(ministryCode);
    await app.getButton(app.t('compare.add')).click();
    await app.goBack();
  }
}

test('explore and compare without a pass', async ({ app, capture, t }) => {
  await app.signInAs('undergraduate');
  await capture('home-undergraduate', app.getByTestId('top-match'));
  await app.getButton(t('home.seeAll')).click();
  await capture('results-locked', app.getByTestId('locked-matches'), FULL_PAGE);
  await app.goBack();
  await app.openTab('Explore');
  await capture('explore', app.getByTestId('programme-card'));
  await app.getButton(t('explore.filters.city')).click();
  await capture('explore-city-filter', app.getByRole('radio', 'Αθήνα'));
  await app.getByRole('radio', 'Αθήνα').click();
  await app.searchFor('qqqzzzqq');
  await capture('explore-empty', app.getText(t('explore.empty')));
  await app.getButton(t('explore.clearFilters')).click();
  await addToCompare(app, ['0295']);
  await app.getButton(t('compare.open')).click();
  await capture('compare-one', app.getText(t('compare.emptyTitle')));
  await app.goBack();
  await app.openProgramme('0333');
  await capture('programme-locked', app.getText(t('reviews.count', { count: 1 })), FULL_PAGE);
  await app.getButton(t('booking.title')).click();
  await capture('booking-locked', app.getText(t('booking.locked')));
  await app.goBack();
  await app.getButton(t('compare.add')).click();
  await app.getButton(t('compare.open')).click();
  await capture('compare-two', app.getButton(t('compare.withPass')), FULL_PAGE);
});

test('programmes and compare with a pass', async ({ app, locale: language, capture, t }) => {
  await app.signInAs('pass_holder');
  await app.openTab('Explore');
  for (const type of ['department', 'masters', 'vocational_institute']) {
    const name = await findLongestName(type, language);
    await app.searchFor(name.split(' ').slice(0, 7).join(' '));
    await app.getByTestId('programme-card').filter({ hasText: name }).first().click();
    await capture(`programme-longest-${type}`, app.getText(t('about.title')), FULL_PAGE);
    await app.goBack();
  }
  await app.openProgramme('0333');
  await capture('programme', app.getByRole('img', '2022', false));
  await capture('programme-unlocked', app.getText(t('careers.grossMonthly')), FULL_PAGE);
  await app.goBack();
  await addToCompare(app, ['0295', '0333', '0231']);
  await app.openProgramme('0385');
  await app.getButton(t('compare.add')).click();
  await capture('compare-fourth', app.getText(t('compare.fullMessage')));
  await app.getButton(t('common.close')).click();
  await app.getButton(t('compare.open')).click();
  await capture('compare-three', app.getText('Eurostat'), FULL_PAGE);
});

test('points and shortlist', async ({ app, capture, t }) => {
  await app.signInAs('pupil');
  await capture('home', app.getByTestId('top-match'));
  await app.getRow(t('shortlist.title')).click();
  await capture('shortlist-empty', app.getText(t('shortlist.emptyTitle')));
  await app.goBack();
  await app.enterGrades({
    greek_language: '15,5',
    mathematics: '18',
    physics: '17,5',
    chemistry: '28',
  });
  await capture('points-invalid', app.getText(t('admission.invalidGrade')));
  await app.getInput(t('subjects.chemistry')).fill('18');
  await app.getInput(t('subjects.chemistry')).blur();
  await capture('points', app.getByTestId('programme-card'));
  await capture('points-list', app.getByTestId('programme-card'), FULL_PAGE);
  await app.getRow(t('admission.method.title')).click();
  await capture('points-method', app.getText(t('admission.method.points')));
  await app.getButton(t('common.close')).click();
  await app.goBack();
  await app.getButton(t('home.seeAll')).click();
  await capture('results', app.getByTestId('programme-card'));
  await app.goBack();
  for (const ministryCode of ['0333', '0231']) {
    await app.openProgramme(ministryCode);
    await capture(
      `programme-with-grades-${ministryCode}`,
      app.getText(t('admission.cardTitle')),
      FULL_PAGE,
    );
    await app.getButton(t('shortlist.add')).click();
    await app.goBack();
  }
  await app.openTab('Home');
  await app.getRow(t('shortlist.title')).click();
  await app.getText(t('shortlist.added')).waitFor({ state: 'hidden' });
  await capture('shortlist', app.getByTestId('shortlist-item'));
});
