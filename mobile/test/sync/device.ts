import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { SignInResponse, SyncRequest, SyncResponse } from '@/api/generated';
import { createClient } from '@/api/generated/client';
import { createJourney } from '@/storage/journeys';
import type { LocalStore } from '@/storage/localStore';
import { openLocalStore } from '@/storage/openLocalStore';
import { selectRows, SYNCED_TABLES } from '@/storage/rows';
import type { DatabaseFiles } from '@/storage/sqlDatabase';
import { createSyncEngine } from '@/sync/syncEngine';
import { createSqlJsFiles } from '@test/sqlJsDatabase';
import { JOURNEY } from '@test/testStore';

export type Device = Awaited<ReturnType<typeof openDevice>>;
export type Fault = 'none' | 'lostRequest' | 'lostResponse';
type AccountOptions = { email?: string; isPremium?: boolean };

const sendRequest = axios.getAdapter('http');
// Without keep-alive: a connection that the server closed while idle would be an unplanned fault.
const CONNECTION_OPTIONS = { httpAgent: new Agent(), proxy: false as const };

export async function signIn(options: AccountOptions = {}) {
  const email = options.email ?? `${randomUUID()}@example.com`;
  const url = `${process.env.TEST_SERVER_URL}/dev/accounts`;
  const { data } = await axios.post<SignInResponse>(url, { ...options, email }, CONNECTION_OPTIONS);
  return { email, token: data.token, userId: data.user.id };
}

/** The app's store and sync client, with a clock and a network that a test controls. */
export async function openDevice(
  account: { token: string; userId: string },
  databaseFiles: DatabaseFiles = createSqlJsFiles(),
) {
  const clock = { now: '2027-05-10T12:00:00.000Z' };
  const network = {
    token: account.token,
    fault: 'none' as Fault,
    /** Runs after the server has answered and before the device sees the answer. */
    onExchange: async (_request: SyncRequest, _response: SyncResponse) => {},
  };

  async function adapter(config: InternalAxiosRequestConfig) {
    if (network.fault === 'lostRequest') throw new AxiosError('Request lost');
    const response = await sendRequest(config);
    if (config.url?.endsWith('/sync')) {
      await network.onExchange(JSON.parse(config.data), JSON.parse(response.data));
    }
    if (network.fault === 'lostResponse') throw new AxiosError('Response lost');
    return response;
  }

  const openStore = () =>
    openLocalStore({
      databaseFiles,
      userId: account.userId,
      createUuid: randomUUID,
      getNow: () => new Date(clock.now),
      getTimeZone: () => 'UTC',
    });

  const device = {
    clock,
    network,
    databaseFiles,
    store: await openStore(),
    apiClient: createClient({
      baseURL: process.env.TEST_SERVER_URL,
      auth: () => network.token,
      throwOnError: true,
      ...CONNECTION_OPTIONS,
      adapter,
    }),
    /** One sync attempt. The engine is stopped afterwards, so nothing syncs in the background. */
    async sync(fault: Fault = 'none') {
      network.fault = fault;
      const errors: unknown[] = [];
      const { store, apiClient } = device;
      const engine = createSyncEngine({ store, apiClient, onError: (error) => errors.push(error) });
      const status = await engine.requestSync();
      await engine.stop();
      network.fault = 'none';
      if (errors.length > 0) throw errors[0];
      return status;
    },
    async restart() {
      await device.store.close();
      device.store = await openStore();
    },
  };
  return device;
}

/** Two synced devices of one new account, which has one journey. */
export async function openDevicePair(options: AccountOptions = {}) {
  const account = await signIn(options);
  const phone = await openDevice(account);
  const tablet = await openDevice(await signIn({ email: account.email }));
  const journey = await createJourney(phone.store, JOURNEY);
  await syncDevices(phone, tablet);
  return { account, phone, tablet, journeyId: journey.id };
}

export async function syncDevices(...devices: Device[]) {
  for (const device of devices) {
    const { state } = await device.sync();
    if (state !== 'idle') throw new Error(`Sync ended in state ${state}`);
  }
}

export function listSyncedRows(store: LocalStore) {
  return Promise.all(SYNCED_TABLES.map((table) => selectRows(store, table, 'ORDER BY id')));
}
