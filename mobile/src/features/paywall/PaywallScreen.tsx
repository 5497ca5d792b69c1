import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Mascot } from '@/components/mascot/Mascot';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useAccountState } from '@/providers/accountContext';
import type { PlanId } from '@/services/billing';
import { radii } from '@/theme/tokens';

import { CheckoutActions } from './CheckoutActions';
import { LimitComparison } from './LimitComparison';
import { PlanCards } from './PlanCards';
import { useCheckout, usePlanOffer } from './useBilling';
import { usePlanStatus } from './usePlanStatus';

function PremiumBanner({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Card
      appearance="fill"
      tone="premium"
      radius={radii.banner}
      className="flex-row items-center gap-1 p-4"
    >
      <View className="flex-1 gap-1">
        <Text role="heading" variant="heading" color="on-fill">
          {title}
        </Text>
        <Text variant="small" color="on-fill">
          {detail}
        </Text>
      </View>
      <Mascot width={116} />
    </Card>
  );
}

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
      <PremiumBanner {...(isFree ? pitch : planStatus)} />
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
