import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';
import { getErrorMessage } from '@/i18n/errorMessages';

import { DictionaryCard } from './DictionaryCard';
import { LessonCard } from './LessonCard';
import { sortByPriority } from './lessonSteps';
import { NoLessons } from './NoLessons';
import { useLessonCatalog } from './queries';

const SHOWN_LESSON_COUNT = 3;

/** Home's section of the next lessons to take. */
export function HomeLessons({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { data: catalog, error, refetch } = useLessonCatalog(journey.id);
  const nextLessons = sortByPriority(catalog?.lessons ?? []).slice(0, SHOWN_LESSON_COUNT);
  const hasLessons = nextLessons.length > 0;
  return (
    <>
      <SectionHeader title={t('lessons.title')}>
        {hasLessons && (
          <TextButton label={t('common.seeAll')} onPress={() => router.push('/lessons')} />
        )}
      </SectionHeader>
      {!catalog && !error && <Skeleton />}
      {!catalog && error && (
        <Notice icon="cloud" title={t('lessons.notLoaded')} message={getErrorMessage(error)}>
          <TextButton label={t('lessons.reload')} icon="rotate-right" onPress={() => refetch()} />
        </Notice>
      )}
      {nextLessons.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} journey={journey} />
      ))}
      {hasLessons && catalog?.hasDictionary && <DictionaryCard />}
      {catalog && !hasLessons && (
        <NoLessons journey={journey} hasDictionary={catalog.hasDictionary} />
      )}
    </>
  );
}
