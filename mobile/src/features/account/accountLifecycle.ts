import { createApiClient } from '@/api/apiClient';
import { getErrorCode } from '@/api/errors';
import type { SignInResponse } from '@/api/generated';
import { getErrorMessage } from '@/i18n/errorMessages';
import { createQueryClient, invalidateTables } from '@/providers/queryClient';
import type { AppServices } from '@/services/appServices';
import { getDeviceTimeZone } from '@/services/timeZone';
import { getDocument, setDocument } from '@/storage/documents';
import type { LocalStore } from '@/storage/localStore';
import { deleteLocalStore, openLocalStore } from '@/storage/openLocalStore';
import { useAccountStore, type Account } from '@/stores/accountStore';
import { showToast } from '@/stores/toastStore';
import { createSyncEngine } from '@/sync/syncEngine';

import { PROFILE_KEY } from './accountState';

const CREDENTIALS_KEY = 'credentials';

interface Credentials {
  token: string;
  userId: string;
}

function openStore(services: AppServices, userId: string): Promise<LocalStore> {
  const { databaseFiles, createUuid } = services;
  return openLocalStore({
    databaseFiles,
    userId,
    createUuid,
    getNow: () => new Date(),
    getTimeZone: getDeviceTimeZone,
  });
}

function activateAccount(services: AppServices, store: LocalStore, token: string): void {
  const apiClient = createApiClient(services.apiUrl, {
    token,
    onRefused: (error) => void handleRefusedToken(services, account, error),
  });
  const queryClient = createQueryClient();
  store.subscribe((tables) => invalidateTables(queryClient, tables));
  const syncEngine = createSyncEngine({ store, apiClient, onError: services.reportError });
  const account: Account = { token, apiClient, store, syncEngine, queryClient };
  useAccountStore.setState({ account });
}

async function handleRefusedToken(
  services: AppServices,
  account: Account,
  error: unknown,
): Promise<void> {
  if (useAccountStore.getState().account !== account) {
    return;
  }
  showToast('info', getErrorMessage(error));
  const isDeleted = getErrorCode(error) === 'account_deleted';
  await closeAccount(services, account, isDeleted ? 'delete' : 'keep');
}

/** Opens the account of a completed sign-in, with any data that it left on this device. */
export async function openAccount(
  services: AppServices,
  { token, user }: SignInResponse,
): Promise<void> {
  const store = await openStore(services, user.id);
  await setDocument(store, PROFILE_KEY, user);
  await services.secureStorage.write(CREDENTIALS_KEY, {
    token,
    userId: user.id,
  } satisfies Credentials);
  activateAccount(services, store, token);
}

/** Opens the account that was signed in when the app last ran. Needs no network. */
export async function restoreAccount(services: AppServices): Promise<void> {
  const credentials = await services.secureStorage.read<Credentials>(CREDENTIALS_KEY);
  if (!credentials) {
    return;
  }
  const store = await openStore(services, credentials.userId);
  if (await getDocument(store, PROFILE_KEY)) {
    activateAccount(services, store, credentials.token);
  } else {
    // iOS keeps the keychain across a reinstall, which should not sign anyone in.
    await deleteLocalStore(store, services.databaseFiles);
    await services.secureStorage.remove(CREDENTIALS_KEY);
  }
}

/** The one teardown, for a sign-out, a refused token and a deleted account. */
export async function closeAccount(
  services: AppServices,
  account: Account,
  localData: 'keep' | 'delete',
): Promise<void> {
  // The event socket reports a deletion too, and may do so before the request returns.
  if (useAccountStore.getState().account !== account) {
    return;
  }
  useAccountStore.setState({ account: null });
  services.push.cancelReminders().catch(services.reportError);
  services.files.deleteTemporaryFiles().catch(services.reportError);
  await account.syncEngine.stop();
  account.queryClient.clear();
  await services.secureStorage.remove(CREDENTIALS_KEY);
  if (localData === 'delete') {
    await deleteLocalStore(account.store, services.databaseFiles);
  } else {
    await account.store.close();
  }
}
