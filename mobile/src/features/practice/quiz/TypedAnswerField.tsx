import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '@/components/Input';
import { TextButton } from '@/components/TextButton';

interface TypedAnswerFieldProps {
  language: string;
  acceptsRomanization: boolean;
  isLocked: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onSkip: () => void;
}

/** The input is uncontrolled, because setting its value would interrupt an IME's composition. */
export function TypedAnswerField({
  language,
  acceptsRomanization,
  isLocked,
  onChangeText,
  onSubmit,
  onSkip,
}: TypedAnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Input
        label={t('practice.typing.answer')}
        placeholder={t(
          acceptsRomanization ? 'practice.typing.romanizationHint' : 'practice.typing.answer',
        )}
        language={language}
        variant="cardTitle"
        editable={!isLocked}
        multiline
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={{ minHeight: 88 }}
      />
      {!isLocked && <TextButton label={t('practice.typing.skip')} onPress={onSkip} />}
    </>
  );
}
