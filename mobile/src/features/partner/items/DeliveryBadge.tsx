import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated';
import { Badge } from '@/components/Badge';

/** Tells the sender what the recipient has done with `item`. */
export function DeliveryBadge({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  if (!item.readAt) {
    return <Badge icon="check" label={t('partner.status.delivered')} />;
  }
  const completedStatus = item.type === 'check' ? 'answered' : 'played';
  const status = item.completedAt ? completedStatus : 'read';
  return <Badge tone="primary" icon="check-double" label={t(`partner.status.${status}`)} />;
}
