import { screen } from '@testing-library/react-native';

import { ACADEMY, ACTIVE_PASS, INFORMATICS, MASTERS, MEDICINE } from '../support/records';
import { openProgramme, pressButton, renderApp } from '../support/renderApp';

const PAY = {
  median: 1702,
  p10: 1050,
  p90: 2824,
  iscoCode: '2',
  groupName: { en: 'Professionals' },
  year: 2018,
  source: 'Eurostat',
};

async function openCareers(pay) {
  const items = [{ escoCode: '2512.4', title: { en: 'Developer' }, pay, demand: null }];
  await renderApp({
    routes: {
      'GET /entitlements': ACTIVE_PASS,
      [`GET /programmes/${INFORMATICS.id}/careers`]: { items },
    },
  });
  await openProgramme(INFORMATICS);
}

it('says that an unknown city and duration are not known', async () => {
  await renderApp();

  await openProgramme(ACADEMY);

  expect(screen.getAllByText('Not known')).toHaveLength(2);
});

it('shows tuition without a currency', async () => {
  await renderApp();

  await openProgramme(MASTERS);

  expect(screen.getByText('3,400 – 5,600')).toBeOnTheScreen();
});

it('says what a pay figure measures, with its source and year', async () => {
  await openCareers(PAY);

  expect(screen.getByText(/whole group “Professionals”.*Eurostat, 2018/)).toBeOnTheScreen();
});

it('says when no pay figure exists', async () => {
  await openCareers(null);

  expect(screen.getByText(/No pay figure exists/)).toBeOnTheScreen();
});

it('shows a free user the numbers of reviews and mentors', async () => {
  await renderApp({
    routes: { [`GET /programmes/${INFORMATICS.id}/community`]: { mentorCount: 2, reviewCount: 1 } },
  });

  await openProgramme(INFORMATICS);

  expect(screen.getByText('2 mentors')).toBeOnTheScreen();
  expect(screen.getByText('1 review')).toBeOnTheScreen();
});

it('asks the advisor about this programme by its id', async () => {
  const { socketServer } = await renderApp();
  await openProgramme(MEDICINE);

  await pressButton('Ask the advisor');
  await pressButton('Got it');
  await pressButton('Send');

  expect(socketServer.listFrames('advisor.send')).toMatchObject([{ programmeId: MEDICINE.id }]);
});
