import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanLimits } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { useAccountState } from '@/providers/accountContext';

import { SessionSummary } from '../frame/SessionSummary';
import { getRestriction } from '../modes';
import type { GameProps, Round } from '../rounds';
import { usePracticeSession } from '../session/usePracticeSession';
import { buildQuestions, CHOICE_TYPES, type QuestionType } from './questions';
import { Quiz } from './Quiz';

type QuizMode = 'match' | 'typing' | 'daily';

/** Daily practice mixes the question types of the quiz modes that the plan and the log allow. */
function listQuestionTypes(mode: QuizMode, round: Round, limits: PlanLimits): QuestionType[] {
  const counts = { total: round.candidates.length, puzzle: 0 };
  const sourceModes = mode === 'daily' ? (['match', 'typing'] as const) : [mode];
  return sourceModes
    .filter((sourceMode) => getRestriction(sourceMode, counts, limits) === null)
    .flatMap((sourceMode) => (sourceMode === 'match' ? CHOICE_TYPES : ['typing']));
}

/** Meaning Match, Typing or Daily Practice. */
export function QuizGame({ journey, round, mode }: GameProps & { mode: QuizMode }): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useAccountState();
  const session = usePracticeSession({ journeyId: journey.id, mode });
  const [questions] = useState(() =>
    buildQuestions(
      round.phrases,
      listQuestionTypes(mode, round, entitlement.limits),
      round.candidates,
    ),
  );
  if (session.isFinished) {
    return (
      <SessionSummary session={session} languages={journey}>
        {session.bonusXp > 0 && (
          <Notice
            tone="info"
            icon="calendar-check"
            message={t('practice.summary.dailyBonus', { count: session.bonusXp })}
          />
        )}
      </SessionSummary>
    );
  }
  return (
    <Quiz session={session} questions={questions} languages={journey} onFinish={session.finish} />
  );
}
