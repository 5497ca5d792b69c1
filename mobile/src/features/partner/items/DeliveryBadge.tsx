import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated';
import { Badge } from '@/components/Badge';

export function getDeliveryStatus(item: Item): 'delivered' | 'read' | 'played' | 'answered' {
  if (item.completedAt) {
    return item.type === 'check' ? 'answered' : 'played';
  }
  return item.readAt ? 'read' : 'delivered';
}

/** Tells the sender what the recipient has done with `item`. */
export function DeliveryBadge({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const label = t(`partner.status.${getDeliveryStatus(item)}`);
  return item.readAt ? (
    <Badge tone="primary" icon="check-double" label={label} />
  ) : (
    <Badge icon="check" label={label} />
  );
}
