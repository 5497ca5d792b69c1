import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';

import { estimateMinutes, getLessonStatus, getStage, getStepCount } from './lessonSteps';
import type { LessonEntry } from './queries';
import { useLessonHeading } from './useLessonHeading';

function describeProgress(t: TFunction, { phraseCount, progress }: LessonEntry): string {
  if (!progress) {
    return t('lessons.length', { count: phraseCount, minutes: estimateMinutes(phraseCount) });
  }
  if (progress.isCompleted) {
    return t('lessons.status.completed');
  }
  const stage = getStage(progress.completedCount, phraseCount);
  return stage === 'phrases'
    ? t('lessons.status.phrases', { done: progress.completedCount, count: phraseCount })
    : t(`lessons.status.${stage}`);
}

interface LessonCardProps {
  lesson: LessonEntry;
  journey: Journey;
}

export function LessonCard({ lesson, journey }: LessonCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, titleLanguage, icon, tone } = useLessonHeading(lesson, journey);
  const status = getLessonStatus(lesson.progress);
  const description = describeProgress(t, lesson);
  const ratio = (lesson.progress?.completedCount ?? 0) / getStepCount(lesson.phraseCount);
  return (
    <PressableCard
      label={`${title}, ${description}`}
      onPress={() => router.push(`/lessons/${lesson.id}`)}
      appearance={status === 'inProgress' ? 'outline' : 'surface'}
      tone={tone}
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconTile icon={icon} tone={tone} size={54} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" language={titleLanguage} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" color={status === 'completed' ? 'primary-text' : 'muted'}>
          {description}
        </Text>
        {status === 'inProgress' && (
          <View aria-hidden className="pt-1">
            <ProgressBar ratio={ratio} label={description} tone={tone} height={8} />
          </View>
        )}
      </View>
      {status === 'notStarted' && <Icon name="chevron-right" size={14} color="muted" />}
      {status === 'completed' && <Icon name="circle-check" size={24} color="primary-edge" />}
    </PressableCard>
  );
}
