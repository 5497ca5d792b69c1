import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme/tokens';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel}>
      <Text color="muted" className="pb-1">
        {message}
      </Text>
      {children}
      <Button label={confirmLabel} tone={tone} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} appearance="surface" onPress={onCancel} />
    </Sheet>
  );
}
