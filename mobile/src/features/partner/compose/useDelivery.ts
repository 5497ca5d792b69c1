import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ApiClient } from '@/api/apiClient';
import { uploadClip } from '@/features/recordings/recordingTransfer';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';
import type { AudioClip } from '@/services/audioFiles';

import { refetchItems } from '../mailbox/mailboxSync';

interface Delivery<Fields> {
  fields: Fields;
  clip?: AudioClip | null;
}

interface Attempt {
  serializedFields: string;
  clip?: AudioClip | null;
  id: string;
  recordingId?: string;
}

/**
 * Uploads the clip, then sends the item. A retry of the same content keeps the item's id, so the
 * server delivers it once even if only the first response was lost.
 */
export function useDelivery<Fields>(
  send: (
    client: ApiClient,
    body: Fields & { id: string; recordingId?: string },
  ) => Promise<unknown>,
): UseMutationResult<void, Error, Delivery<Fields>> {
  const services = useServices();
  const account = useAccount();
  const lastAttempt = useRef<Attempt>(null);

  return useMutation({
    meta: { isErrorShown: true },
    mutationFn: async ({ fields, clip }: Delivery<Fields>) => {
      const serializedFields = JSON.stringify(fields);
      let attempt = lastAttempt.current;
      if (attempt?.serializedFields !== serializedFields || attempt.clip !== clip) {
        attempt = { serializedFields, clip, id: services.createUuid() };
        lastAttempt.current = attempt;
      }
      if (clip) {
        attempt.recordingId ??= await uploadClip(services, account, clip);
      }
      await send(account.apiClient, {
        ...fields,
        id: attempt.id,
        recordingId: attempt.recordingId,
      });
      lastAttempt.current = null;
      refetchItems(account);
    },
  });
}
