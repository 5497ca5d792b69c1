import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';

import { FooterCaption } from '../frame/FooterCaption';
import { GameFrame } from '../frame/GameFrame';
import { SessionSummary } from '../frame/SessionSummary';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { ChoiceQuestion } from '../quiz/questions';
import { usePracticeSession } from '../session/usePracticeSession';
import { SpeedQuestions } from './SpeedQuestions';
import { SPEED_ROUND_SECONDS } from './speedRules';
import { useRemainingSeconds } from './useRemainingSeconds';

const WARNING_SECONDS = 10;

interface SpeedRoundProps {
  journey: Journey;
  questions: ChoiceQuestion[];
  /** The personal best before this round. */
  previousBest: number;
}

export function SpeedRound({ journey, questions, previousBest }: SpeedRoundProps): ReactNode {
  const { t } = useTranslation();
  const [isPaused, setIsPaused] = useState(false);
  const session = usePracticeSession({ journeyId: journey.id, mode: 'speed', isPaused });
  const { correctCount, finish } = session;
  const remainingSeconds = useRemainingSeconds(session.getActiveMs);
  const isEnding = remainingSeconds <= WARNING_SECONDS;

  // Whichever way the focus changes, the round waits for the player to resume it.
  useEffect(() => focusManager.subscribe(() => setIsPaused(true)), []);
  useEffect(() => {
    if (remainingSeconds === 0) {
      finish();
    }
  }, [finish, remainingSeconds]);
  useAnnouncement(isEnding ? t('practice.speed.secondsLeft', { count: WARNING_SECONDS }) : null);

  if (session.isFinished) {
    const isNewBest = correctCount > previousBest;
    return (
      <SessionSummary
        session={session}
        languages={journey}
        title={t(isNewBest ? 'practice.speed.newBest' : 'practice.speed.timeUp')}
      >
        <Notice
          tone="streak"
          icon="trophy"
          title={t('practice.speed.score', { count: correctCount })}
          message={t('practice.speed.best', { count: Math.max(correctCount, previousBest) })}
        />
      </SessionSummary>
    );
  }

  const timeColor = isEnding ? 'danger-text' : 'streak-text';
  const timeLabel = t('practice.speed.secondsLeft', { count: remainingSeconds });
  return (
    <GameFrame
      progress={remainingSeconds / SPEED_ROUND_SECONDS}
      progressLabel={t('practice.speed.time')}
      progressTone={isEnding ? 'danger' : 'streak'}
      xp={session.xp}
      isLeaveGuarded={session.answers.length > 0}
      onLeavePrompt={() => setIsPaused(true)}
      footer={
        isPaused ? (
          <Button
            label={t('practice.speed.resume')}
            tone="streak"
            icon="play"
            onPress={() => setIsPaused(false)}
          />
        ) : (
          <FooterCaption text={t('practice.speed.score', { count: correctCount })} />
        )
      }
    >
      {isPaused ? (
        <EmptyState pose="asleep" title={t('practice.speed.paused')} message={timeLabel} />
      ) : (
        <>
          <View className="-mb-1 flex-row items-center gap-2">
            <Icon name="stopwatch" size={20} color={timeColor} />
            <Text role="timer" variant="heading" color={timeColor} className="flex-1">
              {timeLabel}
            </Text>
            <IconButton
              icon="pause"
              label={t('practice.speed.pause')}
              appearance="surface"
              onPress={() => setIsPaused(true)}
            />
          </View>
          <SpeedQuestions session={session} questions={questions} languages={journey} />
        </>
      )}
    </GameFrame>
  );
}
