import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DailyGoalField } from './DailyGoalField';
import { LanguageField } from './LanguageField';
import type { NewJourneyValues } from './useNewJourneyForm';
import { PartnerNameField } from './PartnerNameField';

export function NewJourneyFields({ form }: { form: FormikProps<NewJourneyValues> }): ReactNode {
  const { t } = useTranslation();
  const errors = form.submitCount > 0 ? form.errors : {};
  return (
    <View className="gap-4">
      <LanguageField
        label={t('onboarding.journey.target')}
        value={form.values.targetLang}
        error={errors.targetLang}
        onChange={(tag) => void form.setFieldValue('targetLang', tag)}
      />
      <LanguageField
        label={t('onboarding.journey.base')}
        value={form.values.baseLang}
        error={errors.baseLang}
        onChange={(tag) => void form.setFieldValue('baseLang', tag)}
      />
      <PartnerNameField form={form} />
      <DailyGoalField
        value={form.values.dailyGoalMin}
        onChange={(goal) => void form.setFieldValue('dailyGoalMin', goal)}
      />
    </View>
  );
}
