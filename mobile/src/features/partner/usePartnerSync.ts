import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToEvents } from '@/api/eventSocket';
import type { Event } from '@/api/generated';
import { openSocket } from '@/api/sockets';
import { mirrorRecordings } from '@/features/recordings/recordingTransfer';
import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import { useServices } from '@/providers/servicesContext';
import { useIsForeground } from '@/providers/useIsForeground';
import type { Reader } from '@/storage/localStore';
import { listPhraseRecordingIds } from '@/storage/recordings';
import type { Account } from '@/stores/accountStore';
import { useIsOnline } from '@/stores/networkStore';

import { refetchLink, useLinkState } from './link/queries';
import { readMailbox, refetchItems } from './mailbox/mailboxSync';
import { useMailbox } from './mailbox/queries';

function handleEvent(account: Account, { type }: Event): void {
  if (type !== 'entitlement.changed') {
    // Each affects the other: an item extends the couple streak, and unlinking closes checks.
    refetchLink(account);
    refetchItems(account);
  }
  if (type === 'entitlement.changed' || type === 'resync') {
    void account.syncEngine.requestSync();
  }
}

function useServerEvents(): void {
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  // The system may cut a background app's socket without telling it, so each return opens anew.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    return subscribeToEvents({
      connect: () => openSocket(services, '/events', account.token),
      onEvent: (event) => handleEvent(account, event),
      // The refusal of a request says whether the session ended or the account was deleted.
      onUnauthorized: () => void account.syncEngine.requestSync(),
    });
  }, [account, isForeground, isOnline, services]);
}

async function listUsedRecordingIds(reader: Reader): Promise<string[]> {
  const items = (await readMailbox(reader, 'inbox'))?.items ?? [];
  const itemRecordingIds = items.flatMap(({ recording }) => recording?.id ?? []);
  return [...new Set([...itemRecordingIds, ...(await listPhraseRecordingIds(reader))])];
}

function useOfflineRecordings(): void {
  const account = useAccount();
  const { data: ids } = useLocalQuery(
    ['usedRecordingIds'],
    ['documents', 'phrases'],
    listUsedRecordingIds,
  );
  useQuery({
    queryKey: ['mirroredRecordings', ids],
    queryFn: () => mirrorRecordings(account, ids ?? []).then(() => null),
    enabled: ids !== undefined,
    gcTime: 0,
  });
}

/** Keeps the link, the inbox, the shared plan and the recordings current while signed in. */
export function usePartnerSync(): void {
  useLinkState();
  useMailbox('inbox');
  useServerEvents();
  useOfflineRecordings();
}
