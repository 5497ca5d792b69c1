export const XP_PER_CORRECT_ANSWER = 10;

/** Earned once per journey and local date, by finishing daily practice. */
export const DAILY_BONUS_XP = 20;

export function getAnswerXp(correctCount: number): number {
  return correctCount * XP_PER_CORRECT_ANSWER;
}
