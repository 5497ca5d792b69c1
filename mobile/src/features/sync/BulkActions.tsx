import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/providers/accountContext';
import {
  discardUnsyncedChanges,
  retryUnsyncedChanges,
  type UnsyncedChange,
} from '@/sync/unsyncedChanges';

/** A plan that ends during an import can have hundreds of phrases refused at once. */
export function BulkActions({ changes }: { changes: UnsyncedChange[] }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const allIds = changes.map(({ id }) => id);
  // Retrying a conflict overwrites the other device's edit, so each is decided on its own card.
  const retryableIds = changes
    .filter(({ canRetry, code }) => canRetry && code !== 'edit_conflict')
    .map(({ id }) => id);
  const retry = useMutation({ mutationFn: () => retryUnsyncedChanges(store, retryableIds) });
  const discard = useMutation({ mutationFn: () => discardUnsyncedChanges(store, allIds) });

  return (
    <>
      {retryableIds.length > 0 && (
        <Button
          label={t('sync.retryAll')}
          icon="rotate-right"
          isBusy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
      <TextButton
        label={t('sync.discardAll')}
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('sync.discardAll')}
        message={t('sync.discardAllMessage')}
        confirmLabel={t('sync.discardAll')}
        isBusy={discard.isPending}
        onConfirm={() => discard.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
