import type { FormikErrors } from 'formik';

import { MAX_JOURNEY_NAME_LENGTH, type Journey } from '@/domain/journeys';
import { i18n } from '@/i18n';
import { validateLength, validateName } from '@/i18n/validation';
import type { JourneyChanges } from '@/storage/operations';

const MAX_VARIETY_LENGTH = 100;

export interface JourneyFormValues extends Pick<
  Journey,
  'name' | 'dailyGoalMin' | 'level' | 'speakerGender' | 'partnerGender'
> {
  partnerName: string;
  variety: string;
}

export function toFormValues(journey: Journey): JourneyFormValues {
  const { name, dailyGoalMin, level, speakerGender, partnerGender, partnerName, variety } = journey;
  return {
    name,
    dailyGoalMin,
    level,
    speakerGender,
    partnerGender,
    partnerName: partnerName ?? '',
    variety: variety ?? '',
  };
}

export function toJourneyFields(values: JourneyFormValues): JourneyChanges {
  return {
    ...values,
    name: values.name.trim(),
    partnerName: values.partnerName.trim() || null,
    variety: values.variety.trim() || null,
  };
}

export function validateFormValues(values: JourneyFormValues): FormikErrors<JourneyFormValues> {
  const errors = {
    name: values.name.trim()
      ? validateLength(values.name, MAX_JOURNEY_NAME_LENGTH)
      : i18n.t('common.required'),
    partnerName: validateName(values.partnerName),
    variety: validateLength(values.variety, MAX_VARIETY_LENGTH),
  };
  // Formik treats a key as an error even when its value is undefined.
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error));
}
