import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryContent';
import { useAccount } from '@/providers/accountContext';
import { useCachedQuery } from '@/providers/queries';
import { useServices } from '@/providers/servicesContext';
import { BillingError, type PlanId, type PlanOffer } from '@/services/billing';
import { setDocument } from '@/storage/documents';
import { ENTITLEMENT_KEY } from '@/storage/entitlement';

export type CheckoutRequest = { action: 'purchase'; planId: PlanId } | { action: 'restore' };
export type Checkout = UseMutationResult<void, Error, CheckoutRequest>;

/** Also refreshes the entitlement, so that nobody buys what their partner has just bought. */
export function usePlanOffer(): QueryState<PlanOffer> {
  const { createBilling } = useServices();
  const { store } = useAccount();
  return useCachedQuery('planOffer', async (client) => {
    const offer = await createBilling(client).getPlans();
    await setDocument(store, ENTITLEMENT_KEY, offer.entitlement);
    return { data: offer };
  });
}

export function useCheckout(): Checkout {
  const { createBilling } = useServices();
  const { apiClient, store } = useAccount();
  return useMutation({
    meta: { isErrorShown: true },
    mutationFn: async (request: CheckoutRequest) => {
      const billing = createBilling(apiClient);
      const entitlement =
        request.action === 'purchase'
          ? await billing.purchase(request.planId)
          : await billing.restore();
      await setDocument(store, ENTITLEMENT_KEY, entitlement);
      // The server accepts the receipt of a subscription that has expired, and grants nothing.
      if (entitlement.tier === 'free') {
        throw new BillingError('nothing_to_restore');
      }
    },
  });
}
