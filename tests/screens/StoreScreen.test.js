import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../src/services/billing';
import { ACTIVE_PASS, FREE_TIER } from '../support/records';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openStore(options) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton('Store');
  return app;
}

it.each([
  ['refusal', /payment was declined/],
  ['timeout', /took too long/],
  ['cancelled', /You cancelled the purchase/],
  ['pending', /waiting for approval/],
])('sends no receipt and explains the outcome %s', async (purchase, expectedText) => {
  const { server } = await openStore({ outcomes: { purchase } });

  await pressButton('Annual Pass: Buy');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(server.listBodies('POST /entitlements')).toEqual([]);
});

it.each([
  ['the production Billing', { services: { billing: unavailableBilling } }],
  [
    'a server that verifies no store',
    { routes: { 'GET /entitlements': { ...FREE_TIER, availableStores: [] } } },
  ],
])('sells nothing with %s', async (_, options) => {
  await openStore(options);

  expect(screen.getByRole('button', { name: 'Annual Pass: Not available' })).toBeDisabled();
});

it('does not offer a pass while one is active', async () => {
  await openStore({ routes: { 'GET /entitlements': ACTIVE_PASS } });

  expect(screen.getByText('Valid until 9 January 2028')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Annual Pass/ })).toBeNull();
});

it('restores a purchase by sending its receipt again', async () => {
  const { server } = await openStore({ routes: { 'POST /entitlements': ACTIVE_PASS } });
  await pressButton('Annual Pass: Buy');

  await pressButton('Restore purchases');

  const [purchased, restored] = server.listBodies('POST /entitlements');
  expect(restored.receipt).toBe(purchased.receipt);
});
