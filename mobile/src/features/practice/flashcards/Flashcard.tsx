import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Phrase } from '@/domain/phrases';
import { PlayButton } from '@/features/audio/PlayButton';
import { PhraseNotes, type PhraseLanguages } from '@/features/phrases/PhraseContent';
import { radii } from '@/theme/tokens';

import { Flip } from '../frame/Flip';
import { LargePhrase } from '../frame/LargePhrase';
import { useAnnouncement } from '@/components/useAnnouncement';

const MIN_HEIGHT_RATIO = 0.56;

interface FaceProps {
  phrase: Phrase;
  languages: PhraseLanguages;
}

function Front({ phrase, languages, onPress }: FaceProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { target, recordingId } = phrase;
  const { targetLang } = languages;
  return (
    <>
      <PressableCard
        label={target}
        accessibilityLanguage={targetLang}
        accessibilityHint={t('practice.flashcards.flipHint')}
        onPress={onPress}
        radius={radii.banner}
        containerClassName="grow"
        className="gap-3 px-4 pb-2 pt-16"
      >
        <View className="grow justify-center">
          <LargePhrase phrase={phrase} language={targetLang} />
        </View>
        <View className="min-h-12 flex-row items-center justify-center gap-2">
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
}

function Back({ phrase, languages }: FaceProps): ReactNode {
  const { target, meaning, recordingId } = phrase;
  const source = { text: target, language: languages.targetLang, recordingId };
  return (
    <Card appearance="outline" radius={radii.banner} className="grow gap-3 p-3.5">
      <View className="-mb-3 flex-row items-center justify-end gap-2">
        <PlayButton {...source} isSlow />
        <PlayButton {...source} isProminent />
      </View>
      <View className="grow justify-center">
        <LargePhrase phrase={phrase} language={languages.targetLang} />
      </View>
      <View className="rounded-input bg-primary-tint p-4">
        <Text variant="heading" color="primary-text" language={languages.baseLang} isCentered>
          {meaning}
        </Text>
      </View>
      <PhraseNotes phrase={phrase} languages={languages} />
    </Card>
  );
}

interface FlashcardProps extends FaceProps {
  isFlipped: boolean;
  /** Draws the edges of the cards that follow. */
  hasNextCard: boolean;
  onFlip: () => void;
}

export function Flashcard({ isFlipped, hasNextCard, onFlip, ...face }: FlashcardProps): ReactNode {
  const { height } = useWindowDimensions();
  useAnnouncement(isFlipped ? face.phrase.meaning : face.phrase.target);
  return (
    <View className="my-auto">
      <Flip
        isFlipped={isFlipped}
        front={<Front {...face} onPress={onFlip} />}
        back={<Back {...face} />}
        axis="y"
        style={{ minHeight: height * MIN_HEIGHT_RATIO }}
      />
      <View className={hasNextCard ? '' : 'opacity-0'}>
        <View className="mx-6 h-2.5 rounded-b-banner bg-line" />
        <View className="mx-11 h-2 rounded-b-banner bg-inset" />
      </View>
    </View>
  );
}
