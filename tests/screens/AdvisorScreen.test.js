import { act, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, typeText } from '../support/renderApp';

async function openAdvisor(options) {
  const app = await renderApp(options);
  await openTab('Advisor');
  await pressButton('Got it');
  return app;
}

async function askQuestion(replyFrames) {
  const app = await openAdvisor({ socketReplies: { 'advisor.send': () => replyFrames } });
  await typeText('Your question', 'Which cut-off?');
  await pressButton('Send');
  return app;
}

it('says on first use that the advisor is an AI', async () => {
  await renderApp();

  await openTab('Advisor');

  expect(screen.getByText('You are talking to an AI')).toBeOnTheScreen();
});

it('shows a reply while it streams', async () => {
  await askQuestion([
    { type: 'advisor.delta', text: 'It was ' },
    { type: 'advisor.delta', text: '**17,680**' },
  ]);

  expect(screen.getByText('It was 17,680')).toBeOnTheScreen();
});

it('retries a failed question with the same text and id', async () => {
  const { socketServer } = await askQuestion([{ type: 'advisor.error', code: 'advisor_timeout' }]);

  await pressButton('Try again');

  const expectedFrame = { text: 'Which cut-off?', messageId: 'id-1' };
  expect(socketServer.listFrames('advisor.send')).toMatchObject([expectedFrame, expectedFrame]);
});

it('shows a charged reply from the history after a reconnection', async () => {
  const { server, socketServer } = await askQuestion([]);
  const items = [
    { id: 'id-1', role: 'user', content: 'Which cut-off?' },
    { id: 'reply-1', role: 'assistant', content: 'The stored reply' },
  ];
  server.routes['GET /advisor/messages'] = { items, quotaLeft: 9, isAvailable: true };

  await act(() => socketServer.closeSocket());

  expect(await screen.findByText('The stored reply')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

it('disables the input when the quota is 0', async () => {
  await openAdvisor({
    routes: { 'GET /advisor/messages': { items: [], quotaLeft: 0, isAvailable: true } },
  });

  expect(screen.getByLabelText('Your question')).toBeDisabled();
});

it('dials a helpline while offline', async () => {
  const { services, setOnline } = await openAdvisor();
  await setOnline(false);

  await pressButton('Get help');
  await pressButton('1018');

  expect(services.openUrl).toHaveBeenCalledWith('tel:1018');
});
