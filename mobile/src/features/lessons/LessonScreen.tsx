import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';

import { LessonFlow } from './LessonFlow';
import { useLesson, useLessonCatalog } from './queries';
import { WritingState } from './WritingState';

interface LessonProps {
  journey: Journey;
  lessonId: string;
}

function PendingLesson({ journey, lessonId }: LessonProps): ReactNode {
  const summary = useLessonCatalog(journey.id).data?.lessons.find(({ id }) => id === lessonId);
  // The model writes a standard lesson when it is first opened.
  const isBeingWritten = summary?.origin === 'model' && summary.situationId !== null;
  return isBeingWritten ? <WritingState /> : <Skeleton heights={[104, 44, 120, 76, 76]} />;
}

function JourneyLesson({ journey, lessonId }: LessonProps): ReactNode {
  const { t } = useTranslation();
  const { data: lesson, error, refetch } = useLesson(journey, lessonId);
  if (lesson) {
    return <LessonFlow journey={journey} lesson={lesson} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('lessons.lesson')} />}>
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <PendingLesson journey={journey} lessonId={lessonId} />
      )}
    </Screen>
  );
}

export function LessonScreen(): ReactNode {
  const { t } = useTranslation();
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <RequireJourney title={t('lessons.lesson')}>
      {(journey) => <JourneyLesson key={lessonId} journey={journey} lessonId={lessonId} />}
    </RequireJourney>
  );
}
