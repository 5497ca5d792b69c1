import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { bindTextField, TextField } from '@/components/TextField';

import { DailyGoalField } from './DailyGoalField';
import { LanguageField } from './LanguageField';
import type { NewJourneyValues } from './useNewJourneyForm';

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
      <TextField
        label={t('onboarding.journey.partnerName')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        autoCorrect={false}
        {...bindTextField(form, 'partnerName')}
      />
      <DailyGoalField
        value={form.values.dailyGoalMin}
        onChange={(goal) => void form.setFieldValue('dailyGoalMin', goal)}
      />
    </View>
  );
}
