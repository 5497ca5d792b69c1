import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useAccount } from '@/providers/accountContext';
import { deletePhrase } from '@/storage/phrases';
import { showToast } from '@/stores/toastStore';

interface DeletePhraseButtonProps {
  phraseId: string;
  onDeleted: () => void;
}

export function DeletePhraseButton({ phraseId, onDeleted }: DeletePhraseButtonProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => deletePhrase(store, phraseId),
    onSuccess: () => {
      setIsConfirming(false);
      showToast('success', t('phrases.delete.done'));
      onDeleted();
    },
  });
  return (
    <>
      <IconButton
        icon="trash"
        label={t('phrases.delete.action')}
        appearance="tint"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('phrases.delete.title')}
        message={t('phrases.delete.message')}
        confirmLabel={t('common.delete')}
        isBusy={isPending}
        onConfirm={() => mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
