import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useBackButton } from '@/components/useBackButton';
import { dismissJoinRequest } from '@/features/partner/link/inviteCodes';
import { JoinForm } from '@/features/partner/link/JoinForm';

import { StepHeader } from './StepHeader';

/** Takes the journey form's place, for a partner who was invited and may not study. */
export function JoinStep({ initialCode }: { initialCode: string }): ReactNode {
  const { t } = useTranslation();
  useBackButton(dismissJoinRequest);
  return (
    <Screen layout="form">
      <StepHeader stepNumber={2} question={t('partner.join.question')} />
      <JoinForm initialCode={initialCode} />
      <TextButton label={t('partner.join.startJourney')} onPress={dismissJoinRequest} />
    </Screen>
  );
}
