import { buildChoiceQuestion, shuffleItems, type ChoiceQuestion } from '../quiz/questions';
import type { GamePhrase } from '../session/sessionAnswers';

export const SPEED_ROUND_SECONDS = 60;

/** How long a result stays on screen. The longer wait after a wrong answer discourages guessing. */
export const RESULT_DURATION_MS = { correct: 400, wrong: 1200 };

const MAX_QUESTION_COUNT = (SPEED_ROUND_SECONDS * 1000) / RESULT_DURATION_MS.correct;

/** Passes over `phrases`, each in a new order, that never ask one twice in a row. */
export function buildSpeedQuestions(phrases: GamePhrase[]): ChoiceQuestion[] {
  const passCount = Math.ceil(MAX_QUESTION_COUNT / phrases.length);
  return Array.from({ length: passCount }, () => shuffleItems(phrases))
    .flat()
    .filter((phrase, index, sequence) => phrase !== sequence[index - 1])
    .flatMap((phrase) => buildChoiceQuestion('pickMeaning', phrase, phrases) ?? []);
}
