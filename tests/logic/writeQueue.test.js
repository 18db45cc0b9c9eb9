import { QueryObserver } from '@tanstack/react-query';

import { createHttpClient } from '../../src/api/client';
import { openQueryClient } from '../../src/store/queryCache';
import { createAccountStorage } from '../../src/store/accountStorage';
import { openWriteQueue } from '../../src/store/writeQueue';
import { createIdSequence, createMemoryStorage } from '../support/fakeDevice';
import { createFakeHttpServer, rejectWith } from '../support/fakeHttpServer';

const DEADLINE = { id: 'a', title: 'Essay', dueAt: '2027-01-12T10:00:00Z' };

jest.useFakeTimers();

async function startQueue(routes, deviceStorage = createMemoryStorage()) {
  const server = createFakeHttpServer(
    {},
    { 'PUT /deadlines/a': null, 'DELETE /deadlines/a': null, ...routes },
  );
  const storage = createAccountStorage(deviceStorage, 'user-1');
  const http = createHttpClient({ httpAdapter: server.handleRequest });
  const queryClient = await openQueryClient(storage);
  const queue = await openWriteQueue({ storage, http, queryClient, createId: createIdSequence() });
  queue.startSending();
  return {
    server,
    queue,
    queryClient,
    listRoutes: () => server.requests.map(({ route }) => route),
  };
}

it('holds later writes until a failed one is retried', async () => {
  const { server, queue, listRoutes } = await startQueue({
    'PUT /deadlines/a': rejectWith(503, 'database_unavailable'),
  });
  queue.enqueueWrite('saveDeadline', DEADLINE);
  queue.enqueueWrite('deleteDeadline', DEADLINE);
  await jest.advanceTimersByTimeAsync(100);

  server.routes['PUT /deadlines/a'] = null;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRoutes()).toEqual(['PUT /deadlines/a', 'PUT /deadlines/a', 'DELETE /deadlines/a']);
});

it('keeps a rejected write and continues with the next', async () => {
  const { queue } = await startQueue({ 'PUT /deadlines/a': rejectWith(409, 'deadline_limit') });

  queue.enqueueWrite('saveDeadline', DEADLINE);
  queue.enqueueWrite('deleteDeadline', DEADLINE);
  await queue.sendPendingWrites();

  expect(queue.store.getState()).toMatchObject({
    pending: [],
    rejected: [{ payload: DEADLINE, code: 'deadline_limit' }],
  });
});

it('sends only the newest of the grade sheets that are waiting', async () => {
  const { server, queue } = await startQueue({ 'PUT /grades': null });

  [1, 2, 3].forEach((examField) => queue.enqueueWrite('saveGrades', { examField }));
  await queue.sendPendingWrites();

  expect(server.listBodies('PUT /grades')).toEqual([{ examField: 1 }, { examField: 3 }]);
});

it('opens a cache and a queue stored in format version 1', async () => {
  const storage = createMemoryStorage();
  const query = {
    queryKey: ['deadlines'],
    queryHash: '["deadlines"]',
    buster: '',
    state: { data: { items: [] }, dataUpdatedAt: 1 },
  };
  const writes = {
    version: 1,
    state: { pending: [{ id: 'w', type: 'saveDeadline', payload: DEADLINE }], rejected: [] },
  };
  await storage.setItem('rota.account.user-1.query.v1-["deadlines"]', JSON.stringify(query));
  await storage.setItem('rota.account.user-1.writes', JSON.stringify(writes));

  const { queue, queryClient } = await startQueue({}, storage);
  await queue.sendPendingWrites();

  expect(queryClient.getQueryData(['deadlines']).items).toMatchObject([DEADLINE]);
});

it('reloads a query whose first response predates a write', async () => {
  const { queue, queryClient } = await startQueue({ 'PUT /grades': null });
  const staleResponse = new Promise((resolve) => setTimeout(resolve, 100, { examField: 1 }));
  const queryFn = jest.fn().mockReturnValueOnce(staleResponse).mockResolvedValue({ examField: 2 });
  new QueryObserver(queryClient, { queryKey: ['grades'], queryFn }).subscribe(() => {});

  queue.enqueueWrite('saveGrades', { examField: 2 });
  await jest.advanceTimersByTimeAsync(200);

  expect(queryClient.getQueryData(['grades'])).toEqual({ examField: 2 });
});
