import { test } from './fixtures';

/** For each screen that loads data: the request that it needs, and how to open it from Home. */
const SCREENS = {
  home: { url: '**/matches?*', open: async () => {} },
  results: { url: '**/matches?*', open: (app) => app.getButton(app.t('home.seeAll')).click() },
  explore: { url: '**/catalogue', open: (app) => app.openTab('Explore') },
  calendar: { url: '**/deadlines', open: (app) => app.openTab('Calendar') },
  advisor: { url: '**/advisor/messages', open: (app) => app.openAdvisor() },
  profile: { url: '**/entitlements', open: (app) => app.openTab('Profile') },
  points: { url: '**/grades', open: (app) => app.enterGrades({}) },
  shortlist: { url: '**/shortlist', open: (app) => app.getRow(app.t('shortlist.title')).click() },
  programme: { url: '**/careers', open: (app) => app.openProgramme('0333') },
  'mentor-home': {
    persona: 'mentor',
    url: '**/mentor/slots',
    open: (app) => app.getRow(app.t('mentorHome.title')).click(),
  },
  application: {
    persona: 'undergraduate',
    url: '**/mentor/profile',
    open: (app) => app.getRow(app.t('application.title')).click(),
  },
  store: {
    persona: 'undergraduate',
    url: '**/entitlements',
    async open(app) {
      await app.getButton(app.t('home.seeAll')).click();
      await app.getButton(app.t('store.open')).click();
    },
  },
  booking: {
    url: '**/mentors',
    async open(app) {
      await app.openProgramme('0333');
      await app.getButton(app.t('booking.title')).click();
    },
  },
};

for (const [name, { url, open, persona = 'pass_holder' }] of Object.entries(SCREENS)) {
  test(`${name} while loading, failing and offline`, async ({ app, page, capture, t }) => {
    let releaseRequests;
    const released = new Promise((resolve) => (releaseRequests = resolve));
    await page.route(url, (route) =>
      released.then(() => route.fulfill({ status: 503, json: { code: 'database_unavailable' } })),
    );
    await app.signInAs(persona, { ministryCode: '0231' });
    await open(app);
    const skeleton = app.getByRole('progressbar', t('common.loading')).first();
    await capture(`state-${name}-loading`, skeleton);

    releaseRequests();
    const retryButton = app.getButton(t('common.retry'));
    await capture(`state-${name}-error`, retryButton);

    await page.unrouteAll({ behavior: 'wait' });
    await retryButton.click();
    await retryButton.or(skeleton).waitFor({ state: 'hidden' });
    await app.setOffline(true);
    const offlineText =
      name === 'advisor' ? t('advisor.offline') : t('state.lastUpdated', { time: '' });
    await capture(`state-${name}-offline`, app.getText(offlineText));
  });
}
