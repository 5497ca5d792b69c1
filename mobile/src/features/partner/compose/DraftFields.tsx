import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { bindTextField, TextField } from '@/components/TextField';
import type { Recorder } from '@/features/recordings/useRecorder';

import { COMPOSE_RULES, type Draft } from './drafts';
import { DueDateField } from './DueDateField';
import { PhrasesField } from './PhrasesField';
import { RecordingField } from './RecordingField';
import type { TypedPhraseForm } from './TypedPhraseFields';

const SUGGESTION_KEYS = ['proud', 'keepGoing', 'accent', 'tonight'] as const;
const MESSAGE_MIN_HEIGHT = 120;

interface DraftFieldsProps {
  form: FormikProps<Draft>;
  phraseForm: TypedPhraseForm;
  recorder: Recorder;
  partnerName: string;
}

export function DraftFields({
  form,
  phraseForm,
  recorder,
  partnerName,
}: DraftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const draft = form.values;
  const { minPhraseCount, canRecord } = COMPOSE_RULES[draft.type];
  const isMessage = minPhraseCount === 0;

  const textField = (
    <TextField
      label={t(`partner.compose.textLabel.${draft.type}`)}
      placeholder={t(`partner.compose.placeholder.${draft.type}`)}
      multiline={draft.type !== 'challenge'}
      style={isMessage && { minHeight: MESSAGE_MIN_HEIGHT }}
      {...bindTextField(form, 'text')}
    />
  );
  const phrasesField = (
    <PhrasesField
      draft={draft}
      phraseForm={phraseForm}
      error={form.submitCount > 0 ? form.getFieldMeta('phrases').error : undefined}
      onChange={(changes) => void form.setValues({ ...draft, ...changes })}
    />
  );
  const recordingField = canRecord && <RecordingField recorder={recorder} name={partnerName} />;

  if (!isMessage) {
    return (
      <>
        {phrasesField}
        {recordingField}
        {textField}
        {draft.type === 'challenge' && (
          <DueDateField
            value={draft.dueDate}
            onChange={(date) => void form.setFieldValue('dueDate', date)}
          />
        )}
      </>
    );
  }
  return (
    <>
      {textField}
      {draft.type === 'encouragement' && draft.text === '' && (
        <View className="flex-row flex-wrap gap-2">
          {SUGGESTION_KEYS.map((key) => {
            const suggestion = t(`partner.compose.suggestions.${key}`);
            return (
              <Chip
                key={key}
                label={suggestion}
                onPress={() => void form.setFieldValue('text', suggestion)}
              />
            );
          })}
        </View>
      )}
      {recordingField}
      {phrasesField}
    </>
  );
}
