import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader';

import { useItem } from '../mailbox/queries';

/** Renders `children` with the route's item, or a whole screen that says why it cannot. */
export function RouteItem({
  children,
}: {
  children: (detail: ItemDetail) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const query = useItem(itemId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={t('partner.mailbox.inbox')} />}>
      <QueryContent query={query} skeletonHeights={[140, 180]}>
        {() => (
          <EmptyState message={t('partner.item.missing')}>
            <Button label={t('common.back')} onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
