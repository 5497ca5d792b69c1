import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Text } from '@/components/Text';
import { PlayButton } from '@/features/audio/PlayButton';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { useFormat } from '@/i18n/useFormat';

import { useAnnouncement } from '@/components/useAnnouncement';
import { isLongText, type Question } from './questions';

/** On a shorter screen, the mascot would push the input under the keyboard. */
const MIN_TYPING_HEIGHT_WITH_MASCOT = 700;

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
  const { height } = useWindowDimensions();
  const isCompact =
    isLongText(text) || (type === 'typing' && height < MIN_TYPING_HEIGHT_WITH_MASCOT);
  const Container = isCompact ? Card : MascotPrompt;
  return (
    <>
      <Text role="heading" variant="heading">
        {instruction}
      </Text>
      <Container>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant={isLongText(text) ? 'cardTitle' : 'heading'} language={language}>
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
      </Container>
    </>
  );
}
