import type { ApiClient } from '@/api/apiClient';
import { getErrorCode } from '@/api/errors';
import {
  getItem,
  listItems,
  markItemRead,
  removeItem,
  submitChallengeResult,
  type ItemDetail,
  type ItemPage,
} from '@/api/generated';
import { getDocument, updateDocument } from '@/storage/documents';
import type { LocalStore, Reader } from '@/storage/localStore';
import type { Account } from '@/stores/accountStore';

import {
  appendPage,
  applyPendingActions,
  confirmAction,
  EMPTY_MAILBOX,
  mergeFirstPage,
  replaceItem,
  type CachedMailbox,
  type ItemAction,
  type ItemChange,
} from './mailboxCache';

export type MailboxName = ItemDetail['mailbox'];

export const MAILBOX_NAMES: MailboxName[] = ['inbox', 'sent'];
/** The prefix of the query keys of everything that is fetched about items. */
export const ITEMS_QUERY_KEY = 'partnerItems';

function getCachedMailbox(reader: Reader, name: MailboxName): Promise<CachedMailbox | null> {
  return getDocument<CachedMailbox>(reader, `mailbox:${name}`);
}

function updateMailbox(
  store: LocalStore,
  name: MailboxName,
  update: (mailbox: CachedMailbox) => CachedMailbox,
): Promise<CachedMailbox> {
  return updateDocument<CachedMailbox>(store, `mailbox:${name}`, (mailbox) =>
    update(mailbox ?? EMPTY_MAILBOX),
  );
}

/** Null until the mailbox has been fetched once. */
export async function readMailbox(reader: Reader, name: MailboxName): Promise<ItemPage | null> {
  const mailbox = await getCachedMailbox(reader, name);
  return mailbox && applyPendingActions(mailbox);
}

/** The reads, removals and challenge results that have not reached the server. */
export async function countPendingItemActions(reader: Reader): Promise<number> {
  return (await getCachedMailbox(reader, 'inbox'))?.pendingActions.length ?? 0;
}

/** Resolves to null where the server no longer has the item. */
async function ignoreNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  }
}

function sendAction(client: ApiClient, action: ItemAction): Promise<unknown> {
  const path = { item_id: action.itemId };
  switch (action.kind) {
    case 'read':
      return markItemRead({ client, path });
    case 'remove':
      return removeItem({ client, path });
    case 'result':
      return submitChallengeResult({ client, path, body: { correctCount: action.correctCount } });
  }
}

/** Sends the pending actions, which are all idempotent, then fetches the newest page. */
export async function refreshMailbox(
  { apiClient, store }: Account,
  name: MailboxName,
  signal: AbortSignal,
): Promise<void> {
  for (const action of (await getCachedMailbox(store, name))?.pendingActions ?? []) {
    await ignoreNotFound(sendAction(apiClient, action));
    await updateMailbox(store, name, (mailbox) => confirmAction(mailbox, action));
  }
  const { data } = await listItems({ client: apiClient, query: { mailbox: name }, signal });
  await updateMailbox(store, name, (mailbox) => mergeFirstPage(mailbox, data));
}

export async function fetchOlderItems(
  { apiClient, store }: Account,
  name: MailboxName,
): Promise<void> {
  const beforeId = (await getCachedMailbox(store, name))?.items.at(-1)?.id;
  if (beforeId) {
    const { data } = await listItems({ client: apiClient, query: { mailbox: name, beforeId } });
    await updateMailbox(store, name, (mailbox) => appendPage(mailbox, data, beforeId));
  }
}

/** Fetches one item, however old, and updates the cached copy. Null if it no longer exists. */
export async function refreshItem(
  { apiClient, store }: Account,
  itemId: string,
  signal: AbortSignal,
): Promise<ItemDetail | null> {
  const request = getItem({ client: apiClient, path: { item_id: itemId }, signal });
  const detail = (await ignoreNotFound(request))?.data ?? null;
  for (const name of MAILBOX_NAMES) {
    if (await getCachedMailbox(store, name)) {
      await updateMailbox(store, name, (box) => replaceItem(box, itemId, detail?.item ?? null));
    }
  }
  return detail;
}

export function refetchItems({ queryClient }: Account): void {
  const filters = { queryKey: [ITEMS_QUERY_KEY] };
  // Invalidation alone would reuse a first fetch that is in flight, and may predate the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** Applies `change` to a received item at once, also offline. */
export async function changeItem(
  account: Account,
  itemId: string,
  change: ItemChange,
): Promise<void> {
  const { store } = account;
  const createdAt = store.getNow().toISOString();
  const action: ItemAction = { ...change, id: store.createUuid(), itemId, createdAt };
  await updateMailbox(store, 'inbox', (mailbox) => ({
    ...mailbox,
    pendingActions: [...mailbox.pendingActions, action],
  }));
  refetchItems(account);
}
