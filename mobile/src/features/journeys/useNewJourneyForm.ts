import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { MAX_JOURNEY_NAME_LENGTH, type DailyGoal } from '@/domain/journeys';
import { selectJourney } from '@/features/account/accountState';
import { useFormat } from '@/i18n/useFormat';
import { validateName } from '@/i18n/validation';
import { useAccount } from '@/providers/accountContext';
import { createJourney } from '@/storage/journeys';
import { useTheme } from '@/theme/useTheme';
import { truncateText } from '@/domain/phrases';

export interface NewJourneyValues {
  targetLang: string;
  baseLang: string;
  partnerName: string;
  dailyGoalMin: DailyGoal;
}

interface NewJourneyForm {
  form: FormikProps<NewJourneyValues>;
  isSaving: boolean;
}

/** Creates a journey and makes it the active one. The route's `targetLang` fills in the language. */
export function useNewJourneyForm(onCreated?: () => void): NewJourneyForm {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { formatLanguageLabel } = useFormat();
  const { store } = useAccount();
  const { targetLang = '' } = useLocalSearchParams<{ targetLang?: string }>();

  function validateValues(values: NewJourneyValues): FormikErrors<NewJourneyValues> {
    const errors: FormikErrors<NewJourneyValues> = {};
    if (!values.targetLang) {
      errors.targetLang = t('onboarding.journey.targetRequired');
    } else if (values.targetLang === values.baseLang) {
      errors.baseLang = t('onboarding.journey.sameLanguage');
    }
    const nameError = validateName(values.partnerName);
    return nameError ? { ...errors, partnerName: nameError } : errors;
  }

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: async (values: NewJourneyValues) => {
      const partnerName = values.partnerName.trim() || null;
      const fullName = partnerName
        ? t('onboarding.journey.defaultName', { name: partnerName })
        : formatLanguageLabel(values.targetLang);
      const name = truncateText(fullName, MAX_JOURNEY_NAME_LENGTH);
      const journey = await createJourney(store, { ...values, partnerName, name });
      await selectJourney(store, journey.id);
    },
    onSuccess: onCreated,
  });

  const form = useFormik<NewJourneyValues>({
    initialValues: { targetLang, baseLang: locale, partnerName: '', dailyGoalMin: 10 },
    validate: validateValues,
    onSubmit: (values) => mutate(values),
  });
  return { form, isSaving: isPending || isSuccess };
}
