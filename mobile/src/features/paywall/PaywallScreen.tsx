import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader';
import { useAccountState } from '@/providers/accountContext';
import type { PlanId } from '@/services/billing';

import { CheckoutActions } from './CheckoutActions';
import { LimitComparison } from './LimitComparison';
import { PlanCards } from './PlanCards';
import { useCheckout, usePlanOffer } from './useBilling';
import { usePlanStatus } from './usePlanStatus';
import { MascotBanner } from '@/components/MascotBanner';

function PurchaseSuccess(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.continue')} onPress={navigateBack} />}>
      <EmptyState
        pose="celebrating"
        title={t('paywall.success.title')}
        message={t('paywall.success.message')}
      />
    </Screen>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const isFree = useAccountState().entitlement.tier === 'free';
  const planStatus = usePlanStatus();
  const offerQuery = usePlanOffer();
  const checkout = useCheckout();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  if (checkout.isSuccess) {
    return <PurchaseSuccess />;
  }
  const pitch = { title: t('paywall.headline'), detail: t('paywall.pitch') };
  const { title, detail } = isFree ? pitch : planStatus;
  return (
    <Screen
      header={<ScreenHeader title={t('paywall.title')} />}
      footer={
        isFree &&
        offerQuery.data && (
          <CheckoutActions
            checkout={checkout}
            planId={planId}
            isStoreAvailable={offerQuery.data.prices !== null}
          />
        )
      }
    >
      <MascotBanner tone="premium" title={title} message={detail} />
      <QueryContent query={offerQuery} skeletonHeights={[76, 76, 320]}>
        {(offer) => (
          <>
            {isFree && <PlanCards offer={offer} value={planId} onChange={setPlanId} />}
            <LimitComparison catalog={offer.catalog} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
