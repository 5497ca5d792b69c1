import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MascotPrompt } from '@/components/MascotPrompt';
import { Text } from '@/components/Text';
import { countCodePoints } from '@/domain/phrases';
import { PlayButton } from '@/features/audio/PlayButton';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { useFormat } from '@/i18n/useFormat';

import { useAnnouncement } from '../frame/useAnnouncement';
import type { Question } from './questions';

/** A longer text is set smaller, to leave room for the answer. */
const MAX_LARGE_TEXT_LENGTH = 24;

interface QuestionPromptProps {
  question: Question;
  languages: PhraseLanguages;
}

/** A question's instruction, and the side of its phrase that is given. */
export function QuestionPrompt({ question, languages }: QuestionPromptProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageName } = useFormat();
  const { type, phrase } = question;
  const isTargetGiven = type === 'pickMeaning';
  const text = isTargetGiven ? phrase.target : phrase.meaning;
  const language = isTargetGiven ? languages.targetLang : languages.baseLang;
  const instruction = t(`practice.question.${type}`, {
    language: formatLanguageName(languages.targetLang),
  });
  useAnnouncement(`${instruction}\n${text}`);
  return (
    <>
      <Text role="heading" variant="heading">
        {instruction}
      </Text>
      <MascotPrompt>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text
              variant={countCodePoints(text) > MAX_LARGE_TEXT_LENGTH ? 'cardTitle' : 'heading'}
              language={language}
            >
              {text}
            </Text>
            {isTargetGiven && phrase.romanization && (
              <Text variant="label" color="info-text" language="en">
                {phrase.romanization}
              </Text>
            )}
          </View>
          {isTargetGiven && (
            <PlayButton text={text} language={language} recordingId={phrase.recordingId} />
          )}
        </View>
      </MascotPrompt>
    </>
  );
}
