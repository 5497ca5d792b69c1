import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  createOwnLesson,
  deleteOwnLesson,
  getLesson,
  listLessons,
  type Lesson,
  type LessonList,
  type LessonSummary,
  type OwnLessonRequest,
} from '@/api/generated';
import type { QueryState } from '@/components/QueryContent';
import type { Journey } from '@/domain/journeys';
import { COACH_STATUS_KEY } from '@/features/coach/useCoachStatus';
import { useAccount } from '@/providers/accountContext';
import { useCachedQuery, useLocalQuery } from '@/providers/queries';
import { deleteDocument, setDocument } from '@/storage/documents';
import { listLessonProgress, type LessonProgress } from '@/storage/lessonProgress';

// The server gives the model 120 s to write a lesson.
const WRITING_TIMEOUT_MS = 130_000;

const getListKey = (journeyId: string): string => `lessons:${journeyId}`;
const getLessonKey = (journeyId: string, lessonId: string): string =>
  `lesson:${journeyId}:${lessonId}`;

export type LessonEntry = LessonSummary & { progress?: LessonProgress };
export type LessonCatalog = Omit<LessonList, 'lessons'> & { lessons: LessonEntry[] };

export function useLessonProgress(journeyId: string): UseQueryResult<LessonProgress[]> {
  return useLocalQuery(['lessonProgress', journeyId], ['lessonProgress'], (reader) =>
    listLessonProgress(reader, journeyId),
  );
}

/** The journey's lessons, each with its progress. */
export function useLessonCatalog(journeyId: string): QueryState<LessonCatalog> {
  const { syncEngine } = useAccount();
  const progressList = useLessonProgress(journeyId).data;
  const query = useCachedQuery(getListKey(journeyId), async (client) => {
    // The server knows a new journey only after a sync.
    await syncEngine.requestSync();
    return listLessons({ client, path: { journeyId } });
  });
  if (!query.data || !progressList) {
    return { ...query, data: undefined };
  }
  const lessons = query.data.lessons.map((lesson) => ({
    ...lesson,
    progress: progressList.find(({ lessonId }) => lessonId === lesson.id),
  }));
  return { ...query, data: { ...query.data, lessons } };
}

export function useLesson(journey: Journey, lessonId: string): QueryState<Lesson> {
  const { queryClient, syncEngine } = useAccount();
  const { id: journeyId, speakerGender, partnerGender } = journey;
  const key = getLessonKey(journeyId, lessonId);
  const query = useCachedQuery(key, async (client) => {
    await syncEngine.requestSync();
    return getLesson({ client, path: { journeyId, lessonId }, timeout: WRITING_TIMEOUT_MS });
  });
  // The server words the phrases for the genders in the synced journey.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [key] }, { cancelRefetch: false });
  }, [key, partnerGender, queryClient, speakerGender]);
  return query;
}

export function useCreateLesson(
  journeyId: string,
): UseMutationResult<void, Error, OwnLessonRequest> {
  const { apiClient, queryClient, store, syncEngine } = useAccount();
  return useMutation({
    mutationFn: async (body: OwnLessonRequest) => {
      await syncEngine.requestSync();
      const { data: lesson } = await createOwnLesson({
        client: apiClient,
        path: { journeyId },
        body,
        timeout: WRITING_TIMEOUT_MS,
      });
      await setDocument(store, getLessonKey(journeyId, lesson.id), lesson);
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: [getListKey(journeyId)] });
      void queryClient.invalidateQueries({ queryKey: [COACH_STATUS_KEY] });
    },
    meta: { isErrorShown: true },
  });
}

export function useDeleteLesson(journeyId: string): UseMutationResult<void, Error, string> {
  const { apiClient, queryClient, store } = useAccount();
  return useMutation({
    mutationFn: async (lessonId: string) => {
      await deleteOwnLesson({ client: apiClient, path: { journeyId, lessonId } });
      await deleteDocument(store, getLessonKey(journeyId, lessonId));
      await queryClient.invalidateQueries({ queryKey: [getListKey(journeyId)] });
    },
  });
}
