import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { bindTextField, TextField } from '@/components/TextField';

import type { JourneyFormValues } from './journeyFormValues';

const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
const GENDERS = ['female', 'male'] as const;

export function CoachProfileFields({ form }: { form: FormikProps<JourneyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const unsetChoice = { value: null, label: t('journeys.profile.unset') };
  const levelChoices = LEVELS.map((value) => ({ value, label: t(`journeys.profile.${value}`) }));
  const genderChoices = GENDERS.map((value) => ({ value, label: t(`journeys.profile.${value}`) }));
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="comments" tone="info" />
        <View className="flex-1">
          <Text role="heading" variant="cardTitle">
            {t('journeys.profile.title')}
          </Text>
          <Text variant="small" color="muted">
            {t('journeys.profile.message')}
          </Text>
        </View>
      </View>
      <TextField
        label={t('journeys.profile.variety')}
        hint={t('journeys.profile.varietyHint')}
        placeholder={t('common.optional')}
        {...bindTextField(form, 'variety')}
      />
      <ChoiceChips
        label={t('journeys.profile.level')}
        choices={[...levelChoices, unsetChoice]}
        value={form.values.level}
        onChange={(level) => void form.setFieldValue('level', level)}
      />
      {(['speakerGender', 'partnerGender'] as const).map((name) => (
        <ChoiceChips
          key={name}
          label={t(`journeys.profile.${name}`)}
          choices={[...genderChoices, unsetChoice]}
          value={form.values[name]}
          onChange={(gender) => void form.setFieldValue(name, gender)}
        />
      ))}
    </Card>
  );
}
