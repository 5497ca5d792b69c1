import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { useAccount } from '@/providers/accountContext';

import { playHaptic } from '../frame/haptics';
import { LargePhrase } from '../frame/LargePhrase';
import { useAnnouncement } from '@/components/useAnnouncement';
import { QuestionChoices } from '../quiz/QuestionChoices';
import type { ChoiceQuestion } from '../quiz/questions';
import { buildQuizAnswer } from '../session/sessionAnswers';
import type { Session } from '../session/usePracticeSession';
import { RESULT_DURATION_MS } from './speedRules';

interface SpeedQuestionsProps {
  session: Session;
  /** At least one. They repeat if they run out. */
  questions: ChoiceQuestion[];
  languages: PhraseLanguages;
}

/** Asks one question after another, moving on by itself after each result. */
export function SpeedQuestions({ session, questions, languages }: SpeedQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [questionIndex, setQuestionIndex] = useState(session.answers.length);
  const question = questions[questionIndex % questions.length];
  if (!question) {
    throw new Error('questions is empty');
  }
  const { phrase } = question;
  const answer = session.answers[questionIndex];

  useEffect(() => {
    if (!answer) {
      return;
    }
    playHaptic(answer.isCorrect ? 'success' : 'failure');
    const durationMs = RESULT_DURATION_MS[answer.isCorrect ? 'correct' : 'wrong'];
    const timer = setTimeout(() => setQuestionIndex((index) => index + 1), durationMs);
    return () => clearTimeout(timer);
  }, [answer]);

  const result = answer?.isCorrect ? t('practice.feedback.correct') : t('practice.feedback.wrong');
  useAnnouncement(answer ? result : phrase.target);

  function submitChoice(chosenId: string): void {
    const isCorrect = chosenId === phrase.id;
    const quizAnswer = buildQuizAnswer(phrase, isCorrect, session.answers, store.getNow());
    session.submitAnswer(questionIndex, { ...quizAnswer, chosenId });
  }

  return (
    <>
      <Card appearance="outline" tone="streak" className="grow justify-center p-3">
        <LargePhrase phrase={phrase} language={languages.targetLang} />
      </Card>
      <QuestionChoices
        question={question}
        languages={languages}
        chosenId={answer?.chosenId ?? null}
        onChoose={submitChoice}
      />
    </>
  );
}
