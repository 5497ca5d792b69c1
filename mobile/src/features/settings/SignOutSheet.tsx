import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';

import { countUnsyncedWrites, signOut } from './signOut';

/** Syncs when it opens, then says what signing out does with this device's data. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const { data: unsyncedCount, isFetching } = useQuery({
    queryKey: ['signOutSync'],
    queryFn: async () => {
      await account.syncEngine.requestSync();
      return account.store.read(countUnsyncedWrites);
    },
  });
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut(services, account) });
  const outcome = unsyncedCount
    ? t('settings.signOut.unsynced', { count: unsyncedCount })
    : t('settings.signOut.synced');
  return (
    <ConfirmSheet
      isOpen
      title={t('settings.signOut.title')}
      message={isFetching ? t('settings.signOut.syncing') : outcome}
      confirmLabel={t('settings.signOut.action')}
      isBusy={isFetching || isPending}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}
