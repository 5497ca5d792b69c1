import type { FormikErrors } from 'formik';

import {
  cleanPhraseText,
  PHRASE_LIMITS,
  validatePhraseText,
  type PhraseError,
  type PhraseText,
} from '@/domain/phrases';
import { i18n } from '@/i18n';

export type PhraseFormValues = Record<keyof PhraseText, string>;

// Chinese, Japanese and Arabic keyboards type commas of their own.
const TAG_SEPARATOR = /[,，、،]/;

export function toFormValues(text: Partial<PhraseText>): PhraseFormValues {
  return {
    target: text.target ?? '',
    meaning: text.meaning ?? '',
    reading: text.reading ?? '',
    romanization: text.romanization ?? '',
    example: text.example ?? '',
    exampleMeaning: text.exampleMeaning ?? '',
    tip: text.tip ?? '',
    tags: text.tags?.join(', ') ?? '',
  };
}

export function toPhraseText(values: PhraseFormValues): PhraseText {
  return cleanPhraseText({ ...values, tags: values.tags.split(TAG_SEPARATOR) });
}

function describeError({ field, code }: PhraseError): string {
  if (code === 'required') {
    return i18n.t('common.required');
  }
  if (field === 'tags') {
    return code === 'tooMany'
      ? i18n.t('phrases.tooManyTags', { count: PHRASE_LIMITS.tagCount })
      : i18n.t('phrases.tagTooLong', { count: PHRASE_LIMITS.tagLength });
  }
  const isRequiredField = field === 'target' || field === 'meaning';
  return i18n.t('common.tooLong', {
    count: isRequiredField ? PHRASE_LIMITS.requiredFieldLength : PHRASE_LIMITS.optionalFieldLength,
  });
}

export function validateFormValues(values: PhraseFormValues): FormikErrors<PhraseFormValues> {
  const errors = validatePhraseText(toPhraseText(values));
  return Object.fromEntries(errors.map((error) => [error.field, describeError(error)]));
}
