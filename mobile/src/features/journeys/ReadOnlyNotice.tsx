import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';

import { useIsJourneyReadOnly } from './useIsJourneyReadOnly';
import { useUpdateJourney } from './useUpdateJourney';

/** Explains a journey that a downgrade made read-only, and offers to keep it instead of another. */
export function ReadOnlyNotice({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useIsJourneyReadOnly(journey.id);
  const { mutate: updateJourney } = useUpdateJourney(journey.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isReadOnly || journey.status === 'archived') {
    return null;
  }
  return (
    <Notice
      tone="premium"
      icon="lock"
      title={t('journeys.readOnly.title')}
      message={t('journeys.readOnly.message')}
    >
      <Button
        label={t('journeys.readOnly.keep')}
        tone="premium"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <TextButton
        label={t('paywall.open')}
        tone="premium"
        onPress={() => router.push('/paywall')}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('journeys.readOnly.confirmTitle', { name: journey.name })}
        message={t('journeys.readOnly.confirmMessage')}
        confirmLabel={t('journeys.readOnly.confirm')}
        tone="primary"
        onConfirm={() => {
          setIsConfirming(false);
          updateJourney({ keptAt: new Date().toISOString() });
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
