import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { SyncRequest } from '@/api/generated';
import { createClient } from '@/api/generated/client';
import { addPhrase, openTestStore } from '@test/testStore';

import { createSyncEngine } from './syncEngine';
import { getSyncState } from './syncState';

// These tests cover timing. test/sync covers the protocol, against the real server.
async function startEngine() {
  const { store, journeyId } = await openTestStore();
  jest.useFakeTimers();
  const server = { status: 200, hasMore: false, requestCount: 0 };

  async function adapter(config: InternalAxiosRequestConfig) {
    server.requestCount += 1;
    await new Promise((resolve) => setTimeout(resolve, 10));
    const { operations }: SyncRequest = JSON.parse(config.data);
    const data = {
      results: operations.map(({ operationId }) => ({ operationId, status: 'applied' })),
      changes: {
        journeys: [],
        phrases: [],
        deletedPhraseIds: [],
        sessions: [],
        lessonProgress: [],
      },
      cursor: 1,
      hasMore: server.hasMore,
      entitlement: { limits: {} },
    };
    const response = { status: server.status, data } as AxiosResponse;
    if (server.status !== 200) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  }

  const apiClient = createClient({ adapter, throwOnError: true });
  return { store, journeyId, server, engine: createSyncEngine({ store, apiClient }) };
}

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('writes in quick succession sync by themselves, in one request', async () => {
  const { store, journeyId, server, engine } = await startEngine();
  await addPhrase(store, journeyId, { target: 'un' });
  await addPhrase(store, journeyId, { target: 'deux' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(server.requestCount).toBe(1);
  expect(engine.getStatus()).toEqual({ state: 'idle', pendingCount: 0 });
});

test('requests made during a sync share one more sync', async () => {
  const { server, engine } = await startEngine();
  engine.requestSync();
  await jest.advanceTimersByTimeAsync(5);
  engine.requestSync();
  engine.requestSync();
  await jest.advanceTimersByTimeAsync(5000);
  expect(server.requestCount).toBe(2);
});

test('the first pull is not complete while pages remain', async () => {
  const { store, server, engine } = await startEngine();
  server.hasMore = true;
  engine.requestSync();
  await jest.advanceTimersByTimeAsync(35);
  expect(engine.getStatus().state).toBe('syncing');
  expect((await getSyncState(store)).hasCompletedPull).toBe(false);
});

test.each([429, 503])('status %i is retried with backoff until it succeeds', async (status) => {
  const { server, engine } = await startEngine();
  server.status = status;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(engine.getStatus()).toMatchObject({ state: 'offline', pendingCount: 1 });
  expect(server.requestCount).toBeLessThanOrEqual(6);

  server.status = 200;
  await jest.advanceTimersByTimeAsync(61_000);
  expect(engine.getStatus()).toMatchObject({ state: 'idle', pendingCount: 0 });
});

test('a refused token pauses syncing, even after a write', async () => {
  const { store, journeyId, server, engine } = await startEngine();
  server.status = 401;
  await jest.advanceTimersByTimeAsync(1000);
  await addPhrase(store, journeyId);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(server.requestCount).toBe(1);
  expect(engine.getStatus()).toMatchObject({ state: 'unauthorized', pendingCount: 2 });
});

test('a stopped engine sends nothing', async () => {
  const { store, journeyId, server, engine } = await startEngine();
  await engine.stop();
  await addPhrase(store, journeyId);
  await engine.requestSync();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(server.requestCount).toBe(0);
});
