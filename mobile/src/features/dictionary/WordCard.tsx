import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DictionaryWord, PictureDictionary } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { PlayButton } from '@/features/audio/PlayButton';
import { useSavedPhrase } from '@/features/phrases/queries';
import { useAddPhrase } from '@/features/phrases/useAddPhrase';
import type { Tone } from '@/theme/tokens';

import { Picture } from './Picture';

interface SaveWordButtonProps {
  journeyId: string;
  word: DictionaryWord;
}

function SaveWordButton({ journeyId, word: { target, meaning } }: SaveWordButtonProps): ReactNode {
  const { t } = useTranslation();
  const savedPhrase = useSavedPhrase(journeyId, target).data;
  const { mutate } = useAddPhrase(journeyId);
  if (savedPhrase) {
    return (
      <IconButton
        icon="check"
        label={t('lessons.dictionary.saved', { word: target })}
        appearance="fill"
        onPress={() => router.push(`/phrases/${savedPhrase.id}`)}
      />
    );
  }
  return (
    <IconButton
      icon="bookmark"
      label={t('lessons.dictionary.save', { word: target })}
      appearance="surface"
      tone="primary"
      onPress={() => mutate({ target, meaning, source: 'dictionary' })}
    />
  );
}

interface WordCardProps extends SaveWordButtonProps {
  dictionary: PictureDictionary;
  tone: Tone;
}

export function WordCard({ journeyId, word, dictionary, tone }: WordCardProps): ReactNode {
  const source = { text: word.target, language: dictionary.targetLang };
  return (
    <Card className="grow gap-2 p-1.5 pb-3">
      <Picture emojis={[word.emoji]} size={54} tone={tone} />
      <View className="absolute end-0.5 top-0.5">
        <SaveWordButton journeyId={journeyId} word={word} />
      </View>
      <View className="grow">
        <Text variant="cardTitle" language={dictionary.targetLang} isCentered>
          {word.target}
        </Text>
        <Text variant="small" color="muted" language={dictionary.meaningLang} isCentered>
          {word.meaning}
        </Text>
      </View>
      <View className="flex-row justify-center gap-2">
        <PlayButton {...source} />
        <PlayButton {...source} isSlow />
      </View>
    </Card>
  );
}
