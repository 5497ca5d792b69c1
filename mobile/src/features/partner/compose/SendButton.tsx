import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useIsOnline } from '@/stores/networkStore';

interface SendButtonProps {
  label: string;
  delivery: { isPending: boolean; error: Error | null };
  isRecording?: boolean;
  onPress: () => void;
}

/** Says above itself why sending is impossible, or why it failed. */
export function SendButton({
  label,
  delivery,
  isRecording = false,
  onPress,
}: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice icon="wifi" title={t('common.offline')} message={t('partner.compose.offline')} />
      )}
      {isOnline && delivery.error && (
        <Notice
          tone="danger"
          icon="triangle-exclamation"
          title={t('partner.compose.failed')}
          message={getErrorMessage(delivery.error)}
        />
      )}
      <Button
        label={delivery.error ? t('common.retry') : label}
        icon="paper-plane"
        tone="partner"
        isDisabled={!isOnline || isRecording}
        isBusy={delivery.isPending}
        onPress={onPress}
      />
    </>
  );
}
