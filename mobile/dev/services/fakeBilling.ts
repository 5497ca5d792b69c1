import { submitReceipt } from '@/api/generated';
import type { AppServices } from '@/services/appServices';
import { BillingError, fetchPlanOffer, type CreateBilling } from '@/services/billing';

export type PurchaseOutcome = 'succeeded' | 'failed' | 'cancelled';

export const STORE_PROMPT = {
  title: 'Test store',
  message: 'No money is charged. Choose how this purchase ends.',
  choices: [
    { outcome: 'succeeded', label: 'Buy' },
    { outcome: 'failed', label: 'Decline the payment' },
    { outcome: 'cancelled', label: 'Cancel' },
  ],
} as const;

const RECEIPT_KEY = 'fakeStoreReceipt';
const PRICES = {
  monthly: { amount: 7.99, currency: 'USD' },
  yearly: { amount: 47.99, currency: 'USD' },
};

interface FakeBillingOptions extends Pick<AppServices, 'secureStorage' | 'createUuid'> {
  promptOutcome: () => Promise<PurchaseOutcome>;
}

/** A store whose receipts only the dev server accepts. Like a real one, it outlives a sign-out. */
export function buildFakeBilling({
  secureStorage,
  createUuid,
  promptOutcome,
}: FakeBillingOptions): CreateBilling {
  return (client) => ({
    getPlans: () => fetchPlanOffer(client, PRICES),
    async purchase(planId) {
      const outcome = await promptOutcome();
      if (outcome !== 'succeeded') {
        throw new BillingError(outcome);
      }
      const receipt = `fake:${planId}:${createUuid()}`;
      await secureStorage.write(RECEIPT_KEY, receipt);
      return (await submitReceipt({ client, body: { receipt } })).data;
    },
    async restore() {
      const receipt = await secureStorage.read<string>(RECEIPT_KEY);
      if (!receipt) {
        throw new BillingError('nothing_to_restore');
      }
      return (await submitReceipt({ client, body: { receipt } })).data;
    },
  });
}
