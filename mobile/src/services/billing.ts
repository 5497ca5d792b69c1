import type { ApiClient } from '@/api/apiClient';
import {
  getCurrentEntitlement,
  getPlans,
  type Entitlement,
  type Plan,
  type PlanCatalog,
} from '@/api/generated';

export type PlanId = Plan['id'];

export interface Price {
  amount: number;
  /** ISO 4217 code. */
  currency: string;
}

export interface PlanOffer {
  catalog: PlanCatalog;
  /** Null when the build has no store to buy from. */
  prices: Record<PlanId, Price> | null;
  entitlement: Entitlement;
}

type BillingFailure = 'cancelled' | 'failed' | 'unavailable' | 'nothing_to_restore';

/** The store made no purchase. A receipt that the server refuses fails as any request does. */
export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`The store returned no receipt: ${reason}`);
    this.reason = reason;
  }
}

/** An implementation submits its store's receipts to the server, which alone grants premium. */
export interface Billing {
  getPlans(): Promise<PlanOffer>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export type CreateBilling = (apiClient: ApiClient) => Billing;

export async function fetchPlanOffer(
  client: ApiClient,
  prices: PlanOffer['prices'],
): Promise<PlanOffer> {
  const [catalog, entitlement] = await Promise.all([
    getPlans({ client }),
    getCurrentEntitlement({ client }),
  ]);
  return { catalog: catalog.data, prices, entitlement: entitlement.data };
}

/** The release is connected to no store: it shows the plans and sells none. */
export const createUnavailableBilling: CreateBilling = (apiClient) => ({
  getPlans: () => fetchPlanOffer(apiClient, null),
  purchase: () => Promise.reject(new BillingError('unavailable')),
  restore: () => Promise.reject(new BillingError('unavailable')),
});
