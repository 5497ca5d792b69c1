import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { LanguageField } from '@/features/journeys/LanguageField';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { useAccountState } from '@/providers/accountContext';
import { useTheme } from '@/theme/useTheme';

import { COMPOSE_RULES, getDraftPhrases, type Draft } from './drafts';
import { LogPickerSheet } from './LogPickerSheet';
import { TypedPhraseFields, type TypedPhraseForm } from './TypedPhraseFields';

interface PhrasesFieldProps {
  draft: Draft;
  /** Adds its phrase to `draft` on submit. */
  phraseForm: TypedPhraseForm;
  error?: string;
  onChange: (changes: Partial<Pick<Draft, 'phrases' | 'language'>>) => void;
}

/** The draft's phrases, which are typed in or taken from the Log and share one language. */
export function PhrasesField({ draft, phraseForm, error, onChange }: PhrasesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { activeJourney } = useAccountState();
  const [openSheet, setOpenSheet] = useState<'typing' | 'log' | null>(null);
  const { type, language } = draft;
  const { maxPhraseCount } = COMPOSE_RULES[type];
  const phrases = getDraftPhrases(draft);
  const canUseLog = phrases.length === 0 || activeJourney?.targetLang === language;
  const closeSheet = (): void => setOpenSheet(null);

  async function addTypedPhrase(): Promise<void> {
    const errors = await phraseForm.validateForm();
    await phraseForm.submitForm();
    if (Object.keys(errors).length === 0) {
      closeSheet();
    }
  }

  return (
    <FieldFrame label={t(`partner.compose.phrasesLabel.${type}`)} error={error}>
      {phrases.map((phrase, index) => (
        <PhraseRow
          key={index}
          phrase={phrase}
          languages={{ targetLang: language, baseLang: locale }}
        >
          <IconButton
            icon="xmark"
            label={t('partner.compose.removePhrase', { target: phrase.target })}
            onPress={() => onChange({ phrases: phrases.filter((other) => other !== phrase) })}
          />
        </PhraseRow>
      ))}
      {phrases.length < maxPhraseCount && (
        <View className="flex-row gap-2">
          <Button
            label={t('partner.compose.typePhrase')}
            icon="pen"
            appearance="surface"
            isCompact
            className="flex-1"
            onPress={() => setOpenSheet('typing')}
          />
          {activeJourney && canUseLog && (
            <Button
              label={t('partner.compose.fromLog')}
              icon="book-bookmark"
              appearance="surface"
              isCompact
              className="flex-1"
              onPress={() => setOpenSheet('log')}
            />
          )}
        </View>
      )}
      <Sheet
        isOpen={openSheet === 'typing'}
        title={t('partner.compose.typePhrase')}
        onClose={closeSheet}
      >
        {phrases.length === 0 && (
          <LanguageField
            label={t('partner.compose.language')}
            value={language}
            onChange={(tag) => onChange({ language: tag })}
          />
        )}
        <TypedPhraseFields form={phraseForm} language={language} />
        <Button label={t('partner.compose.addPhrase')} onPress={() => void addTypedPhrase()} />
      </Sheet>
      {openSheet === 'log' && activeJourney && (
        <LogPickerSheet
          journey={activeJourney}
          selection={phrases}
          maxCount={maxPhraseCount}
          onChange={(selection) =>
            onChange({ phrases: selection, language: activeJourney.targetLang })
          }
          onClose={closeSheet}
        />
      )}
    </FieldFrame>
  );
}
