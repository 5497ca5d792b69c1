import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SignOutButton } from '@/features/settings/SignOutButton';
import { useAccount } from '@/providers/accountContext';
import { useIsOnline } from '@/stores/networkStore';

import { useSyncStatus } from './useSyncStatus';

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { state } = useSyncStatus();
  const isOnline = useIsOnline();
  return (
    <Screen footer={<SignOutButton />}>
      {isOnline && state !== 'offline' ? (
        <EmptyState pose="together" message={t('sync.firstSync')} />
      ) : (
        <EmptyState pose="asleep" title={t('common.offline')} message={t('sync.firstSyncFailed')}>
          <Button label={t('common.retry')} onPress={() => void syncEngine.requestSync()} />
        </EmptyState>
      )}
    </Screen>
  );
}
