import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/providers/accountContext';

import { UnsyncedChangeCard } from './UnsyncedChangeCard';
import { useSyncStatus, useUnsyncedChanges } from './useSyncStatus';
import { BulkActions } from './BulkActions';

function QueueState(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { state, pendingCount } = useSyncStatus();
  if (pendingCount === 0) {
    return (
      <EmptyState
        pose="celebrating"
        title={t('sync.allSynced.title')}
        message={t('sync.allSynced.message')}
      />
    );
  }
  return (
    <EmptyState pose="asleep" message={t('sync.waiting', { count: pendingCount })}>
      <Button
        label={t('sync.syncNow')}
        icon="rotate"
        isBusy={state === 'syncing'}
        onPress={() => void syncEngine.requestSync()}
      />
    </EmptyState>
  );
}

export function UnsyncedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useUnsyncedChanges();
  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={t('sync.title')} />}
      footer={query.data && query.data.length > 1 && <BulkActions changes={query.data} />}
    >
      <View className="flex-1 px-4">
        <QueryContent query={query}>
          {(changes) =>
            changes.length === 0 ? (
              <QueueState />
            ) : (
              <FlashList
                data={changes}
                keyExtractor={(change) => change.id}
                renderItem={({ item }) => (
                  <View className="pb-3">
                    <UnsyncedChangeCard key={item.id} change={item} />
                  </View>
                )}
              />
            )
          }
        </QueryContent>
      </View>
    </Screen>
  );
}
