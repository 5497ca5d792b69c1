import { createApiClient } from '@/api/apiClient';
import { deleteSession } from '@/api/generated';
import { closeAccount } from '@/features/account/accountLifecycle';
import { countPendingItemActions } from '@/features/partner/mailbox/mailboxSync';
import type { AppServices } from '@/services/appServices';
import type { SecureStorage } from '@/services/secureStorage';
import type { Reader } from '@/storage/localStore';
import { countQueuedOperations } from '@/storage/writeQueue';
import type { Account } from '@/stores/accountStore';
import { listUnsyncedChanges } from '@/sync/unsyncedChanges';

// Tokens of sign-outs that the server has not confirmed yet.
const PENDING_TOKENS_KEY = 'tokensToRevoke';

async function listPendingTokens(storage: SecureStorage): Promise<string[]> {
  return (await storage.read<string[]>(PENDING_TOKENS_KEY)) ?? [];
}

/** Resolves to whether the session is gone: revoked now, or already refused by the server. */
async function revokeSession(apiUrl: string, token: string): Promise<boolean> {
  let isRefused = false;
  const client = createApiClient(apiUrl, { token, onRefused: () => (isRefused = true) });
  return deleteSession({ client }).then(
    () => true,
    () => isRefused,
  );
}

/** Revokes each signed-out session, and with it its push token. A failed one stays pending. */
export async function revokePendingSessions({ apiUrl, secureStorage }: AppServices): Promise<void> {
  for (const token of await listPendingTokens(secureStorage)) {
    if (await revokeSession(apiUrl, token)) {
      const tokens = await listPendingTokens(secureStorage);
      await secureStorage.write(
        PENDING_TOKENS_KEY,
        tokens.filter((other) => other !== token),
      );
    }
  }
}

/** The writes that exist only on this device: still queued, or refused by the server. */
export async function countUnsyncedWrites(reader: Reader): Promise<number> {
  const queuedCount = await countQueuedOperations(reader);
  const refusedCount = (await listUnsyncedChanges(reader)).length;
  return queuedCount + refusedCount + (await countPendingItemActions(reader));
}

/** Removes the account's local data, unless it holds unsynced writes. Needs no network. */
export async function signOut(services: AppServices, account: Account): Promise<void> {
  const tokens = await listPendingTokens(services.secureStorage);
  await services.secureStorage.write(PENDING_TOKENS_KEY, [...tokens, account.token]);
  const unsyncedCount = await account.store.read(countUnsyncedWrites);
  await closeAccount(services, account, unsyncedCount > 0 ? 'keep' : 'delete');
  await revokePendingSessions(services);
}
