import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Appearance } from '@/theme/surfaces';
import { useIsJourneyReadOnly } from '@/features/journeys/useIsJourneyReadOnly';
import { toNewPhrase } from '@/features/phrases/cardPhrase';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import { classifyPhrases, createPhrases } from '@/storage/phrases';
import { showToast } from '@/stores/toastStore';

interface SaveAllActionProps {
  journeyId: string;
  lesson: Lesson;
  appearance?: Appearance;
}

/** Saves a lesson's phrases, and says beforehand how many the plan has room for. */
export function SaveAllAction({ journeyId, lesson, appearance }: SaveAllActionProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const isReadOnly = useIsJourneyReadOnly(journeyId);
  const newPhrases = lesson.phrases.map(toNewPhrase);
  const { data: classification } = useLocalQuery(
    ['lessonPhraseFit', journeyId, newPhrases.map(({ target }) => target)],
    // The plan's limit is in a document.
    ['phrases', 'documents'],
    (reader) => classifyPhrases(reader, journeyId, newPhrases),
  );
  const { mutate, isPending } = useMutation({
    mutationFn: () => createPhrases(store, journeyId, newPhrases),
    onSuccess: ({ createdCount }) =>
      showToast('success', t('lessons.save.done', { count: createdCount })),
  });
  if (!classification) {
    return null;
  }

  const fittingCount = classification.fitting.length;
  const overLimitCount = classification.overLimit.length;
  if (fittingCount + overLimitCount === 0) {
    return (
      <Button
        label={t('lessons.save.allSaved')}
        icon="check"
        appearance="tint"
        onPress={() => router.dismissTo('/log')}
      />
    );
  }
  if (isReadOnly || fittingCount === 0) {
    const message = isReadOnly
      ? getErrorCodeMessage('journey_read_only')
      : t('lessons.save.noneFit', { count: overLimitCount });
    return (
      <>
        <Notice tone="premium" icon="lock" message={message} />
        <Button
          label={t('lessons.save.upgrade')}
          icon="crown"
          tone="premium"
          appearance={appearance}
          onPress={() => router.push('/paywall')}
        />
      </>
    );
  }
  return (
    <>
      {overLimitCount > 0 && (
        <Notice
          tone="premium"
          message={t('lessons.save.someFit', {
            count: fittingCount,
            total: fittingCount + overLimitCount,
          })}
        />
      )}
      <Button
        label={
          overLimitCount > 0
            ? t('lessons.save.some', { count: fittingCount })
            : t('lessons.save.all')
        }
        icon="bookmark"
        appearance={appearance}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
