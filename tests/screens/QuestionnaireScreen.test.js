import { screen } from '@testing-library/react-native';

import { dropConnection } from '../support/fakeHttpServer';
import { advanceTime, pressButton, pressRole, renderApp } from '../support/renderApp';

const routes = {
  'PUT /questionnaire/answers/1': null,
  'PUT /questionnaire/answers/2': null,
  'POST /questionnaire/submit': null,
};

async function openQuestionnaire() {
  const app = await renderApp({ account: { hasResults: false }, routes });
  await pressButton('Take the questionnaire');
  return app;
}

async function selectAnswer(label) {
  await pressRole('radio', label);
  await advanceTime(300);
}

it('saves an answer as soon as it is selected', async () => {
  const { server } = await openQuestionnaire();

  await selectAnswer('A lot');

  expect(server.listBodies('PUT /questionnaire/answers/1')).toEqual([{ value: 4 }]);
});

it('shows the saved answer of the previous question', async () => {
  await openQuestionnaire();
  await selectAnswer('A lot');

  await pressButton('Previous question');

  expect(screen.getByRole('radio', { name: 'A lot' })).toBeChecked();
});

it('sends failed answers before it submits', async () => {
  const { server } = await openQuestionnaire();
  server.routes['PUT /questionnaire/answers/1'] = dropConnection;
  await selectAnswer('A lot');
  await selectAnswer('A little');
  Object.assign(server.routes, routes);

  await pressButton('See your matches');

  const writes = server.requests.map(({ route }) => route).filter((route) => route in routes);
  expect(writes.slice(-3)).toEqual(Object.keys(routes));
});
