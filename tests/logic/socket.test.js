import { createSocketClient } from '../../src/api/socket';
import { createFakeNetwork } from '../support/fakeDevice';
import { createFakeSocketServer } from '../support/fakeSocketServer';

jest.useFakeTimers();

async function connectClient(replies) {
  const server = createFakeSocketServer(replies);
  const onUnauthorized = jest.fn();
  const services = {
    apiUrl: 'https://api.example.com',
    WebSocket: server.WebSocket,
    network: createFakeNetwork(),
  };
  const unsubscribe = createSocketClient(services, { token: 'token-1', onUnauthorized }).subscribe(
    () => {},
  );
  await jest.advanceTimersByTimeAsync(10);
  return { server, onUnauthorized, unsubscribe };
}

it('authenticates with its first frame', async () => {
  const { server } = await connectClient();

  expect(server.frames).toEqual([{ type: 'auth', token: 'token-1' }]);
});

it('doubles the delay after each failed connection', async () => {
  const { server } = await connectClient({ auth: () => [] });
  server.closeSocket();
  await jest.advanceTimersByTimeAsync(1000);
  server.closeSocket();

  await jest.advanceTimersByTimeAsync(999);
  expect(server.sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1001);
  expect(server.sockets).toHaveLength(3);
});

it('reports a revoked token', async () => {
  const { server, onUnauthorized } = await connectClient();

  server.closeSocket(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('closes when its last subscriber leaves', async () => {
  const { server, unsubscribe } = await connectClient();

  unsubscribe();

  expect(server.sockets[0].isClosed).toBe(true);
});
