import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { getErrorMessage } from '@/i18n/errorMessages';
import { BillingError, type PlanId } from '@/services/billing';
import { useIsOnline } from '@/stores/networkStore';

import type { Checkout } from './useBilling';

function CheckoutError({ checkout: { error, variables } }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof BillingError) {
    const tone = error.reason === 'failed' ? 'danger' : 'info';
    return <Notice tone={tone} message={t(`paywall.outcome.${error.reason}`)} />;
  }
  // The store may have charged for a purchase whose receipt the server did not take.
  if (variables?.action === 'purchase') {
    return (
      <Notice
        tone="danger"
        title={getErrorMessage(error)}
        message={t('paywall.outcome.unconfirmed')}
      />
    );
  }
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}

interface CheckoutActionsProps {
  checkout: Checkout;
  planId: PlanId;
  isStoreAvailable: boolean;
}

export function CheckoutActions({
  checkout,
  planId,
  isStoreAvailable,
}: CheckoutActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isStoreAvailable) {
    return <Notice message={t('paywall.outcome.unavailable')} />;
  }
  if (!isOnline) {
    return <Notice icon="cloud" title={t('common.offline')} message={t('paywall.offline')} />;
  }
  return (
    <>
      {checkout.isError && <CheckoutError checkout={checkout} />}
      <Button
        label={t('paywall.buy')}
        icon="crown"
        tone="premium"
        isBusy={checkout.isPending}
        onPress={() => checkout.mutate({ action: 'purchase', planId })}
        className="-mb-2"
      />
      <TextButton
        label={t('paywall.restore')}
        tone="premium"
        onPress={() => {
          if (!checkout.isPending) checkout.mutate({ action: 'restore' });
        }}
      />
    </>
  );
}
