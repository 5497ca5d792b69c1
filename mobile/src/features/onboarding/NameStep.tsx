import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useNameForm } from '@/features/account/useNameForm';

import { StepHeader } from './StepHeader';
import { DisplayNameField } from '@/features/account/DisplayNameField';

export function NameStep(): ReactNode {
  const { t } = useTranslation();
  const { form, isSaving } = useNameForm();
  return (
    <Screen
      layout="form"
      footer={<Button label={t('common.continue')} isBusy={isSaving} onPress={form.submitForm} />}
    >
      <StepHeader stepNumber={1} question={t('onboarding.name.question')} />
      <DisplayNameField form={form} enterKeyHint="next" />
    </Screen>
  );
}
