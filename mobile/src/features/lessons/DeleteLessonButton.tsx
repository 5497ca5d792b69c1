import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/ScreenHeader';
import { showToast } from '@/stores/toastStore';

import { useDeleteLesson } from './queries';

interface DeleteLessonButtonProps {
  journeyId: string;
  lessonId: string;
}

export function DeleteLessonButton({ journeyId, lessonId }: DeleteLessonButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useDeleteLesson(journeyId);

  function leaveLesson(): void {
    setIsConfirming(false);
    showToast('success', t('lessons.delete.done'));
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={t('lessons.delete.action')}
        appearance="tint"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('lessons.delete.title')}
        message={t('lessons.delete.message')}
        confirmLabel={t('common.delete')}
        isBusy={isPending}
        onConfirm={() => mutate(lessonId, { onSuccess: leaveLesson })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
