import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

import { MODE_STYLES } from '../modes';
import { MIN_CHOICE_PHRASE_COUNT } from '../quiz/questions';
import { RestrictedModeScreen } from '../RestrictedModeScreen';
import type { GameProps } from '../rounds';
import { SpeedRound } from './SpeedRound';
import { buildSpeedQuestions, SPEED_ROUND_SECONDS } from './speedRules';
import { useSpeedBest } from './useSpeedBest';

/** Explains the round, and starts its clock only when the player is ready. */
export function SpeedGame({ journey, round }: GameProps): ReactNode {
  const { t } = useTranslation();
  const { data: best = 0 } = useSpeedBest(journey.id);
  const [questions] = useState(() => buildSpeedQuestions(round.phrases));
  const [bestAtStart, setBestAtStart] = useState<number | null>(null);

  // Phrases that all share one meaning make no question, so they count as a single phrase.
  if (questions.length === 0) {
    return (
      <RestrictedModeScreen
        mode="speed"
        restriction={{ type: 'tooFewPhrases', missingCount: MIN_CHOICE_PHRASE_COUNT - 1 }}
        targetLang={journey.targetLang}
      />
    );
  }
  if (bestAtStart !== null) {
    return <SpeedRound journey={journey} questions={questions} previousBest={bestAtStart} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('practice.modes.speed')} />}
      footer={
        <Button
          label={t('practice.speed.start')}
          tone="streak"
          icon="play"
          onPress={() => setBestAtStart(best)}
        />
      }
    >
      <View className="grow items-center justify-center gap-3 px-4">
        <View className="mb-2 rounded-full bg-streak-tint p-9">
          <IconTile {...MODE_STYLES.speed} appearance="fill" size={104} />
        </View>
        <Text role="heading" variant="title" isCentered>
          {t('practice.speed.introTitle', { count: SPEED_ROUND_SECONDS })}
        </Text>
        <Text color="muted" isCentered className="max-w-80">
          {t('practice.speed.introMessage')}
        </Text>
        {best > 0 && (
          <Badge tone="streak" icon="trophy" label={t('practice.speed.best', { count: best })} />
        )}
      </View>
    </Screen>
  );
}
