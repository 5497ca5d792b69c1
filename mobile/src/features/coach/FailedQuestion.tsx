import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getErrorCodeMessage } from '@/i18n/errorMessages';

import type { PendingQuestion } from './thread';

interface FailedQuestionProps {
  question: PendingQuestion;
  canRetry: boolean;
  onRetry: () => void;
  onRemove: () => void;
}

export function FailedQuestion({
  question: { errorCode },
  canRetry,
  onRetry,
  onRemove,
}: FailedQuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon="triangle-exclamation"
      title={t('coach.failed.title')}
      message={errorCode ? getErrorCodeMessage(errorCode) : t('coach.failed.interrupted')}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('common.retry')}
          icon="rotate-right"
          isCompact
          isDisabled={!canRetry}
          className="grow"
          onPress={onRetry}
        />
        <Button
          label={t('coach.failed.remove')}
          appearance="surface"
          isCompact
          className="grow"
          onPress={onRemove}
        />
      </View>
    </Notice>
  );
}
