import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { bindTextField, TextField } from '@/components/TextField';
import type { Journey } from '@/domain/journeys';
import type { PhraseText } from '@/domain/phrases';
import { useFormat } from '@/i18n/useFormat';
import type { CreatePhraseResult, UpdatePhraseResult } from '@/storage/phrases';
import { showToast } from '@/stores/toastStore';

import { DeletePhraseButton } from './DeletePhraseButton';
import { toFormValues, toPhraseText, validateFormValues } from './phraseFormValues';
import { useLeaveWhen } from '@/components/useLeaveWhen';
import { submitLongForm } from '@/components/submitLongForm';

type SaveResult = CreatePhraseResult | UpdatePhraseResult;

interface PhraseFormProps {
  journey: Journey;
  /** The phrase being edited; absent for a new one. */
  phraseId?: string;
  initialText: Partial<PhraseText>;
  isSaving: boolean;
  save: (text: PhraseText, callbacks: { onSuccess: (result: SaveResult) => void }) => void;
}

export function PhraseForm({
  journey,
  phraseId,
  initialText,
  isSaving,
  save,
}: PhraseFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageName } = useFormat();
  const { targetLang, baseLang } = journey;
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);

  useLeaveWhen(outcome === 'saved');
  useLeaveWhen(outcome === 'deleted', () => router.dismissTo('/log'));

  const form = useFormik({
    initialValues: toFormValues(initialText),
    validate: validateFormValues,
    onSubmit: (values, { setFieldError }) =>
      save(toPhraseText(values), {
        onSuccess: ({ status }) => {
          if (status === 'duplicate') {
            setFieldError('target', t('phrases.duplicate'));
            showToast('error', t('phrases.duplicate'));
          } else if (status === 'created' || status === 'updated') {
            setOutcome('saved');
          }
        },
      }),
  });

  const header = (
    <ScreenHeader title={t(phraseId ? 'phrases.editTitle' : 'phrases.newTitle')}>
      {phraseId && (
        <DeletePhraseButton phraseId={phraseId} onDeleted={() => setOutcome('deleted')} />
      )}
    </ScreenHeader>
  );
  const verbatimProps = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <Screen
      layout="form"
      header={header}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={() => void submitLongForm(form)}
        />
      }
    >
      <TextField
        label={t('phrases.fields.target', { language: formatLanguageName(targetLang) })}
        language={targetLang}
        variant="cardTitle"
        {...verbatimProps}
        {...bindTextField(form, 'target')}
      />
      <TextField
        label={t('phrases.fields.meaning')}
        language={baseLang}
        {...bindTextField(form, 'meaning')}
      />
      <SectionHeader title={t('phrases.optionalFields')} />
      <TextField
        label={t('phrases.fields.reading')}
        placeholder={t('phrases.hints.reading')}
        language={targetLang}
        {...verbatimProps}
        {...bindTextField(form, 'reading')}
      />
      <TextField
        label={t('phrases.fields.romanization')}
        placeholder={t('phrases.hints.romanization')}
        language="en"
        {...verbatimProps}
        {...bindTextField(form, 'romanization')}
      />
      <TextField
        label={t('phrases.fields.example')}
        language={targetLang}
        multiline
        {...verbatimProps}
        {...bindTextField(form, 'example')}
      />
      <TextField
        label={t('phrases.fields.exampleMeaning')}
        language={baseLang}
        multiline
        {...bindTextField(form, 'exampleMeaning')}
      />
      <TextField label={t('phrases.fields.tip')} multiline {...bindTextField(form, 'tip')} />
      <TextField
        label={t('phrases.fields.tags')}
        hint={t('phrases.hints.tags')}
        autoCapitalize="none"
        {...bindTextField(form, 'tags')}
      />
      <LeaveGuard isActive={form.dirty && outcome === null} />
    </Screen>
  );
}
