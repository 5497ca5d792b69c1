import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lesson } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { PlayButton } from '@/features/audio/PlayButton';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { radii } from '@/theme/tokens';

import { DeleteLessonButton } from './DeleteLessonButton';
import { getLessonLanguages } from './lessonContent';
import { estimateMinutes, getFirstStepIndex, getLessonStatus, getStage } from './lessonSteps';
import { useLessonProgress } from './queries';
import { SaveAllAction } from './SaveAllAction';
import { StageBar } from './StageBar';
import { useLessonHeading } from './useLessonHeading';

interface LessonOverviewProps {
  journey: Journey;
  lesson: Lesson;
  onStart: (stepIndex: number) => void;
}

/** The situation, its etiquette and its phrases, from which the lesson starts or resumes. */
export function LessonOverview({ journey, lesson, onStart }: LessonOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { title, titleLanguage, icon, tone } = useLessonHeading(lesson, journey);
  const progressList = useLessonProgress(journey.id).data;
  const progress = progressList?.find(({ lessonId }) => lessonId === lesson.id);
  const status = getLessonStatus(progress);
  const resumeIndex = progress && !progress.isCompleted ? progress.completedCount : 0;
  const phraseCount = lesson.phrases.length;

  const header = (
    <ScreenHeader title={t('lessons.lesson')}>
      {!lesson.situationId && <DeleteLessonButton journeyId={journey.id} lessonId={lesson.id} />}
    </ScreenHeader>
  );
  const footer = progressList && (
    <Button label={t(`lessons.overview.start.${status}`)} onPress={() => onStart(resumeIndex)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card appearance="fill" tone={tone} radius={radii.banner} className="gap-4 p-4">
        <View className="flex-row items-center gap-3.5">
          <IconTile icon={icon} tone={tone} appearance="surface" size={64} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="heading" color="on-fill" language={titleLanguage}>
              {title}
            </Text>
            <Text variant="label" color="on-fill">
              {t('lessons.length', { count: phraseCount, minutes: estimateMinutes(phraseCount) })}
            </Text>
          </View>
        </View>
      </Card>
      <StageBar
        currentStage={status === 'completed' ? null : getStage(resumeIndex, phraseCount)}
        onSelect={(stage) => onStart(getFirstStepIndex(stage, phraseCount))}
      />
      <Notice
        tone="streak"
        icon="lightbulb"
        title={t('lessons.overview.etiquette')}
        message={lesson.etiquette}
        language={lesson.etiquetteLang}
      />
      <SectionHeader title={t('lessons.overview.phrases')} />
      {lesson.phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} languages={getLessonLanguages(lesson)}>
          <PlayButton text={phrase.target} language={lesson.targetLang} isSlow />
        </PhraseRow>
      ))}
      <SaveAllAction journeyId={journey.id} lesson={lesson} appearance="surface" />
      <Text variant="small" color="muted" isCentered className="px-2 pt-1">
        {t('lessons.overview.provenance')}
      </Text>
    </Screen>
  );
}
