import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { useFormat } from '@/i18n/useFormat';

import { DictionaryCard } from './DictionaryCard';
import { LessonCard } from './LessonCard';
import { LinkCard } from '@/components/LinkCard';
import { NoLessons } from './NoLessons';
import { useLessonCatalog, type LessonCatalog, type LessonEntry } from './queries';
import { OWN_SITUATION_STYLE } from './situations';
import { MascotBanner } from '@/components/MascotBanner';

function CourseBanner({
  journey,
  lessons,
}: {
  journey: Journey;
  lessons: LessonEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const completedCount = lessons.filter(({ progress }) => progress?.isCompleted).length;
  const summary = t('lessons.list.completed', { done: completedCount, count: lessons.length });
  return (
    <MascotBanner
      caption={formatLanguageLabel(journey.targetLang)}
      title={t('lessons.list.tagline')}
    >
      <View className="gap-2 rounded-input bg-surface px-3.5 py-3">
        <Text variant="label">{summary}</Text>
        <ProgressBar ratio={completedCount / lessons.length} label={summary} />
      </View>
    </MascotBanner>
  );
}

function Catalog({ journey, catalog }: { journey: Journey; catalog: LessonCatalog }): ReactNode {
  const { t } = useTranslation();
  const ownLessons = catalog.lessons.filter(({ situationId }) => !situationId);
  const standardLessons = catalog.lessons.filter(({ situationId }) => situationId);
  const renderLesson = (lesson: LessonEntry): ReactNode => (
    <LessonCard key={lesson.id} lesson={lesson} journey={journey} />
  );
  if (catalog.lessons.length === 0) {
    return <NoLessons journey={journey} hasDictionary={catalog.hasDictionary} />;
  }
  return (
    <>
      <CourseBanner journey={journey} lessons={catalog.lessons} />
      {(catalog.isModelConfigured || ownLessons.length > 0) && (
        <SectionHeader title={t('lessons.list.own')} />
      )}
      {catalog.isModelConfigured && (
        <LinkCard
          icon="plus"
          tone={OWN_SITUATION_STYLE.tone}
          title={t('lessons.own.title')}
          description={t('lessons.own.description')}
          onPress={() => router.push('/lessons/new')}
        />
      )}
      {ownLessons.map(renderLesson)}
      {standardLessons.length > 0 && <SectionHeader title={t('lessons.list.standard')} />}
      {standardLessons.map(renderLesson)}
      {catalog.hasDictionary && (
        <>
          <SectionHeader title={t('lessons.list.words')} />
          <DictionaryCard />
        </>
      )}
    </>
  );
}

function LessonList({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const query = useLessonCatalog(journey.id);
  return (
    <Screen header={<ScreenHeader title={t('lessons.title')} />}>
      <QueryContent query={query} skeletonHeights={[190, 88, 88, 88]}>
        {(catalog) => <Catalog journey={journey} catalog={catalog} />}
      </QueryContent>
    </Screen>
  );
}

export function LessonListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('lessons.title')}>
      {(journey) => <LessonList journey={journey} />}
    </RequireJourney>
  );
}
