import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/api/generated';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import { FixedQuiz } from '@/features/practice/quiz/FixedQuiz';
import { useAccount } from '@/providers/accountContext';
import { saveLessonProgress } from '@/storage/lessonProgress';

import { DialogueStage } from './DialogueStage';
import { getLessonLanguages } from './lessonContent';
import { LessonOverview } from './LessonOverview';
import { getFirstStepIndex, getStage, getStepCount } from './lessonSteps';
import { PhraseStep } from './PhraseStep';
import { SaveAllAction } from './SaveAllAction';
import { StageBar } from './StageBar';

interface LessonFlowProps {
  journey: Journey;
  lesson: Lesson;
}

/** A lesson from its overview to its summary. Each finished step is stored as progress. */
export function LessonFlow({ journey, lesson }: LessonFlowProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const phraseCount = lesson.phrases.length;
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const { mutate: saveProgress } = useMutation({
    mutationFn: (completedCount: number) =>
      saveLessonProgress(store, journey.id, {
        lessonId: lesson.id,
        completedCount,
        isCompleted: completedCount === getStepCount(phraseCount),
      }),
  });
  if (stepIndex === null) {
    return <LessonOverview journey={journey} lesson={lesson} onStart={setStepIndex} />;
  }

  const finishStep = (): void => {
    saveProgress(stepIndex + 1);
    setStepIndex(stepIndex + 1);
  };
  const currentStage = getStage(stepIndex, phraseCount);
  const stageBar = (
    <StageBar
      currentStage={currentStage}
      onSelect={(stage) => setStepIndex(getFirstStepIndex(stage, phraseCount))}
    />
  );
  const phrase = lesson.phrases[stepIndex];
  if (phrase) {
    return (
      <PhraseStep
        journey={journey}
        phrase={phrase}
        phraseIndex={stepIndex}
        phraseCount={phraseCount}
        stageBar={stageBar}
        onPrevious={() => setStepIndex(stepIndex - 1)}
        onNext={finishStep}
      />
    );
  }
  if (currentStage === 'dialogue') {
    return <DialogueStage lesson={lesson} stageBar={stageBar} onFinish={finishStep} />;
  }
  // The check is a round of Meaning Match, so it earns XP and keeps the streak.
  return (
    <FixedQuiz
      journeyId={journey.id}
      mode="match"
      phrases={lesson.phrases}
      languages={getLessonLanguages(lesson)}
      leaveMessage={t('lessons.check.leaveMessage')}
      onFinish={() => saveProgress(stepIndex + 1)}
      questionHeader={stageBar}
      summaryTitle={t('lessons.check.completed')}
      summaryActions={
        <>
          <SaveAllAction journeyId={journey.id} lesson={lesson} />
          <Button label={t('common.done')} appearance="surface" onPress={navigateBack} />
        </>
      }
    />
  );
}
