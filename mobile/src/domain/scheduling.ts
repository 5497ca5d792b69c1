import { MILLISECONDS_PER_DAY } from './localDates';

export const GRADES = { again: 0, hard: 3, good: 4, easy: 5 } as const;
export type Grade = (typeof GRADES)[keyof typeof GRADES];

export type ReviewState = { ease: number; intervalDays: number; reps: number; lapses: number };
export type Schedule = ReviewState & { dueAt: string };

export const INITIAL_REVIEW_STATE: ReviewState = { ease: 2.5, intervalDays: 0, reps: 0, lapses: 0 };

const MIN_EASE_HUNDREDTHS = 130;
const SECOND_INTERVAL_DAYS = 6;
const MAX_INTERVAL_DAYS = 36_500;

/** SM-2. Ease is computed in integer hundredths, because 25 * 2.3 is below 57.5 as a float. */
export function scheduleReview(state: ReviewState, grade: Grade, now: Date): Schedule {
  const easeHundredths = Math.round(state.ease * 100);
  const isLapse = grade === GRADES.again;
  const intervalDays = isLapse ? 1 : getNextIntervalDays(state, easeHundredths);
  const gradeDistance = GRADES.easy - grade;
  const easeChange = 10 - gradeDistance * (8 + gradeDistance * 2);

  return {
    ease: Math.max(MIN_EASE_HUNDREDTHS, easeHundredths + easeChange) / 100,
    intervalDays,
    reps: isLapse ? 0 : state.reps + 1,
    lapses: isLapse ? state.lapses + 1 : state.lapses,
    dueAt: new Date(now.getTime() + intervalDays * MILLISECONDS_PER_DAY).toISOString(),
  };
}

function getNextIntervalDays({ intervalDays, reps }: ReviewState, easeHundredths: number): number {
  if (intervalDays >= SECOND_INTERVAL_DAYS) {
    return Math.min(MAX_INTERVAL_DAYS, Math.round((intervalDays * easeHundredths) / 100));
  }
  return reps === 0 ? 1 : SECOND_INTERVAL_DAYS;
}

export function isDue({ dueAt }: Pick<Schedule, 'dueAt'>, now: Date): boolean {
  return Date.parse(dueAt) <= now.getTime();
}

/** The grade of an answer in a quiz game, or null when the answer leaves the schedule unchanged. */
export function getAnswerGrade(
  isCorrect: boolean,
  schedule: Pick<Schedule, 'dueAt'>,
  now: Date,
): Grade | null {
  if (!isCorrect) return GRADES.again;
  return isDue(schedule, now) ? GRADES.good : null;
}
