import { useState, type ReactNode } from 'react';

import type { PhraseLanguages } from '@/features/phrases/PhraseContent';

import { SessionSummary } from '../frame/SessionSummary';
import type { GamePhrase } from '../session/sessionAnswers';
import { usePracticeSession, type SessionOptions } from '../session/usePracticeSession';
import { buildQuestions, CHOICE_TYPES, shuffleItems, type Question } from './questions';
import { Quiz } from './Quiz';

type FixedPhrase = Omit<GamePhrase, 'id' | 'dueAt'>;

function buildFixedQuestions(phrases: FixedPhrase[]): Question[] {
  const gamePhrases = phrases.map(
    ({ target, meaning, reading, romanization, recordingId }, index) => ({
      id: String(index),
      target,
      meaning,
      reading,
      romanization,
      recordingId,
    }),
  );
  return buildQuestions(shuffleItems(gamePhrases), CHOICE_TYPES, gamePhrases);
}

interface FixedQuizProps extends Omit<SessionOptions, 'isPaused'> {
  /** At least one. They are read once, on mount. */
  phrases: FixedPhrase[];
  languages: PhraseLanguages;
  leaveMessage?: string;
  questionHeader?: ReactNode;
  onFinish: (score: { correct: number; total: number }) => void;
  summaryTitle?: string;
  /** Stands below the summary's figures. */
  summaryContent?: ReactNode;
  summaryActions?: ReactNode;
}

/** A whole round, up to its summary, on phrases that are not in the log. It reschedules nothing. */
export function FixedQuiz({
  phrases,
  languages,
  leaveMessage,
  questionHeader,
  onFinish,
  summaryTitle,
  summaryContent,
  summaryActions,
  ...sessionOptions
}: FixedQuizProps): ReactNode {
  const session = usePracticeSession(sessionOptions);
  const [questions] = useState(() => buildFixedQuestions(phrases));

  function finishRound(): void {
    session.finish();
    onFinish({ correct: session.correctCount, total: questions.length });
  }

  if (session.isFinished) {
    return (
      <SessionSummary
        session={session}
        languages={languages}
        title={summaryTitle}
        actions={summaryActions}
      >
        {summaryContent}
      </SessionSummary>
    );
  }
  return (
    <Quiz
      session={session}
      questions={questions}
      languages={languages}
      leaveMessage={leaveMessage}
      questionHeader={questionHeader}
      onFinish={finishRound}
    />
  );
}
