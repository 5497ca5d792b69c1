import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LeaveGuard } from '@/components/LeaveGuard';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

import { NewJourneyFields } from './NewJourneyFields';
import { useJourneyLimit } from './useJourneyLimit';
import { useNewJourneyForm } from './useNewJourneyForm';
import { useLeaveWhen } from '@/components/useLeaveWhen';

function NewJourneyForm(): ReactNode {
  const { t } = useTranslation();
  const [isCreated, setIsCreated] = useState(false);
  const { form, isSaving } = useNewJourneyForm(() => setIsCreated(true));

  useLeaveWhen(isCreated);

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('journeys.new')} />}
      footer={
        <Button label={t('onboarding.journey.start')} isBusy={isSaving} onPress={form.submitForm} />
      }
    >
      <MascotPrompt>
        <Text variant="cardTitle">{t('journeys.newQuestion')}</Text>
      </MascotPrompt>
      <NewJourneyFields form={form} />
      <LeaveGuard isActive={form.dirty && !isCreated} />
    </Screen>
  );
}

export function NewJourneyScreen(): ReactNode {
  const { t } = useTranslation();
  // Read once: the journey that the form creates may itself reach the limit.
  const [{ isReached, canUpgrade, limit }] = useState(useJourneyLimit());
  if (!isReached) {
    return <NewJourneyForm />;
  }
  if (canUpgrade) {
    return <Redirect href="/paywall" />;
  }
  return (
    <Screen header={<ScreenHeader title={t('journeys.new')} />}>
      <EmptyState message={t('journeys.limitReached', { count: limit })}>
        <Button label={t('journeys.manage')} onPress={() => router.dismissTo('/journeys')} />
      </EmptyState>
    </Screen>
  );
}
