import type { PracticeDay } from '@/storage/progress';

interface GoalProgress {
  /** Whole minutes, rounded down, so that the goal never looks reached before it is. */
  minutes: number;
  goal: number;
  ratio: number;
  isReached: boolean;
}

export function getGoalProgress({ activeSeconds }: PracticeDay, goal: number): GoalProgress {
  const exactMinutes = activeSeconds / 60;
  return {
    minutes: Math.floor(exactMinutes),
    goal,
    ratio: exactMinutes / goal,
    isReached: exactMinutes >= goal,
  };
}
