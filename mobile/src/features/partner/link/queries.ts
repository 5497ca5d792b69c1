import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/apiClient';
import { getLink, type LinkInfo, type LinkState } from '@/api/generated';
import type { QueryState } from '@/components/QueryContent';
import { useAccount } from '@/providers/accountContext';
import { useCachedQuery, useDocument } from '@/providers/queries';
import { setDocument } from '@/storage/documents';
import type { Account } from '@/stores/accountStore';

const LINK_KEY = 'partnerLink';

export type PartnerLink = LinkInfo & { partnerName: string };

/** The link or the pending invite, refreshed from the server for as long as this is mounted. */
export function useLinkState(): QueryState<LinkState> {
  return useCachedQuery(LINK_KEY, (client) => getLink({ client }));
}

/** The cached link, or null without a partner. It makes no request, so any component may call it. */
export function usePartnerLink(): PartnerLink | null {
  const { t } = useTranslation();
  const link = useDocument<LinkState>(LINK_KEY).data?.link;
  return link ? { ...link, partnerName: link.partnerName ?? t('partner.unnamed') } : null;
}

export function refetchLink({ queryClient }: Account): void {
  void queryClient.invalidateQueries({ queryKey: [LINK_KEY] });
}

/** Runs a request that changes the link, and caches the state that it resolves to. */
export function useLinkMutation<Input = void>(
  request: (client: ApiClient, input: Input) => Promise<LinkState>,
  meta?: { isErrorShown: boolean },
): UseMutationResult<LinkState, Error, Input> {
  const account = useAccount();
  return useMutation({
    meta,
    mutationFn: async (input: Input) => {
      const state = await request(account.apiClient, input);
      await setDocument(account.store, LINK_KEY, state);
      // The sync response carries the entitlement, which a link shares.
      void account.syncEngine.requestSync();
      return state;
    },
    // Also after a failure: its response may have been lost, or the partner was faster.
    onSettled: () => refetchLink(account),
  });
}
