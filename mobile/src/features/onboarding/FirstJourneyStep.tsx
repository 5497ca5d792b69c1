import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { NewJourneyFields } from '@/features/journeys/NewJourneyFields';
import { useNewJourneyForm } from '@/features/journeys/useNewJourneyForm';
import { requestJoin } from '@/features/partner/link/inviteCodes';
import { useAccountState } from '@/providers/accountContext';

import { StepHeader } from './StepHeader';

export function FirstJourneyStep(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccountState();
  const { form, isSaving } = useNewJourneyForm();
  return (
    <Screen
      layout="form"
      footer={
        <Button label={t('onboarding.journey.start')} isBusy={isSaving} onPress={form.submitForm} />
      }
    >
      <StepHeader
        stepNumber={2}
        question={t('onboarding.journey.question', { name: profile.displayName })}
      />
      <NewJourneyFields form={form} />
      <TextButton label={t('partner.join.open')} tone="partner" onPress={() => requestJoin()} />
    </Screen>
  );
}
