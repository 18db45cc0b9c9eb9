import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeCallRoom } from '../../dev/fakes/callRoom';
import { createFakeGoogleSignIn } from '../../dev/fakes/googleSignIn';
import { createFakePush } from '../../dev/fakes/push';
import { createFakeNetwork, createIdSequence, createMemoryStorage } from './fakeDevice';
import { createFakeHttpServer } from './fakeHttpServer';
import { createFakeSocketServer } from './fakeSocketServer';

export const SESSION = { token: 'token-1', userId: 'user-1' };

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the requests and renders that an interaction starts, and those that follow from them. */
async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) await advanceTime(20);
}

/** Renders the whole app, in English, on fake services. */
export async function renderApp({
  session = SESSION,
  account,
  routes,
  socketReplies,
  outcomes,
  services: overrides,
} = {}) {
  const server = createFakeHttpServer(account, routes);
  const socketServer = createFakeSocketServer(socketReplies);
  const device = { storage: createMemoryStorage(), createId: createIdSequence() };
  const services = {
    ...device,
    apiUrl: 'https://api.example.com',
    httpAdapter: server.handleRequest,
    WebSocket: socketServer.WebSocket,
    secureStore: createMemoryStorage(),
    network: createFakeNetwork(),
    googleSignIn: createFakeGoogleSignIn(() => 'pupil@example.com'),
    billing: createFakeBilling(device, () => outcomes?.purchase ?? 'success'),
    push: createFakePush(() => outcomes?.push ?? 'unavailable'),
    callRoom: createFakeCallRoom(() => outcomes?.call ?? 'connected'),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    sharing: {
      shareText: jest.fn(),
      sharePdf: jest.fn(),
      shareJson: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    DatePicker: () => null,
    getDeviceLanguage: () => 'en',
    keepScreenAwake: jest.fn(),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(),
    ...overrides,
  };
  await services.secureStore.setItem(
    'rota.auth',
    JSON.stringify({ state: { session }, version: 1 }),
  );

  async function startApp() {
    await render(<App services={services} />);
    await flushUpdates();
  }

  await startApp();
  return {
    server,
    socketServer,
    services,
    async restartApp() {
      await screen.unmount();
      await startApp();
    },
    async setOnline(isOnline) {
      await act(() => services.network.setOnline(isOnline));
      await flushUpdates();
    },
  };
}

/** Presses the last element whose name starts with `label`, or matches it if it is a RegExp. */
export async function pressRole(role, label) {
  // Testing Library counts the glyph of a hidden icon as part of the name.
  const name = typeof label === 'string' ? new RegExp(`^[\\p{Co} ]*${label}`, 'u') : label;
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export const pressButton = (name) => pressRole('button', name);
export const openTab = (name) => pressRole('tab', name);

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function openProgramme({ name }) {
  await openTab('Explore');
  await pressButton(name);
}
