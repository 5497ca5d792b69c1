import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { NewPhrase } from '@/storage/phrases';
import type { Appearance } from '@/theme/surfaces';

import { useSavedPhrase } from './queries';
import { useAddPhrase } from './useAddPhrase';

interface SaveToLogButtonProps {
  journeyId: string;
  phrase: NewPhrase;
  /** Until the phrase is saved. */
  appearance?: Appearance;
  isCompact?: boolean;
  className?: string;
}

/** Saves `phrase`, and from then on opens the saved one. */
export function SaveToLogButton({
  journeyId,
  phrase,
  appearance,
  ...buttonProps
}: SaveToLogButtonProps): ReactNode {
  const { t } = useTranslation();
  const savedPhrase = useSavedPhrase(journeyId, phrase.target).data;
  const { mutate } = useAddPhrase(journeyId);
  if (savedPhrase) {
    return (
      <Button
        label={t('phrases.saved')}
        icon="check"
        appearance="tint"
        onPress={() => router.push(`/phrases/${savedPhrase.id}`)}
        {...buttonProps}
      />
    );
  }
  return (
    <Button
      label={t('phrases.saveToLog')}
      icon="bookmark"
      appearance={appearance}
      onPress={() => mutate(phrase)}
      {...buttonProps}
    />
  );
}
