import { createApiClient } from '@/api/apiClient';
import { createSession } from '@/api/generated';
import type { AppServices } from '@/services/appServices';
import type { SignInRequest } from '@/services/signInBrowser';

import { openAccount } from './accountLifecycle';

// Stored, because the system may kill the app while the user fetches the code from their mail.
const PENDING_REQUEST_KEY = 'pendingSignIn';

type PendingRequest = Omit<SignInRequest, 'prompt'>;

const exchangesByCode = new Map<string, Promise<void>>();

async function exchangeCode(services: AppServices, code: string, state: string): Promise<void> {
  const pending = await services.secureStorage.read<PendingRequest>(PENDING_REQUEST_KEY);
  if (pending?.state !== state) {
    throw new Error('The state of the sign-in redirect matches no pending request');
  }
  const { data } = await createSession({
    client: createApiClient(services.apiUrl),
    body: { code, codeVerifier: pending.codeVerifier, redirectUri: pending.redirectUri },
  });
  await services.secureStorage.remove(PENDING_REQUEST_KEY);
  await openAccount(services, data);
}

/** On Android both the browser's result and the callback route deliver a code, valid only once. */
export function finishSignIn(services: AppServices, code: string, state: string): Promise<void> {
  const exchange = exchangesByCode.get(code) ?? exchangeCode(services, code, state);
  exchangesByCode.set(code, exchange);
  return exchange;
}

/** Opens the server's sign-in page. Resolves when the account is open or the page was closed. */
export async function signIn(services: AppServices, locale: string): Promise<void> {
  const { prompt, ...pending } = await services.signInBrowser.createRequest(
    `${services.apiUrl}/auth/authorize`,
    locale,
  );
  await services.secureStorage.write(PENDING_REQUEST_KEY, pending);
  const code = await prompt();
  if (code) {
    await finishSignIn(services, code, pending.state);
  }
}
