import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { bindTextField, TextField } from '@/components/TextField';

interface DisplayNameFieldProps {
  form: FormikProps<{ displayName: string }>;
  enterKeyHint: 'next' | 'done';
}

export function DisplayNameField({ form, enterKeyHint }: DisplayNameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('onboarding.name.label')}
      hint={t('onboarding.name.hint')}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint={enterKeyHint}
      onSubmitEditing={form.submitForm}
      {...bindTextField(form, 'displayName')}
    />
  );
}
