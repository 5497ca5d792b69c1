import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/stores/networkStore';

import { useSyncStatus, useUnsyncedChanges } from './useSyncStatus';

/** A strip above the tab bar, shown while writes are refused or cannot be sent. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, pendingCount } = useSyncStatus();
  const refusedCount = useUnsyncedChanges().data?.length ?? 0;

  if (refusedCount > 0) {
    return (
      <Pressable
        role="button"
        onPress={() => router.push('/settings/unsynced')}
        className="min-h-11 flex-row items-center gap-2 bg-streak-tint px-4 active:opacity-60"
      >
        <Icon name="triangle-exclamation" size={13} color="streak-text" />
        <Text variant="label" color="streak-text" className="flex-1">
          {t('sync.refused', { count: refusedCount })}
        </Text>
        <Icon name="chevron-right" size={12} color="streak-text" />
      </Pressable>
    );
  }
  if (isOnline && state !== 'offline') {
    return null;
  }
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-inset px-4 py-1.5"
    >
      <Icon name="cloud" size={12} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        {pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : t('common.offline')}
      </Text>
    </View>
  );
}
