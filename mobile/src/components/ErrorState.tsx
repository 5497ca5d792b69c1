import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { getErrorMessage } from '@/i18n/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills the space of content that failed to load, with the cause and a retry. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'network_unreachable';
  return (
    <EmptyState
      pose={isOffline ? 'asleep' : 'dizzy'}
      title={t(isOffline ? 'common.offline' : 'common.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon="rotate-right" onPress={onRetry} />
    </EmptyState>
  );
}
