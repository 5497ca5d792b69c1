import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '@/components/Input';
import { TextButton } from '@/components/TextButton';

import type { GamePhrase } from '../session/sessionAnswers';
import { isLongText } from './questions';

interface TypedAnswerFieldProps {
  language: string;
  phrase: GamePhrase;
  isLocked: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onSkip: () => void;
}

/** The input is uncontrolled, because setting its value would interrupt an IME's composition. */
export function TypedAnswerField({
  language,
  phrase,
  isLocked,
  onChangeText,
  onSubmit,
  onSkip,
}: TypedAnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  const isLong = isLongText(phrase.target);
  return (
    <>
      <Input
        label={t('practice.typing.answer')}
        placeholder={t(
          phrase.romanization ? 'practice.typing.romanizationHint' : 'practice.typing.answer',
        )}
        language={language}
        variant={isLong ? 'body' : 'cardTitle'}
        editable={!isLocked}
        multiline={isLong}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={{ minHeight: isLong ? 104 : 68 }}
      />
      {!isLocked && <TextButton label={t('practice.typing.skip')} onPress={onSkip} />}
    </>
  );
}
