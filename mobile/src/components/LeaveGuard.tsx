import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  isActive: boolean;
  /** The wording defaults to that of a form with unsaved text. */
  title?: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  /** The question is about to show. */
  onPrompt?: () => void;
}

/** Asks before its screen is removed: by a button, iOS's swipe or Android's back button. */
export function LeaveGuard({
  isActive,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onPrompt,
}: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => {
    onPrompt?.();
    setBlockedAction(data.action);
  });
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      isOpen
      title={title ?? t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={confirmLabel ?? t('common.discard.confirm')}
      cancelLabel={cancelLabel ?? t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
