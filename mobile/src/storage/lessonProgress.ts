import type { LocalStore, Reader } from './localStore';
import { commitOperations } from './writeQueue';

export type LessonProgress = { lessonId: string; completedCount: number; isCompleted: boolean };

/** The furthest progress on any device, for each lesson that has been started. */
export async function listLessonProgress(
  reader: Reader,
  journeyId: string,
): Promise<LessonProgress[]> {
  const records = await reader.getAll<{
    lessonId: string;
    completedCount: number;
    isCompleted: number;
  }>(
    `SELECT lessonId, max(completedCount) AS completedCount, max(isCompleted) AS isCompleted
     FROM lessonProgress WHERE journeyId = ? GROUP BY lessonId`,
    [journeyId],
  );
  return records.map((record) => ({ ...record, isCompleted: record.isCompleted === 1 }));
}

/** Writes nothing unless `progress` is further than what is stored. */
export function saveLessonProgress(
  store: LocalStore,
  journeyId: string,
  { lessonId, completedCount, isCompleted }: LessonProgress,
): Promise<void> {
  return store.write(async (transaction) => {
    const lessons = await listLessonProgress(transaction, journeyId);
    const stored = lessons.find((lesson) => lesson.lessonId === lessonId);
    const isFurther =
      !stored || completedCount > stored.completedCount || (isCompleted && !stored.isCompleted);
    if (!isFurther) return;

    const createdAt = transaction.getNow().toISOString();
    const fields = { journeyId, lessonId, completedCount, isCompleted, createdAt };
    await commitOperations(transaction, [
      { entity: 'lessonProgress', action: 'create', entityId: transaction.createUuid(), fields },
    ]);
  });
}
