import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSyncStatus, useUnsyncedChanges } from '@/features/sync/useSyncStatus';

import { ProfileCard, SubscriptionCard } from './AccountCards';
import { PreferenceRows } from './PreferenceRows';
import { SignOutSheet } from './SignOutSheet';

function useSyncSummary(): string {
  const { t } = useTranslation();
  const { pendingCount } = useSyncStatus();
  const refusedCount = useUnsyncedChanges().data?.length ?? 0;
  if (refusedCount > 0) {
    return t('sync.refused', { count: refusedCount });
  }
  return pendingCount > 0 ? t('sync.waiting', { count: pendingCount }) : t('sync.allSynced.title');
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const syncSummary = useSyncSummary();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileCard />
      <SubscriptionCard />
      <PreferenceRows />
      <RowGroup title={t('settings.data')}>
        <Row
          icon="cloud-arrow-up"
          label={t('sync.title')}
          detail={syncSummary}
          onPress={() => router.push('/settings/unsynced')}
        />
        <Row
          icon="file-import"
          tone="primary"
          label={t('transfer.import.title')}
          onPress={() => router.push('/settings/import')}
        />
        <Row
          icon="file-export"
          tone="premium"
          label={t('transfer.export.title')}
          onPress={() => router.push('/settings/export')}
        />
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        <Row
          icon="circle-info"
          label={t('settings.about.title')}
          onPress={() => router.push('/settings/about')}
        />
        <Row
          icon="right-from-bracket"
          tone="streak"
          label={t('settings.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
        <Row
          icon="trash-can"
          tone="danger"
          label={t('settings.delete.title')}
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
