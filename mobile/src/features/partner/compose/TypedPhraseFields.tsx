import { useFormik, type FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhraseSnapshot } from '@/api/generated';
import { bindTextField, TextField } from '@/components/TextField';
import {
  toFormValues,
  toPhraseText,
  validateFormValues,
  type PhraseFormValues,
} from '@/features/phrases/phraseFormValues';
import { useFormat } from '@/i18n/useFormat';

import { toSnapshot } from './drafts';

export type TypedPhraseForm = FormikProps<PhraseFormValues>;

export function useTypedPhraseForm(
  onSubmit: (phrase: PhraseSnapshot, resetForm: () => void) => void,
  initialMeaning?: string,
): TypedPhraseForm {
  return useFormik({
    initialValues: toFormValues({ meaning: initialMeaning }),
    validate: validateFormValues,
    onSubmit: (values, { resetForm }) => onSubmit(toSnapshot(toPhraseText(values)), resetForm),
  });
}

/** The short form of a phrase, for a sender who has no Log in its language. */
export function TypedPhraseFields({
  form,
  language,
}: {
  form: TypedPhraseForm;
  language: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageName } = useFormat();
  return (
    <>
      <TextField
        label={t('phrases.fields.target', { language: formatLanguageName(language) })}
        language={language}
        variant="cardTitle"
        autoCapitalize="none"
        {...bindTextField(form, 'target')}
      />
      <TextField label={t('phrases.fields.meaning')} {...bindTextField(form, 'meaning')} />
      <TextField
        label={t('partner.compose.romanization')}
        language="en"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindTextField(form, 'romanization')}
      />
    </>
  );
}
