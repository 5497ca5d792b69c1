import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countCodePoints, type Phrase } from '@/domain/phrases';
import { PlayButton } from '@/features/audio/PlayButton';
import { PhraseContent, type PhraseLanguages } from '@/features/phrases/PhraseContent';
import { radii } from '@/theme/tokens';

import { Flip } from '../frame/Flip';
import { useAnnouncement } from '../frame/useAnnouncement';

const MAX_DISPLAY_TEXT_LENGTH = 12;

interface FlashcardProps {
  phrase: Phrase;
  languages: PhraseLanguages;
  isFlipped: boolean;
  onFlip: () => void;
}

export function Flashcard({ phrase, languages, isFlipped, onFlip }: FlashcardProps): ReactNode {
  const { t } = useTranslation();
  const { target, reading, romanization, meaning, recordingId } = phrase;
  const { targetLang } = languages;
  useAnnouncement(isFlipped ? meaning : target);

  const front = (
    <>
      <PressableCard
        label={target}
        accessibilityLanguage={targetLang}
        accessibilityHint={t('practice.flashcards.flipHint')}
        onPress={onFlip}
        radius={radii.banner}
        containerClassName="grow"
        className="items-center gap-3 px-4 pb-4 pt-16"
      >
        <View className="w-full grow justify-center gap-1">
          <Text
            variant={countCodePoints(target) > MAX_DISPLAY_TEXT_LENGTH ? 'phrase' : 'display'}
            language={targetLang}
            isCentered
          >
            {target}
          </Text>
          {reading && (
            <Text color="muted" language={targetLang} isCentered>
              {reading}
            </Text>
          )}
          {romanization && (
            <Text variant="cardTitle" color="info-text" language="en" isCentered>
              {romanization}
            </Text>
          )}
        </View>
        <View className="min-h-12 flex-row items-center gap-2">
          <Icon name="rotate" size={13} color="muted" />
          <Text variant="small" color="muted" className="shrink">
            {t('practice.flashcards.flipHint')}
          </Text>
        </View>
      </PressableCard>
      <View className="absolute end-4 top-4">
        <PlayButton text={target} language={targetLang} recordingId={recordingId} isProminent />
      </View>
    </>
  );
  const back = (
    <Card appearance="outline" radius={radii.banner} className="grow justify-center p-4">
      <PhraseContent phrase={phrase} languages={languages} />
    </Card>
  );
  return <Flip isFlipped={isFlipped} front={front} back={back} axis="y" style={{ flexGrow: 1 }} />;
}
