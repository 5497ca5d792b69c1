import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LessonPhrase } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SlideIn } from '@/components/SlideIn';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { CardBadges } from '@/features/phrases/CardBadges';
import { getCardLanguages, toNewPhrase } from '@/features/phrases/cardPhrase';
import { PhraseContent } from '@/features/phrases/PhraseContent';
import { GameFrame } from '@/features/practice/frame/GameFrame';
import { useAnnouncement } from '@/components/useAnnouncement';

import { GenderVariants } from './GenderVariants';
import { useAutoPlay } from './useAutoPlay';

interface PhraseStepProps {
  journey: Journey;
  phrase: LessonPhrase;
  phraseIndex: number;
  phraseCount: number;
  stageBar: ReactNode;
  onPrevious: () => void;
  onNext: () => void;
}

export function PhraseStep({
  journey,
  phrase,
  phraseIndex,
  phraseCount,
  stageBar,
  onPrevious,
  onNext,
}: PhraseStepProps): ReactNode {
  const { t } = useTranslation();
  const position = t('lessons.phrase.position', { number: phraseIndex + 1, total: phraseCount });
  const languages = getCardLanguages(phrase);
  useAnnouncement(position);
  useAutoPlay(phrase.target, phrase.targetLang);

  const footer = (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="arrow-left"
        label={t('lessons.phrase.previous')}
        appearance="surface"
        size={52}
        isDisabled={phraseIndex === 0}
        onPress={onPrevious}
      />
      <Button label={t('lessons.phrase.next')} className="flex-1" onPress={onNext} />
    </View>
  );
  return (
    <GameFrame
      progress={(phraseIndex + 1) / phraseCount}
      isLeaveGuarded={false}
      footer={footer}
      contentKey={phrase.id}
    >
      {stageBar}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t('lessons.phrase.instruction')}
        </Text>
        <Text variant="label" color="muted">
          {position}
        </Text>
      </View>
      <SlideIn distance={16}>
        <View className="gap-3">
          <Card>
            <CardBadges card={phrase} />
            <PhraseContent phrase={toNewPhrase(phrase)} languages={languages} />
          </Card>
          <GenderVariants phrase={phrase} journey={journey} />
        </View>
      </SlideIn>
    </GameFrame>
  );
}
