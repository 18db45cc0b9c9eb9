import { fireEvent, screen } from '@testing-library/react-native';

import { dropConnection } from '../support/fakeHttpServer';
import { openTab, pressButton, pressRole, renderApp, typeText } from '../support/renderApp';

it('filters by a city typed in Greeklish', async () => {
  await renderApp();
  await openTab('Explore');

  await pressButton('City');
  await fireEvent.changeText(screen.getAllByLabelText('Search').at(-1), 'patra');
  await pressRole('radio', 'Πάτρα');

  expect(screen.getByTestId('programme-card')).toHaveTextContent(/Ιατρικής/);
});

it('shows the empty text for a search with no result', async () => {
  await renderApp();
  await openTab('Explore');

  await typeText('Search', 'qqzzqq');

  expect(screen.getByText('No programmes match these filters')).toBeOnTheScreen();
});

it('keeps the cached catalogue when its ETag is current', async () => {
  const { server, restartApp } = await renderApp();

  await restartApp();
  await openTab('Explore');

  expect(
    server.requests.findLast(({ route }) => route === 'GET /catalogue').headers['If-None-Match'],
  ).toBe('"catalogue-1"');
  expect(screen.getByText('4 programmes')).toBeOnTheScreen();
});

it('marks the cache when the server is unreachable', async () => {
  const { server, restartApp } = await renderApp();
  server.routes['GET /catalogue'] = dropConnection;

  await restartApp();
  await openTab('Explore');

  expect(await screen.findByText('Last updated 9 Jan, 10:00')).toBeOnTheScreen();
});
