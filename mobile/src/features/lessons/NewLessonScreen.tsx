import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LeaveGuard } from '@/components/LeaveGuard';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { bindTextField, TextField } from '@/components/TextField';
import type { Journey } from '@/domain/journeys';
import { RestrictionNotice } from '@/features/coach/RestrictionNotice';
import { useCoachStatus } from '@/features/coach/useCoachStatus';
import { ReadOnlyNotice } from '@/features/journeys/ReadOnlyNotice';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { useIsJourneyReadOnly } from '@/features/journeys/useIsJourneyReadOnly';
import { getErrorCodeMessage, getErrorMessage } from '@/i18n/errorMessages';
import { validateLength } from '@/i18n/validation';
import { useServices } from '@/providers/servicesContext';
import { radii } from '@/theme/tokens';

import { useCreateLesson } from './queries';
import { WritingState } from './WritingState';
import { useLeaveWhen } from '@/components/useLeaveWhen';

const MAX_SITUATION_LENGTH = 1000;
const IDEA_KEYS = ['grandmother', 'wedding', 'videoCall'] as const;

function SituationIdeas({ onPick }: { onPick: (situation: string) => void }): ReactNode {
  const { t } = useTranslation();
  const ideas = IDEA_KEYS.map((key) => t(`lessons.own.ideas.${key}`));
  return (
    <>
      <SectionHeader title={t('lessons.own.ideasTitle')} />
      {ideas.map((idea) => (
        <PressableCard
          key={idea}
          label={idea}
          onPress={() => onPick(idea)}
          radius={radii.input}
          className="flex-row items-center gap-3 px-3.5 py-3"
        >
          <Icon name="lightbulb" size={15} color="streak-edge" />
          <Text variant="label" className="flex-1">
            {idea}
          </Text>
        </PressableCard>
      ))}
    </>
  );
}

function NewLessonForm({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const status = useCoachStatus();
  const isReadOnly = useIsJourneyReadOnly(journey.id);
  const { mutate, variables, error, isPending, isSuccess } = useCreateLesson(journey.id);
  const isQuotaUsed = status?.remainingQuestions === 0;

  useLeaveWhen(isSuccess, () => router.replace(`/lessons/${variables?.lessonId}`));

  const form = useFormik({
    initialValues: { situation: '' },
    validate: ({ situation }) => {
      const message = situation.trim()
        ? validateLength(situation, MAX_SITUATION_LENGTH)
        : t('common.required');
      return message ? { situation: message } : {};
    },
    onSubmit: (values) => {
      Keyboard.dismiss();
      const situation = values.situation.trim();
      // A retry keeps its id, so a lesson whose response was lost is not charged twice.
      mutate(
        variables?.situation === situation ? variables : { lessonId: createUuid(), situation },
      );
    },
  });

  const header = <ScreenHeader title={t('lessons.own.title')} />;
  if (isPending || isSuccess) {
    return (
      <Screen header={header}>
        <WritingState />
        <LeaveGuard
          isActive={isPending}
          title={t('lessons.writing.leaveTitle')}
          message={t('lessons.writing.leaveMessage')}
          confirmLabel={t('practice.frame.leave')}
          cancelLabel={t('lessons.writing.stay')}
        />
      </Screen>
    );
  }
  if (status?.isModelConfigured === false) {
    return (
      <Screen header={header}>
        <EmptyState message={getErrorCodeMessage('model_not_configured')}>
          <Button label={t('lessons.own.browse')} onPress={() => router.dismissTo('/lessons')} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t(error ? 'common.retry' : 'lessons.own.submit')}
      icon={error ? 'rotate-right' : 'wand-magic-sparkles'}
      isDisabled={isReadOnly || isQuotaUsed}
      onPress={() => void form.submitForm()}
    />
  );
  return (
    <Screen layout="form" header={header} footer={footer}>
      <ReadOnlyNotice journey={journey} />
      {isQuotaUsed && <RestrictionNotice restriction="quotaUsed" journey={journey} />}
      {error && !isQuotaUsed && (
        <Notice
          tone="danger"
          icon="circle-exclamation"
          title={t('lessons.own.failed')}
          message={getErrorMessage(error)}
        />
      )}
      <MascotPrompt>
        <Text variant="button">{t('lessons.own.prompt')}</Text>
      </MascotPrompt>
      <TextField
        label={t('lessons.own.field')}
        hint={
          status && !isQuotaUsed
            ? t('lessons.own.cost', { count: status.remainingQuestions })
            : undefined
        }
        multiline
        style={{ minHeight: 112 }}
        {...bindTextField(form, 'situation')}
      />
      {!form.dirty && <SituationIdeas onPick={(situation) => void form.setValues({ situation })} />}
      <LeaveGuard isActive={form.dirty} />
    </Screen>
  );
}

export function NewLessonScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('lessons.own.title')}>
      {(journey) => <NewLessonForm journey={journey} />}
    </RequireJourney>
  );
}
