import type { LessonProgress } from '@/storage/lessonProgress';

/**
 * A lesson's steps are its phrases, then the dialogue, then the check. `completedCount` counts
 * steps, so it is also the index of the step at which the lesson resumes.
 */
export const LESSON_STAGES = ['phrases', 'dialogue', 'check'] as const;

export type LessonStage = (typeof LESSON_STAGES)[number];
export type LessonStatus = 'inProgress' | 'notStarted' | 'completed';

const STATUSES_BY_PRIORITY: LessonStatus[] = ['inProgress', 'notStarted', 'completed'];
const SECONDS_PER_STEP = 30;

export function getStepCount(phraseCount: number): number {
  return phraseCount + 2;
}

export function getFirstStepIndex(stage: LessonStage, phraseCount: number): number {
  return { phrases: 0, dialogue: phraseCount, check: phraseCount + 1 }[stage];
}

export function getStage(stepIndex: number, phraseCount: number): LessonStage {
  if (stepIndex < phraseCount) return 'phrases';
  return stepIndex === phraseCount ? 'dialogue' : 'check';
}

export function estimateMinutes(phraseCount: number): number {
  return Math.round((getStepCount(phraseCount) * SECONDS_PER_STEP) / 60);
}

export function getLessonStatus(progress: LessonProgress | undefined): LessonStatus {
  if (!progress) return 'notStarted';
  return progress.isCompleted ? 'completed' : 'inProgress';
}

/** Started lessons first and completed ones last, otherwise in their given order. */
export function sortByPriority<Item extends { progress?: LessonProgress }>(items: Item[]): Item[] {
  return STATUSES_BY_PRIORITY.flatMap((status) =>
    items.filter(({ progress }) => getLessonStatus(progress) === status),
  );
}
