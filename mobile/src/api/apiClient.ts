import { isAxiosError } from 'axios';

import { getDeviceTimeZone } from '@/services/timeZone';

import { createClient, type Client } from './generated/client';

export type ApiClient = Client;

const REQUEST_TIMEOUT_MS = 30_000;

interface Credentials {
  token: string;
  /** Called with the error of each request whose token the server refuses. */
  onRefused: (error: unknown) => void;
}

export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  const client = createClient({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
  // Read for each request, because the phone travels while the app stays open.
  client.instance.interceptors.request.use((request) => {
    request.headers.set('X-Time-Zone', getDeviceTimeZone());
    return request;
  });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      credentials?.onRefused(error);
    }
    throw error;
  });
  return client;
}
