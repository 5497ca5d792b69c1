import type { PhraseDraft } from '@/domain/phrases';
import { getAnswerGrade, type Grade } from '@/domain/scheduling';

/** What a game needs of a phrase. One that is not in the log has no `dueAt`. */
export type GamePhrase = PhraseDraft & { id: string; recordingId?: string | null; dueAt?: string };

export interface SessionAnswer {
  isCorrect: boolean;
  /** Listed in the summary after a wrong answer. */
  phrase?: GamePhrase;
  /** Reschedules `phrase`. */
  grade?: Grade | null;
  /** The id of the phrase picked in a multiple-choice question. */
  chosenId?: string;
}

export function countCorrectAnswers(answers: SessionAnswer[]): number {
  return answers.filter((answer) => answer.isCorrect).length;
}

/** Each phrase with a wrong answer, once, in the order asked. */
export function listMissedPhrases(answers: SessionAnswer[]): GamePhrase[] {
  const entries = answers.flatMap(({ isCorrect, phrase }) =>
    !isCorrect && phrase ? [[phrase.id, phrase] as const] : [],
  );
  return [...new Map(entries).values()];
}

/** An answer to a quiz question. It reschedules only a log phrase, at most once per session. */
export function buildQuizAnswer(
  phrase: GamePhrase,
  isCorrect: boolean,
  earlierAnswers: SessionAnswer[],
  now: Date,
): SessionAnswer {
  const { id, dueAt } = phrase;
  const isRescheduled = earlierAnswers.some(
    (answer) => answer.phrase?.id === id && typeof answer.grade === 'number',
  );
  const grade = dueAt && !isRescheduled ? getAnswerGrade(isCorrect, { dueAt }, now) : null;
  return { phrase, isCorrect, grade };
}
