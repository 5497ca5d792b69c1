import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { GRADES, type Grade } from '@/domain/scheduling';
import { usePronunciation } from '@/features/audio/usePronunciation';

import { DoubleTapGuard } from '../frame/DoubleTapGuard';
import { GameFrame } from '../frame/GameFrame';
import { playHaptic } from '../frame/haptics';
import { SessionSummary } from '../frame/SessionSummary';
import { usePracticeSession } from '../session/usePracticeSession';
import { Flashcard } from './Flashcard';
import { GradeButtons } from './GradeButtons';

interface DeckProps {
  journey: Journey;
  phrases: Phrase[];
}

export function Deck({ journey, phrases }: DeckProps): ReactNode {
  const { t } = useTranslation();
  const { play } = usePronunciation();
  const session = usePracticeSession({ journeyId: journey.id, mode: 'flashcards' });
  const [isFlipped, setIsFlipped] = useState(false);
  const [canUndo, setCanUndo] = useState(false);
  const cardIndex = session.answers.length;
  const phrase = phrases[cardIndex];

  if (session.isFinished) {
    return <SessionSummary session={session} languages={journey} />;
  }

  function flipCard({ target, recordingId }: Phrase): void {
    setIsFlipped(true);
    playHaptic('selection');
    void play({ text: target, language: journey.targetLang, recordingId }, { isAutomatic: true });
  }

  function gradeCard(grade: Grade): void {
    const isCorrect = grade !== GRADES.again;
    session.submitAnswer(cardIndex, { phrase, isCorrect, grade });
    playHaptic(isCorrect ? 'success' : 'failure');
    setIsFlipped(false);
    setCanUndo(true);
  }

  function undoGrade(): void {
    session.undoAnswer(cardIndex - 1);
    setIsFlipped(true);
    setCanUndo(false);
  }

  function renderAction(): ReactNode {
    // The session stays open after the last card, so that its grade can be undone too.
    if (!phrase) {
      return <Button label={t('practice.flashcards.finish')} onPress={session.finish} />;
    }
    if (isFlipped) {
      return <GradeButtons reviewState={phrase} onGrade={gradeCard} />;
    }
    return <Button label={t('practice.flashcards.flip')} onPress={() => flipCard(phrase)} />;
  }

  return (
    <GameFrame
      progress={cardIndex / phrases.length}
      xp={session.xp}
      isLeaveGuarded={cardIndex > 0 && phrase !== undefined}
      contentKey={cardIndex}
      footer={
        <DoubleTapGuard key={`${cardIndex}-${isFlipped}`}>
          <View className="min-h-16 justify-end">{renderAction()}</View>
        </DoubleTapGuard>
      }
    >
      <View className="-mb-2 min-h-11 flex-row items-center gap-3">
        <Text role="heading" variant="cardTitle" className="flex-1">
          {t('practice.flashcards.count', {
            number: Math.min(cardIndex + 1, phrases.length),
            total: phrases.length,
          })}
        </Text>
        {canUndo && (
          <TextButton
            label={t('practice.flashcards.undo')}
            icon="rotate-left"
            onPress={undoGrade}
          />
        )}
      </View>
      {phrase ? (
        <Flashcard
          phrase={phrase}
          languages={journey}
          isFlipped={isFlipped}
          hasNextCard={cardIndex + 1 < phrases.length}
          onFlip={() => flipCard(phrase)}
        />
      ) : (
        <EmptyState
          pose="together"
          title={t('practice.flashcards.endTitle')}
          message={t('practice.flashcards.endMessage', { count: phrases.length })}
        />
      )}
    </GameFrame>
  );
}
