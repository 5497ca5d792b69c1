import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useAccountState } from '@/providers/accountContext';

interface PlanStatus {
  title: string;
  detail: string;
}

/** Words the current plan: whose it is, and until when. */
export function usePlanStatus(): PlanStatus {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { tier, source, expiresAt } = useAccountState().entitlement;
  if (tier === 'free') {
    return { title: t('paywall.status.free'), detail: t('paywall.open') };
  }
  return {
    title: t(`paywall.status.${source}`),
    detail: expiresAt
      ? t('paywall.status.until', { date: formatDate(expiresAt) })
      : t('paywall.status.noEnd'),
  };
}
