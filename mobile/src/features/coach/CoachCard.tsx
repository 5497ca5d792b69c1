import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PhraseCard } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { AskPartnerButton } from '@/features/partner/compose/AskPartnerButton';
import { CardBadges } from '@/features/phrases/CardBadges';
import { getCardLanguages, toNewPhrase } from '@/features/phrases/cardPhrase';
import { PhraseContent } from '@/features/phrases/PhraseContent';
import { SaveToLogButton } from '@/features/phrases/SaveToLogButton';

interface CoachCardProps {
  card: PhraseCard;
  journey: Journey;
}

export function CoachCard({ card, journey }: CoachCardProps): ReactNode {
  const phrase = toNewPhrase(card);
  const languages = getCardLanguages(card);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {card.emoji && (
          <View aria-hidden className="min-h-16 min-w-16 justify-center rounded-tile bg-inset">
            <Text variant="display" isCentered maxFontSizeMultiplier={1}>
              {card.emoji}
            </Text>
          </View>
        )}
        <View className="flex-1">
          <CardBadges card={card} />
        </View>
      </View>
      <PhraseContent phrase={phrase} languages={languages} />
      <View className="flex-row flex-wrap gap-2">
        <SaveToLogButton journeyId={journey.id} phrase={phrase} className="grow" />
        <AskPartnerButton phrase={phrase} languages={languages} className="grow" />
      </View>
    </Card>
  );
}
