import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ItemDetail, ItemPage } from '@/api/generated';
import type { QueryState } from '@/components/QueryContent';
import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';

import type { ItemChange } from './mailboxCache';
import {
  changeItem,
  ITEMS_QUERY_KEY,
  MAILBOX_NAMES,
  readMailbox,
  refreshItem,
  refreshMailbox,
  type MailboxName,
} from './mailboxSync';

/** What the device holds of a mailbox: undefined while it is read, null if it holds nothing. */
export function useCachedMailbox(name: MailboxName): ItemPage | null | undefined {
  return useLocalQuery(['cachedMailbox', name], ['documents'], (reader) =>
    readMailbox(reader, name),
  ).data;
}

/** The cached mailbox, which is refreshed from the server for as long as this is mounted. */
export function useMailbox(name: MailboxName): QueryState<ItemPage> {
  const account = useAccount();
  const cached = useCachedMailbox(name);
  const { error, refetch } = useQuery({
    queryKey: [ITEMS_QUERY_KEY, name],
    queryFn: ({ signal }) => refreshMailbox(account, name, signal).then(() => null),
  });
  return { data: cached ?? undefined, error: cached === undefined ? null : error, refetch };
}

export function useUnreadCount(): number {
  return useCachedMailbox('inbox')?.unreadCount ?? 0;
}

/** Null when the item no longer exists. A push can open an item that is not cached yet. */
export function useItem(itemId: string): QueryState<ItemDetail | null> {
  const account = useAccount();
  const cached = useLocalQuery(['cachedItem', itemId], ['documents'], async (reader) => {
    for (const mailbox of MAILBOX_NAMES) {
      const item = (await readMailbox(reader, mailbox))?.items.find(({ id }) => id === itemId);
      if (item) {
        return { mailbox, item };
      }
    }
    return null;
  });
  const remote = useQuery({
    queryKey: [ITEMS_QUERY_KEY, 'item', itemId],
    queryFn: ({ signal }) => refreshItem(account, itemId, signal),
  });
  return {
    data: cached.data ?? remote.data,
    error: cached.isPending ? null : remote.error,
    refetch: remote.refetch,
  };
}

export function useChangeItem(itemId: string): UseMutationResult<void, Error, ItemChange> {
  const account = useAccount();
  return useMutation({ mutationFn: (change: ItemChange) => changeItem(account, itemId, change) });
}
