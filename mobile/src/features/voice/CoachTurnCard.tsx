import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { PlayButton } from '@/features/audio/PlayButton';
import { SaveToLogButton } from '@/features/phrases/SaveToLogButton';

import type { Exchange } from './conversationState';
import { LineText } from './LineText';
import { useCharacterNames, type Character } from './useCharacterNames';

const CHARACTER_ICONS: Record<Character, IconName> = {
  partner: 'heart',
  mother: 'user',
  father: 'user',
  waiter: 'bell-concierge',
};

interface CoachTurnCardProps {
  exchange: Exchange;
  journey: Journey;
  isLatest: boolean;
  isSpeaking: boolean;
}

export function CoachTurnCard({
  exchange: { turn, speech },
  journey,
  isLatest,
  isSpeaking,
}: CoachTurnCardProps): ReactNode {
  const { t } = useTranslation();
  const [isTranslated, setIsTranslated] = useState(false);
  const characterName = useCharacterNames(journey)[turn.character];
  const toggleTranslation = (): void => setIsTranslated(!isTranslated);
  return (
    <Card appearance={isSpeaking ? 'outline' : 'surface'} tone="partner" className="gap-2 p-3.5">
      <View className="flex-row items-center gap-2">
        <IconTile icon={CHARACTER_ICONS[turn.character]} tone="partner" size={28} />
        <Text variant="label" color="partner-text" className="flex-1">
          {characterName}
        </Text>
      </View>
      {/* A screen reader uses the translation button instead. */}
      <Pressable accessible={false} tabIndex={-1} onPress={toggleTranslation}>
        <LineText
          line={turn.line}
          languages={journey}
          variant={isLatest ? 'heading' : 'cardTitle'}
          isMeaningShown={isTranslated}
        />
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-2 pt-1">
        <PlayButton text={turn.line.target} language={journey.targetLang} clip={speech} />
        <IconButton
          icon="language"
          label={t(isTranslated ? 'voice.turn.hideTranslation' : 'voice.turn.translate')}
          appearance={isTranslated ? 'fill' : 'tint'}
          tone="info"
          onPress={toggleTranslation}
        />
        <View className="ms-auto max-w-full">
          <SaveToLogButton
            journeyId={journey.id}
            phrase={{ ...turn.line, source: 'coach' }}
            appearance="surface"
            isCompact
          />
        </View>
      </View>
    </Card>
  );
}
