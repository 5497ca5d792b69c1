import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Phrase } from '@/domain/phrases';
import { getKeyResults, getPuzzleTiles, MAX_GUESS_COUNT, scoreGuess } from '@/domain/puzzle';
import { getPuzzleKeyboard } from '@/domain/puzzleKeyboard';
import { XP_PER_CORRECT_ANSWER } from '@/domain/xp';
import { radii } from '@/theme/tokens';

import { FeedbackPanel } from '../frame/FeedbackPanel';
import { GameFrame } from '../frame/GameFrame';
import { playHaptic } from '../frame/haptics';
import { SessionSummary } from '../frame/SessionSummary';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { GameProps, Round } from '../rounds';
import { usePracticeSession } from '../session/usePracticeSession';
import { PuzzleBoard } from './PuzzleBoard';
import { PuzzleKeyboard } from './PuzzleKeyboard';
import { PuzzleLegend } from './PuzzleLegend';
import { useGuessLabel } from './useGuessLabel';

interface PuzzleWord {
  phrase: Phrase;
  targetTiles: string[];
  keyRows: string[][];
}

function buildWords({ phrases, candidates }: Round): PuzzleWord[] {
  const otherTargets = candidates.map(({ target }) => target);
  return phrases.flatMap((phrase) => {
    const targetTiles = getPuzzleTiles(phrase.target);
    return targetTiles
      ? { phrase, targetTiles, keyRows: getPuzzleKeyboard(targetTiles, otherTargets) }
      : [];
  });
}

function Hint({ meaning, language }: { meaning: string; language: string }): ReactNode {
  const { t } = useTranslation();
  const label = t('practice.puzzle.hint', { meaning });
  useAnnouncement(label);
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="max-w-full flex-row items-center gap-2 self-center rounded-input border-2 border-info bg-info-tint px-3.5 py-1"
    >
      <Icon name="lightbulb" size={14} color="info-text" />
      <Text variant="button" color="info-text" language={language} className="shrink">
        {meaning}
      </Text>
    </View>
  );
}

export function PuzzleGame({ journey, round }: GameProps): ReactNode {
  const { t } = useTranslation();
  const session = usePracticeSession({ journeyId: journey.id, mode: 'puzzle' });
  const [words] = useState(() => buildWords(round));
  const [wordIndex, setWordIndex] = useState(0);
  const [guesses, setGuesses] = useState<string[][]>([]);
  const [draft, setDraft] = useState<string[]>([]);
  const word = words[wordIndex];
  if (!word) {
    throw new Error(`wordIndex ${wordIndex} is outside ${words.length} words`);
  }
  const { phrase, targetTiles, keyRows } = word;
  const answer = session.answers[wordIndex];
  const getGuessLabel = useGuessLabel(targetTiles);
  const lastGuess = guesses.at(-1);
  useAnnouncement(lastGuess && !answer ? getGuessLabel(lastGuess) : null);

  if (session.isFinished) {
    return <SessionSummary session={session} languages={journey} />;
  }

  function addTile(tile: string): void {
    playHaptic('selection');
    setDraft((tiles) => [...tiles, tile].slice(0, targetTiles.length));
  }

  function submitGuess(): void {
    const isCorrect = scoreGuess(draft, targetTiles).every((result) => result === 'correct');
    setGuesses([...guesses, draft]);
    setDraft([]);
    if (isCorrect || guesses.length + 1 === MAX_GUESS_COUNT) {
      session.submitAnswer(wordIndex, { phrase, isCorrect });
    }
  }

  function showNextWord(): void {
    if (wordIndex + 1 < words.length) {
      setWordIndex(wordIndex + 1);
      setGuesses([]);
    } else {
      session.finish();
    }
  }

  const footer = (
    <>
      <PuzzleKeyboard
        rows={keyRows}
        language={journey.targetLang}
        resultsByKey={getKeyResults(guesses, targetTiles)}
        onPressKey={addTile}
      />
      <View className="flex-row gap-3">
        <Button
          label={t('practice.check')}
          isDisabled={draft.length < targetTiles.length}
          onPress={submitGuess}
          className="flex-1"
        />
        <PressableCard
          label={t('practice.puzzle.delete')}
          onPress={() => setDraft((tiles) => tiles.slice(0, -1))}
          radius={radii.banner}
          containerClassName="w-20"
          className="items-center justify-center"
        >
          <Icon name="delete-left" size={20} />
        </PressableCard>
      </View>
    </>
  );
  const feedback = answer && (
    <FeedbackPanel
      isCorrect={answer.isCorrect}
      xp={XP_PER_CORRECT_ANSWER}
      phrase={phrase}
      languages={journey}
      onContinue={showNextWord}
    />
  );
  return (
    <GameFrame
      progress={session.answers.length / words.length}
      xp={session.xp}
      isLeaveGuarded={wordIndex > 0 || guesses.length > 0}
      footer={footer}
      feedback={feedback}
      contentKey={wordIndex}
    >
      <View className="-mb-3 grow gap-2.5">
        <Hint meaning={phrase.meaning} language={journey.baseLang} />
        <PuzzleBoard
          targetTiles={targetTiles}
          language={journey.targetLang}
          guesses={guesses}
          draft={answer ? null : draft}
        />
        <PuzzleLegend />
      </View>
    </GameFrame>
  );
}
