import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Journey } from '@/domain/journeys';
import { ReadOnlyNotice } from '@/features/journeys/ReadOnlyNotice';
import { useAccountState } from '@/providers/accountContext';

/** Why no question can be sent. */
export type Restriction = 'readOnly' | 'offline' | 'quotaUsed';

interface RestrictionNoticeProps {
  restriction: Restriction;
  journey: Journey;
}

export function RestrictionNotice({ restriction, journey }: RestrictionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isPremium = useAccountState().entitlement.tier === 'premium';
  switch (restriction) {
    case 'readOnly':
      return <ReadOnlyNotice journey={journey} />;
    case 'offline':
      return <Notice icon="cloud" title={t('common.offline')} message={t('coach.offline')} />;
    case 'quotaUsed':
      return (
        <Notice
          tone="premium"
          icon="moon"
          title={t('coach.quota.title')}
          message={t('coach.quota.message')}
        >
          <Button
            label={t(isPremium ? 'coach.quota.seePlan' : 'coach.quota.upgrade')}
            icon="crown"
            tone="premium"
            isCompact
            onPress={() => router.push('/paywall')}
          />
        </Notice>
      );
  }
}
