import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { bindTextField, TextField } from '@/components/TextField';
import { useNameForm } from '@/features/account/useNameForm';

import { StepHeader } from './StepHeader';

export function NameStep(): ReactNode {
  const { t } = useTranslation();
  const { form, isSaving } = useNameForm();
  return (
    <Screen
      layout="form"
      footer={<Button label={t('common.continue')} isBusy={isSaving} onPress={form.submitForm} />}
    >
      <StepHeader stepNumber={1} question={t('onboarding.name.question')} />
      <TextField
        label={t('onboarding.name.label')}
        hint={t('onboarding.name.hint')}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'displayName')}
      />
    </Screen>
  );
}
