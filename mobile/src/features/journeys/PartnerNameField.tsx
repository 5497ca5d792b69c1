import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { bindTextField, TextField } from '@/components/TextField';

export function PartnerNameField<Values extends { partnerName: string }>({
  form,
}: {
  form: FormikProps<Values>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('onboarding.journey.partnerName')}
      placeholder={t('common.optional')}
      autoCapitalize="words"
      autoCorrect={false}
      {...bindTextField(form, 'partnerName')}
    />
  );
}
