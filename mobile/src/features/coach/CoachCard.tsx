import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PhraseCard } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { CardBadges } from '@/features/phrases/CardBadges';
import { toNewPhrase } from '@/features/phrases/cardPhrase';
import { PhraseContent } from '@/features/phrases/PhraseContent';
import { SaveToLogButton } from '@/features/phrases/SaveToLogButton';

interface CoachCardProps {
  card: PhraseCard;
  journey: Journey;
}

export function CoachCard({ card, journey }: CoachCardProps): ReactNode {
  const phrase = toNewPhrase(card);
  const languages = {
    targetLang: card.targetLang,
    baseLang: card.meaningLang,
    tipLang: card.noteLang ?? undefined,
  };
  return (
    <Card>
      <CardBadges card={card} />
      {card.emoji && (
        <View aria-hidden className="items-center rounded-input bg-inset py-3">
          <Text variant="display" className="scale-150 py-3">
            {card.emoji}
          </Text>
        </View>
      )}
      <PhraseContent phrase={phrase} languages={languages} />
      <View className="flex-row flex-wrap gap-2">
        <SaveToLogButton journeyId={journey.id} phrase={phrase} className="grow" />
      </View>
    </Card>
  );
}
